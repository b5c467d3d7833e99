import * as v from 'valibot';
import {createFoul, FoulSchema} from './foul';
import {GameContentSchema, isInProgress, type GameContent} from './game';
import type {ManifestFoul} from './manifest';
import {CountSchema} from './numbers';

/** The phone's copy of a game. */
export const ReceivedGameSchema = v.object({
  ...GameContentSchema.entries,
  syncState: v.picklist(['pending', 'synced']),
  /** The number of fouls whose audio is still to arrive. */
  outstandingFoulCount: CountSchema,
});

/** The phone's copy of a foul. */
export const ReceivedFoulSchema = v.object({
  ...FoulSchema.entries,
  audioChecksum: v.nullable(CountSchema),
});

export type ReceivedGame = v.InferOutput<typeof ReceivedGameSchema>;
export type ReceivedFoul = v.InferOutput<typeof ReceivedFoulSchema>;

export function isAudioOutstanding(foul: ReceivedFoul): boolean {
  return !foul.synced && foul.audioChecksum !== null;
}

export function createReceivedGame(
  content: GameContent,
  fouls: ReceivedFoul[],
): ReceivedGame {
  const outstandingFoulCount = fouls.filter(isAudioOutstanding).length;
  return {
    ...content,
    foulCount: fouls.length,
    outstandingFoulCount,
    syncState: outstandingFoulCount > 0 ? 'pending' : 'synced',
  };
}

/** Takes the later revision and keeps the title, which the phone can edit. */
export function mergeGameContent(
  stored: GameContent | undefined,
  incoming: GameContent,
): GameContent {
  if (stored === undefined) {
    return incoming;
  }
  return incoming.revision < stored.revision
    ? stored
    : {...incoming, title: stored.title};
}

/** Appends new fouls. A stored foul keeps its note and its received audio. */
export function mergeFouls(
  stored: ReceivedFoul[],
  incoming: ManifestFoul[],
): ReceivedFoul[] {
  const foulsById = new Map(stored.map(foul => [foul.id, foul]));
  for (const {audioChecksum, ...content} of incoming) {
    const foul = foulsById.get(content.id);
    if (!foul?.synced) {
      foulsById.set(content.id, {
        ...(foul ?? createFoul(content)),
        audioChecksum,
      });
    }
  }
  return [...foulsById.values()];
}

export function getDisplayedSyncState(
  game: ReceivedGame,
): ReceivedGame['syncState'] | 'inProgress' {
  return game.syncState === 'synced' && isInProgress(game)
    ? 'inProgress'
    : game.syncState;
}

/** The time from creation to the end, or to the last change if unfinished. */
export function getGameDurationMs(game: GameContent): number {
  const endMs =
    game.endedAt === null ? game.updatedAtMs : Date.parse(game.endedAt);
  return Math.max(0, endMs - Date.parse(game.createdAt));
}
