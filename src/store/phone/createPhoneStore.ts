import {createPhoneRepositories} from 'repositories/phoneRepositories';
import type {PhoneServices} from 'services/phoneServices';
import {createDeviceStore} from 'store/shared/createDeviceStore';
import {startWorker} from 'store/shared/storeTasks';
import {connectSyncTransport} from 'store/shared/syncConnection';
import {importGame, importRecording} from './importThunks';
import {launchPhone} from './launchThunks';
import {addPersistenceListeners} from './listeners';
import {rootReducer} from './rootReducer';
import {pushSettings, selectSettingsToPush} from './settingsThunks';

/** Creates the store and starts loading the stored state into it. */
export function createPhoneStore(services: PhoneServices) {
  const {store, startListening} = createDeviceStore(
    rootReducer,
    services,
    createPhoneRepositories,
  );
  addPersistenceListeners(startListening);

  startWorker(store, selectSettingsToPush, settings =>
    store.dispatch(pushSettings(settings)),
  );
  connectSyncTransport(store, services.syncTransport, {
    receiveGame: manifest => store.dispatch(importGame(manifest)),
    receiveRecording: recording => store.dispatch(importRecording(recording)),
  });
  store.dispatch(launchPhone());
  return store;
}

export type PhoneStore = ReturnType<typeof createPhoneStore>;
