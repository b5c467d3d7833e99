import type {ReceivedFoul} from 'domain/receivedGame';
import {noticeRaised} from 'store/shared/noticesSlice';
import {
  foulsLoaded,
  foulsUpdated,
  gameRemoved,
  gameUpdated,
  selectFouls,
  selectGame,
} from './recordsSlice';
import type {PhoneThunk} from './rootReducer';

export function loadFouls(gameId: string): PhoneThunk<Promise<ReceivedFoul[]>> {
  return async (dispatch, getState, {repositories}) => {
    const fouls =
      selectFouls(getState(), gameId) ??
      (await repositories.games.loadFouls(gameId));
    dispatch(foulsLoaded({gameId, fouls}));
    return selectFouls(getState(), gameId) ?? fouls;
  };
}

export function renameGame(gameId: string, title: string): PhoneThunk {
  return (dispatch, getState) => {
    const game = selectGame(getState(), gameId);
    if (game !== undefined) {
      dispatch(gameUpdated({game: {...game, title}}));
    }
  };
}

export function saveNote({id, gameId}: ReceivedFoul, note: string): PhoneThunk {
  return (dispatch, getState) => {
    const fouls = selectFouls(getState(), gameId)?.map(foul =>
      foul.id === id ? {...foul, note} : foul,
    );
    if (fouls !== undefined) {
      dispatch(foulsUpdated({gameId, fouls}));
    }
  };
}

export function deleteGame(gameId: string): PhoneThunk<Promise<void>> {
  return async (dispatch, _getState, {repositories}) => {
    try {
      await repositories.runExclusively(async () => {
        const fouls = await dispatch(loadFouls(gameId));
        await repositories.games.deleteGame(gameId, fouls, () =>
          dispatch(gameRemoved(gameId)),
        );
      });
    } catch {
      dispatch(noticeRaised('deleteFailed'));
    }
  };
}
