import {selectSettings, settingsChanged} from 'store/shared/settingsSlice';
import {foulsUpdated, gameUpdated} from './recordsSlice';
import type {StartPhoneListening} from './rootReducer';
import {settingsDelivered} from './settingsDeliverySlice';

export function addPersistenceListeners(startListening: StartPhoneListening) {
  startListening({
    actionCreator: gameUpdated,
    effect({payload: {game, fouls}}, {extra: {repositories}}) {
      repositories.games.saveGame(game, fouls);
    },
  });
  startListening({
    actionCreator: foulsUpdated,
    effect({payload: {gameId, fouls}}, {extra: {repositories}}) {
      repositories.games.saveFouls(gameId, fouls);
    },
  });
  startListening({
    actionCreator: settingsChanged,
    effect(_action, {getState, extra: {repositories}}) {
      repositories.settings.save(selectSettings(getState()));
    },
  });
  startListening({
    actionCreator: settingsDelivered,
    effect({payload: revision}, {extra: {repositories}}) {
      repositories.deliveredSettingsRevision.save(revision);
    },
  });
}
