import {createWatchRepositories} from 'repositories/watchRepositories';
import type {WatchServices} from 'services/watchServices';
import {createDeviceStore} from 'store/shared/createDeviceStore';
import {startWorker} from 'store/shared/storeTasks';
import {connectSyncTransport} from 'store/shared/syncConnection';
import {deleteGame, selectGameToEvict} from './historyThunks';
import {launchWatch} from './launchThunks';
import {addAlertListener, addPersistenceListeners} from './listeners';
import {rootReducer} from './rootReducer';
import {receiveSettings, selectGameToSync, syncGame} from './syncThunks';

/** Creates the store and starts loading the stored state into it. */
export function createWatchStore(services: WatchServices) {
  const {store, startListening} = createDeviceStore(
    rootReducer,
    services,
    createWatchRepositories,
  );
  addPersistenceListeners(startListening);
  addAlertListener(startListening);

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
