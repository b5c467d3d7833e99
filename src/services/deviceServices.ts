import type {Spec as DeviceLinkModule} from 'native/NativeDeviceLink';
import type {Spec as DiskModule} from 'native/NativeDisk';
import type {Spec as PlayerModule} from 'native/NativePlayer';
import {createAudioFiles} from './audioFiles';
import type {FileSystem} from './audioFiles/fileSystem';
import type {KeyValueStorage} from './keyValueStorage';
import {createPlayer} from './player';
import {createSyncTransport} from './syncTransport';

/** The native modules and libraries that both devices have. */
export interface DevicePlatform {
  storage: KeyValueStorage;
  fileSystem: FileSystem;
  disk: DiskModule;
  player: PlayerModule;
  deviceLink: DeviceLinkModule;
}

export function assembleDeviceServices(platform: DevicePlatform) {
  const audioFiles = createAudioFiles(platform.fileSystem, platform.disk);
  return {
    storage: platform.storage,
    audioFiles,
    player: createPlayer(platform.player, audioFiles),
    syncTransport: createSyncTransport(platform.deviceLink, audioFiles),
  };
}
