import {buildAlertSchedule} from 'domain/alertSchedule';
import {selectSettings, settingsChanged} from 'store/shared/settingsSlice';
import {selectPlayClock} from './playClockSlice';
import {gameUpdated, selectActiveGame} from './recordsSlice';
import type {StartWatchListening} from './rootReducer';

export function addPersistenceListeners(startListening: StartWatchListening) {
  startListening({
    actionCreator: gameUpdated,
    effect({payload: {game, fouls}}, {getState, getOriginalState, extra}) {
      const {repositories, timeSource} = extra;
      repositories.games.saveGame(game, fouls);
      const activeGameId = selectActiveGame(getState())?.id;
      if (activeGameId !== selectActiveGame(getOriginalState())?.id) {
        repositories.activeGameId.save(activeGameId ?? null);
      }
      repositories.timeAnchor.saveIfChanged(timeSource.getAnchor());
    },
  });

  startListening({
    actionCreator: settingsChanged,
    effect(_action, {getState, extra}) {
      extra.repositories.settings.save(selectSettings(getState()));
    },
  });
}

const ALERT_INPUT_SELECTORS = [
  selectActiveGame,
  selectPlayClock,
  selectSettings,
];

export function addAlertListener(startListening: StartWatchListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      ALERT_INPUT_SELECTORS.some(
        select => select(state) !== select(previousState),
      ),
    effect(action, {getState, extra: {haptics, timeSource}}) {
      const state = getState();
      const settings = selectSettings(state);
      // From the touch, so that a deadline between it and now still alerts.
      const touchMs = gameUpdated.match(action)
        ? action.payload.atMs
        : undefined;
      const alerts = buildAlertSchedule(
        selectActiveGame(state),
        selectPlayClock(state),
        settings,
        touchMs ?? timeSource.getNowMs(),
      );
      haptics.replaceSchedule(alerts, settings.haptic);
    },
  });
}
