import type {Spec as GameSessionModule} from 'native/NativeGameSession';
import type {Spec as HapticsModule} from 'native/NativeHaptics';
import type {Spec as RecorderModule} from 'native/NativeRecorder';
import type {Spec as SystemClockModule} from 'native/NativeSystemClock';
import {assembleDeviceServices, type DevicePlatform} from './deviceServices';
import {createGameSession} from './gameSession';
import {createHaptics} from './haptics';
import type {Permission} from './permission';
import {createRecorder} from './recorder';
import {createTimeSource} from './timeSource';

export interface WatchPlatform extends DevicePlatform {
  systemClock: SystemClockModule;
  haptics: HapticsModule;
  gameSession: GameSessionModule;
  recorder: RecorderModule;
  microphonePermission: Permission;
  notificationPermission: Permission;
  openSystemSettings(): void;
  exitApp(): void;
}

export function assembleWatchServices(platform: WatchPlatform) {
  const deviceServices = assembleDeviceServices(platform);
  const timeSource = createTimeSource(platform.systemClock);
  return {
    ...deviceServices,
    timeSource,
    haptics: createHaptics(platform.haptics, timeSource),
    gameSession: createGameSession(
      platform.gameSession,
      platform.notificationPermission,
    ),
    recorder: createRecorder(
      platform.recorder,
      platform.microphonePermission,
      deviceServices.audioFiles,
    ),
    openSystemSettings: platform.openSystemSettings,
    exitApp: platform.exitApp,
  };
}

export type WatchServices = ReturnType<typeof assembleWatchServices>;
