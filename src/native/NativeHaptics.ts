import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type Waveform = {
  /** Alternating off and on durations, starting with off. */
  timingsMs: number[];
  /** 1 to 255. Ignored by a motor without amplitude control. */
  amplitude: number;
  /**
   * While an uninterruptible waveform plays, another uninterruptible one is
   * queued behind it and an interruptible one is dropped.
   */
  isInterruptible: boolean;
};

export type ScheduledWaveform = {
  id: string;
  elapsedRealtimeMs: number;
  waveform: Waveform;
};

export interface Spec extends TurboModule {
  hasVibrator(): boolean;
  playPattern(waveform: Waveform): void;
  /**
   * Plays the due entries of the current schedule, then replaces it with
   * `schedule`, which is sorted by time. An overdue entry plays immediately,
   * and each `id` plays at most once per process.
   */
  replaceSchedule(schedule: ScheduledWaveform[]): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Haptics');
