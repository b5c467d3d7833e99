import {AppRegistry} from 'react-native';

// Loaded on demand, because each device has only its own native modules.
const loadWatch = () => require('./src/app/watchEntry');
const loadPhone = () => require('./src/app/phoneEntry');

AppRegistry.registerComponent('HashmarkWatch', () => loadWatch().WatchRoot);
AppRegistry.registerComponent('HashmarkPhone', () => loadPhone().PhoneRoot);
AppRegistry.registerHeadlessTask(
  'HashmarkWatchSync',
  () => loadWatch().runWatchSyncTask,
);
AppRegistry.registerHeadlessTask(
  'HashmarkPhoneSync',
  () => loadPhone().runPhoneSyncTask,
);
