import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {createWatchRepositories} from 'repositories/watchRepositories';
import type {WatchServices} from 'services/watchServices';
import {MIDDLEWARE_OPTIONS} from 'store/shared/deviceSlices';
import {createRecordStoreEvents} from 'store/shared/noticesSlice';
import {startWorker} from 'store/shared/storeTasks';
import {connectSyncTransport} from 'store/shared/syncConnection';
import {deleteGame, selectGameToEvict} from './historyThunks';
import {launchWatch} from './launchThunks';
import {addAlertListener, addPersistenceListeners} from './listeners';
import {
  rootReducer,
  type WatchDependencies,
  type WatchDispatch,
  type WatchState,
} from './rootReducer';
import {receiveSettings, selectGameToSync, syncGame} from './syncThunks';

/** Creates the store and starts loading the stored state into it. */
export function createWatchStore(services: WatchServices) {
  const events = createRecordStoreEvents(action => store.dispatch(action));
  const dependencies: WatchDependencies = {
    ...services,
    repositories: createWatchRepositories(services, events),
  };
  const listeners = createListenerMiddleware<
    WatchState,
    WatchDispatch,
    WatchDependencies
  >({extra: dependencies});
  addPersistenceListeners(listeners.startListening);
  addAlertListener(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        ...MIDDLEWARE_OPTIONS,
        thunk: {extraArgument: dependencies},
      }).prepend(listeners.middleware),
  });

  startWorker(store, selectGameToSync, game => store.dispatch(syncGame(game)));
  startWorker(store, selectGameToEvict, game =>
    store.dispatch(deleteGame(game.id)),
  );
  connectSyncTransport(store, services.syncTransport, {
    receiveSettings: settings => store.dispatch(receiveSettings(settings)),
  });
  store.dispatch(launchWatch());
  return store;
}

export type WatchStore = ReturnType<typeof createWatchStore>;
