import {assembleDeviceServices, type DevicePlatform} from './deviceServices';
import {createFileSharing, type ShareSheet} from './fileSharing';

export interface PhonePlatform extends DevicePlatform {
  shareSheet: ShareSheet;
}

export function assemblePhoneServices(platform: PhonePlatform) {
  const deviceServices = assembleDeviceServices(platform);
  return {
    ...deviceServices,
    fileSharing: createFileSharing(
      platform.shareSheet,
      platform.fileSystem,
      deviceServices.audioFiles,
    ),
  };
}

export type PhoneServices = ReturnType<typeof assemblePhoneServices>;
