import type {Game} from 'domain/game';
import type {Settings} from 'domain/settings';
import type {Acknowledgement} from 'services/syncTransport/messages';
import {getSyncFailure} from 'services/syncTransport/SyncError';
import {selectIsLoaded} from 'store/shared/launchSlice';
import {selectIsPeerReachable} from 'store/shared/linkSlice';
import {selectSettings, settingsChanged} from 'store/shared/settingsSlice';
import {loadFouls} from './historyThunks';
import {
  gameUpdated,
  selectFouls,
  selectGame,
  selectGames,
} from './recordsSlice';
import type {WatchState, WatchThunk} from './rootReducer';
import {transferChanged, transferFailed} from './syncSlice';

function setSyncState(
  gameId: string,
  syncState: Game['syncState'],
): WatchThunk {
  return (dispatch, getState) => {
    const game = selectGame(getState(), gameId);
    if (game !== undefined) {
      dispatch(gameUpdated({game: {...game, syncState}}));
    }
  };
}

export function requestSync(gameId: string): WatchThunk {
  return (dispatch, _getState, {syncTransport}) => {
    dispatch(setSyncState(gameId, 'pending'));
    syncTransport.checkReachability();
  };
}

/** A game with a draft foul waits, so that its sync includes that foul. */
export function selectGameToSync(state: WatchState): Game | undefined {
  return selectIsLoaded(state) && selectIsPeerReachable(state)
    ? selectGames(state).find(
        game => game.syncState === 'pending' && game.draftFoul === null,
      )
    : undefined;
}

/** Leaves the game pending, and so sends it again, unless the phone is current. */
function applyAcknowledgement(
  sentGame: Game,
  phoneRevision: number,
): WatchThunk {
  return (dispatch, getState) => {
    const game = selectGame(getState(), sentGame.id);
    if (game?.revision !== sentGame.revision) {
      return;
    }
    if (phoneRevision > game.revision) {
      // A restart lost revisions that were sent but never saved.
      dispatch(gameUpdated({game: {...game, revision: phoneRevision + 1}}));
      return;
    }
    const fouls = selectFouls(getState(), game.id)?.map(foul => ({
      ...foul,
      synced: true,
    }));
    dispatch(gameUpdated({game: {...game, syncState: 'synced'}, fouls}));
  };
}

export function syncGame(game: Game): WatchThunk<Promise<void>> {
  return async (dispatch, _getState, {syncTransport}) => {
    const {id: gameId, foulCount} = game;
    dispatch(transferChanged({gameId, sentFoulCount: 0, foulCount}));
    try {
      const fouls = await dispatch(loadFouls(gameId));
      const {revision} = await syncTransport.send(game, fouls, progress =>
        dispatch(transferChanged({gameId, ...progress})),
      );
      dispatch(applyAcknowledgement(game, revision));
    } catch (error) {
      const failure = getSyncFailure(error);
      if (failure !== 'unreachable') {
        dispatch(transferFailed({gameId, failure}));
        dispatch(setSyncState(gameId, 'failed'));
      }
    }
    dispatch(transferChanged(null));
  };
}

export function receiveSettings(
  settings: Settings,
): WatchThunk<Promise<Acknowledgement>> {
  return async (dispatch, getState, {repositories}) => {
    if (settings.revision >= selectSettings(getState()).revision) {
      dispatch(settingsChanged(settings));
    }
    const {revision} = selectSettings(getState());
    await repositories.flush();
    return {revision, missingRecordingIds: []};
  };
}
