import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {createPhoneRepositories} from 'repositories/phoneRepositories';
import type {PhoneServices} from 'services/phoneServices';
import {MIDDLEWARE_OPTIONS} from 'store/shared/deviceSlices';
import {createRecordStoreEvents} from 'store/shared/noticesSlice';
import {startWorker} from 'store/shared/storeTasks';
import {connectSyncTransport} from 'store/shared/syncConnection';
import {importGame, importRecording} from './importThunks';
import {launchPhone} from './launchThunks';
import {addPersistenceListeners} from './listeners';
import {
  rootReducer,
  type PhoneDependencies,
  type PhoneDispatch,
  type PhoneState,
} from './rootReducer';
import {pushSettings, selectSettingsToPush} from './settingsThunks';

/** Creates the store and starts loading the stored state into it. */
export function createPhoneStore(services: PhoneServices) {
  const events = createRecordStoreEvents(action => store.dispatch(action));
  const dependencies: PhoneDependencies = {
    ...services,
    repositories: createPhoneRepositories(services, events),
  };
  const listeners = createListenerMiddleware<
    PhoneState,
    PhoneDispatch,
    PhoneDependencies
  >({extra: dependencies});
  addPersistenceListeners(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        ...MIDDLEWARE_OPTIONS,
        thunk: {extraArgument: dependencies},
      }).prepend(listeners.middleware),
  });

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
