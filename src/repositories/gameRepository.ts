import * as v from 'valibot';
import type {Foul} from 'domain/foul';
import type {GameContent} from 'domain/game';
import type {AudioFiles} from 'services/audioFiles';
import type {RecordSchema, RecordStore} from './recordStore';

const GAME_KEY_PREFIX = 'game/';
const FOULS_KEY_PREFIX = 'fouls/';

export interface GameRepository<StoredGame, StoredFoul> {
  loadGame(gameId: string): Promise<StoredGame | undefined>;
  /** Reads no foul list, except to finish an interrupted delete. */
  loadAllGames(): Promise<StoredGame[]>;
  loadFouls(gameId: string): Promise<StoredFoul[]>;
  /** Stores `fouls`, if given, in the same transaction. */
  saveGame(game: StoredGame, fouls?: StoredFoul[]): void;
  saveFouls(gameId: string, fouls: StoredFoul[]): void;
  /**
   * Removes the game record, calls `onRemoved`, then removes its files and its
   * foul list. Rejects only if the game record could not be removed.
   */
  deleteGame(
    gameId: string,
    fouls: StoredFoul[],
    onRemoved: () => void,
  ): Promise<void>;
}

export function createGameRepository<
  StoredGame extends GameContent,
  StoredFoul extends Foul,
>(
  records: RecordStore,
  gameSchema: RecordSchema<StoredGame>,
  foulSchema: RecordSchema<StoredFoul>,
  audioFiles: AudioFiles,
  removeShareCopies?: (gameId: string) => Promise<void>,
): GameRepository<StoredGame, StoredFoul> {
  const defineGame = (gameId: string) =>
    records.defineRecord(GAME_KEY_PREFIX + gameId, gameSchema);
  const defineFouls = (gameId: string) =>
    records.defineRecord(FOULS_KEY_PREFIX + gameId, v.array(foulSchema));
  const loadFouls = async (gameId: string) =>
    (await defineFouls(gameId).load()) ?? [];

  // A foul list without a game record marks an unfinished delete, so a delete
  // needs no write and works on a full disk.
  async function finishDelete(gameId: string, fouls: StoredFoul[]) {
    try {
      await Promise.all(fouls.map(foul => audioFiles.remove(foul.fileUri)));
      await removeShareCopies?.(gameId);
      await records.remove(FOULS_KEY_PREFIX + gameId);
    } catch {
      // The foul list remains, so the next launch repeats this step.
    }
  }

  return {
    loadGame: gameId => defineGame(gameId).load(),
    async loadAllGames() {
      const keys = await records.getAllKeys();
      const gameKeys = new Set(
        keys.filter(key => key.startsWith(GAME_KEY_PREFIX)),
      );
      const deletedGameIds = keys
        .filter(key => key.startsWith(FOULS_KEY_PREFIX))
        .map(key => key.slice(FOULS_KEY_PREFIX.length))
        .filter(gameId => !gameKeys.has(GAME_KEY_PREFIX + gameId));
      for (const gameId of deletedGameIds) {
        await finishDelete(gameId, await loadFouls(gameId));
      }
      return records.readMany([...gameKeys], gameSchema);
    },
    loadFouls,
    saveGame(game, fouls) {
      defineGame(game.id).save(game);
      if (fouls !== undefined) {
        defineFouls(game.id).save(fouls);
      }
    },
    saveFouls: (gameId, fouls) => defineFouls(gameId).save(fouls),
    async deleteGame(gameId, fouls, onRemoved) {
      await records.remove(GAME_KEY_PREFIX + gameId);
      onRemoved();
      await finishDelete(gameId, fouls);
    },
  };
}
