import {
  launchCompleted,
  launchFailed,
  launchStarted,
} from 'store/shared/launchSlice';
import {settingsLoaded} from 'store/shared/settingsSlice';
import {gamesLoaded} from './recordsSlice';
import type {PhoneThunk} from './rootReducer';
import {deliveredRevisionLoaded} from './settingsDeliverySlice';

/** Loads the stored state. It can be dispatched again after a failure. */
export function launchPhone(): PhoneThunk<Promise<void>> {
  return async (dispatch, _getState, {repositories}) => {
    dispatch(launchStarted());
    try {
      const [games, settings, deliveredRevision] = await Promise.all([
        repositories.games.loadAllGames(),
        repositories.settings.load(),
        repositories.deliveredSettingsRevision.load(),
      ]);
      dispatch(gamesLoaded(games));
      dispatch(settingsLoaded(settings));
      dispatch(deliveredRevisionLoaded(deliveredRevision));
      dispatch(launchCompleted());
    } catch {
      dispatch(launchFailed());
    }
  };
}
