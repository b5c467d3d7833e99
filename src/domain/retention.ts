import {isInProgress, type Game} from './game';

export const RETAINED_GAME_COUNT = 5;

/** Returns the synced games older than the 5 most recently created. */
export function findEvictableGames(gamesNewestFirst: Game[]): Game[] {
  return gamesNewestFirst
    .slice(RETAINED_GAME_COUNT)
    .filter(
      game =>
        game.syncState === 'synced' &&
        !isInProgress(game) &&
        game.draftFoul === null,
    );
}
