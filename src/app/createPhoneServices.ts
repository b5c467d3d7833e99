import * as fileSystem from '@dr.pogodin/react-native-fs';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import shareSheet from 'react-native-share';
import deviceLink from 'native/NativeDeviceLink';
import disk from 'native/NativeDisk';
import player from 'native/NativePlayer';
import {assemblePhoneServices} from 'services/phoneServices';

export function createPhoneServices() {
  return assemblePhoneServices({
    storage: createAsyncStorage('hashmark'),
    fileSystem,
    disk,
    player,
    deviceLink,
    shareSheet,
  });
}
