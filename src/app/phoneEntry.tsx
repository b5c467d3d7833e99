import {runSyncTask} from 'store/shared/syncConnection';
import {createPhoneStore} from 'store/phone/createPhoneStore';
import {selectSettingsToPush} from 'store/phone/settingsThunks';
import {createPhoneServices} from './createPhoneServices';
import {PhoneApp} from './PhoneApp';

// One store per process, shared by the UI and the headless task.
const services = createPhoneServices();
const store = createPhoneStore(services);

export function PhoneRoot() {
  return <PhoneApp services={services} store={store} />;
}

export function runPhoneSyncTask() {
  return runSyncTask(store, services.syncTransport, selectSettingsToPush);
}
