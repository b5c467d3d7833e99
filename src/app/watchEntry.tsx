import {runSyncTask} from 'store/shared/syncConnection';
import {createWatchStore} from 'store/watch/createWatchStore';
import {selectGameToSync} from 'store/watch/syncThunks';
import {createWatchServices} from './createWatchServices';
import {WatchApp} from './WatchApp';

// One store per process, shared by the UI and the headless task.
const services = createWatchServices();
const store = createWatchStore(services);

export function WatchRoot() {
  return <WatchApp services={services} store={store} />;
}

export function runWatchSyncTask() {
  return runSyncTask(store, services.syncTransport, selectGameToSync);
}
