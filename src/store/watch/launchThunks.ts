import {
  launchCompleted,
  launchFailed,
  launchStarted,
} from 'store/shared/launchSlice';
import {noticeRaised} from 'store/shared/noticesSlice';
import {settingsLoaded} from 'store/shared/settingsSlice';
import {recoverDraftFoul} from './draftFoulThunks';
import {selectIsRecorderBusy} from './recordingSlice';
import {gamesLoaded, selectActiveGame, selectGames} from './recordsSlice';
import type {WatchThunk} from './rootReducer';

/** Reads only what the first live clock needs. */
function restoreActiveGame(): WatchThunk<Promise<void>> {
  return async (dispatch, _getState, {repositories, timeSource}) => {
    const [anchor, settings, activeGameId] = await Promise.all([
      repositories.timeAnchor.load(),
      repositories.settings.load(),
      repositories.activeGameId.load(),
    ]);
    const game = activeGameId
      ? await repositories.games.loadGame(activeGameId)
      : undefined;
    if (anchor !== undefined) {
      timeSource.restoreAnchor(anchor, game?.updatedAtMs);
    }
    repositories.timeAnchor.saveIfChanged(timeSource.getAnchor());
    dispatch(settingsLoaded(settings));
    dispatch(gamesLoaded(game === undefined ? [] : [game]));
  };
}

function recoverInterruptedRecordings(): WatchThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A recording started since the launch has recovered its game's draft.
    const liveGame = selectIsRecorderBusy(getState())
      ? selectActiveGame(getState())
      : undefined;
    const drafts = selectGames(getState())
      .filter(game => game !== liveGame)
      .flatMap(game => game.draftFoul ?? []);
    for (const draft of drafts) {
      if ((await dispatch(recoverDraftFoul(draft))) === null) {
        dispatch(noticeRaised('recordingDiscarded'));
      }
    }
  };
}

/** Loads the stored state. It can be dispatched again after a failure. */
export function launchWatch(): WatchThunk<Promise<void>> {
  return async (dispatch, getState, {repositories}) => {
    dispatch(launchStarted());
    try {
      if (selectActiveGame(getState()) === undefined) {
        await dispatch(restoreActiveGame());
      }
      dispatch(gamesLoaded(await repositories.games.loadAllGames()));
      await dispatch(recoverInterruptedRecordings());
      dispatch(launchCompleted());
    } catch {
      dispatch(launchFailed());
    }
  };
}
