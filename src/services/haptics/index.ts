import type {Alert} from 'domain/alertSchedule';
import {getWaveform, type HapticPattern} from 'domain/hapticPatterns';
import type {HapticStrength} from 'domain/settings';
import type {Spec as HapticsModule} from 'native/NativeHaptics';
import type {TimeSource} from 'services/timeSource';

export interface Haptics {
  hasVibrator(): boolean;
  playPattern(pattern: HapticPattern, strength: HapticStrength): void;
  /** The schedule runs natively, so it outlasts suspended JavaScript timers. */
  replaceSchedule(alerts: Alert[], strength: HapticStrength): void;
}

export function createHaptics(
  hapticsModule: HapticsModule,
  timeSource: TimeSource,
): Haptics {
  return {
    hasVibrator: () => hapticsModule.hasVibrator(),
    playPattern(pattern, strength) {
      hapticsModule.playPattern(getWaveform(pattern, strength));
    },
    replaceSchedule(alerts, strength) {
      const {epochOffsetMs} = timeSource.getAnchor();
      hapticsModule.replaceSchedule(
        alerts.map(alert => ({
          id: alert.id,
          elapsedRealtimeMs: alert.atMs - epochOffsetMs,
          waveform: getWaveform(alert.pattern, strength),
        })),
      );
    },
  };
}
