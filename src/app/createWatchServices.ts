import 'react-native-get-random-values';
import * as fileSystem from '@dr.pogodin/react-native-fs';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  BackHandler,
  Linking,
  PermissionsAndroid,
  type Permission as PermissionName,
} from 'react-native';
import deviceLink from 'native/NativeDeviceLink';
import disk from 'native/NativeDisk';
import gameSession from 'native/NativeGameSession';
import haptics from 'native/NativeHaptics';
import player from 'native/NativePlayer';
import recorder from 'native/NativeRecorder';
import systemClock from 'native/NativeSystemClock';
import type {Permission} from 'services/permission';
import {assembleWatchServices} from 'services/watchServices';

function createPermission(name: PermissionName): Permission {
  return {
    check: () => PermissionsAndroid.check(name),
    request: async () =>
      (await PermissionsAndroid.request(name)) ===
      PermissionsAndroid.RESULTS.GRANTED,
  };
}

export function createWatchServices() {
  return assembleWatchServices({
    storage: createAsyncStorage('hashmark'),
    fileSystem,
    disk,
    player,
    deviceLink,
    systemClock,
    haptics,
    gameSession,
    recorder,
    microphonePermission: createPermission('android.permission.RECORD_AUDIO'),
    notificationPermission: createPermission(
      'android.permission.POST_NOTIFICATIONS',
    ),
    openSystemSettings: () => Linking.openSettings(),
    exitApp: () => BackHandler.exitApp(),
  });
}
