import type {Foul} from 'domain/foul';
import {findEvictableGames} from 'domain/retention';
import type {Game} from 'domain/game';
import {selectIsLoaded} from 'store/shared/launchSlice';
import {
  foulsLoaded,
  gameRemoved,
  selectFouls,
  selectGames,
} from './recordsSlice';
import type {WatchState, WatchThunk} from './rootReducer';
import {selectReviewedGameId} from './syncSlice';

export function loadFouls(gameId: string): WatchThunk<Promise<Foul[]>> {
  return async (dispatch, getState, {repositories}) => {
    if (selectFouls(getState(), gameId) === undefined) {
      const fouls = await repositories.games.loadFouls(gameId);
      dispatch(foulsLoaded({gameId, fouls}));
    }
    return selectFouls(getState(), gameId) ?? [];
  };
}

/** Deletes a game with its audio. Resolves false if the game is still stored. */
export function deleteGame(gameId: string): WatchThunk<Promise<boolean>> {
  return async (dispatch, _getState, {repositories}) => {
    try {
      const fouls = await dispatch(loadFouls(gameId));
      await repositories.games.deleteGame(gameId, fouls, () =>
        dispatch(gameRemoved(gameId)),
      );
      return true;
    } catch {
      return false;
    }
  };
}

export function selectGameToEvict(state: WatchState): Game | undefined {
  return selectIsLoaded(state)
    ? findEvictableGames(selectGames(state)).find(
        game => game.id !== selectReviewedGameId(state),
      )
    : undefined;
}
