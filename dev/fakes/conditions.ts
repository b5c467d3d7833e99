/** The state of a fake device that a test or the preview can change at any time. */
export interface DeviceConditions {
  /** At 0, audio files cannot be written. */
  freeByteCount: number;
  recordReads: 'ok' | 'failing' | 'hanging';
  recordWrites: 'ok' | 'failing';
  hasAudioOutput: boolean;
}

export interface WatchConditions extends DeviceConditions {
  microphone: 'granted' | 'denied' | 'busy';
  hasVibrator: boolean;
  canStartSession: boolean;
}

export interface PhoneConditions extends DeviceConditions {
  canShare: boolean;
}

export const DEFAULT_FREE_BYTE_COUNT = 41e9;

const DEFAULT_CONDITIONS: DeviceConditions = {
  freeByteCount: DEFAULT_FREE_BYTE_COUNT,
  recordReads: 'ok',
  recordWrites: 'ok',
  hasAudioOutput: true,
};

export function createWatchConditions(): WatchConditions {
  return {
    ...DEFAULT_CONDITIONS,
    microphone: 'granted',
    hasVibrator: true,
    canStartSession: true,
  };
}

export function createPhoneConditions(): PhoneConditions {
  return {...DEFAULT_CONDITIONS, canShare: true};
}
