import {
  getWaveform,
  HAPTIC_PATTERNS,
  type HapticPattern,
} from 'domain/hapticPatterns';
import type {HapticStrength} from 'domain/settings';
import type {
  ScheduledWaveform,
  Spec as HapticsModule,
  Waveform,
} from 'native/NativeHaptics';
import type {WatchConditions} from './conditions';
import type {FakeProcess} from './FakeProcess';
import type {FakeSystemClock} from './FakeSystemClock';

/** Equal to the gap in AlertQueue.kt, whose behavior this fake reproduces. */
const WAVEFORM_GAP_MS = 200;

export interface Vibration {
  pattern: HapticPattern | undefined;
  strength: HapticStrength;
  /** In true time. */
  atMs: number;
}

function identifyVibration({timingsMs, amplitude}: Waveform): Vibration {
  const pattern = HAPTIC_PATTERNS.find(
    name => getWaveform(name, 'strong').timingsMs.join() === timingsMs.join(),
  );
  const isStrong =
    pattern && getWaveform(pattern, 'strong').amplitude === amplitude;
  return {pattern, strength: isStrong ? 'strong' : 'light', atMs: Date.now()};
}

export function createFakeHaptics(
  clock: FakeSystemClock,
  conditions: WatchConditions,
  process: FakeProcess,
  onVibrate: (vibration: Vibration) => void,
): HapticsModule {
  const playedIds = new Set<string>();
  let schedule: ScheduledWaveform[] = [];
  let cancelTimer: (() => void) | undefined;
  let uninterruptibleEndMs = -Infinity;

  function vibrate(waveform: Waveform) {
    if (process.isAlive && conditions.hasVibrator) {
      onVibrate(identifyVibration(waveform));
    }
  }

  function playPattern(waveform: Waveform) {
    const nowMs = clock.getElapsedRealtimeMs();
    if (waveform.isInterruptible) {
      if (nowMs >= uninterruptibleEndMs) {
        vibrate(waveform);
      }
      return;
    }
    const startMs = Math.max(nowMs, uninterruptibleEndMs + WAVEFORM_GAP_MS);
    uninterruptibleEndMs = waveform.timingsMs.reduce(
      (sum, ms) => sum + ms,
      startMs,
    );
    if (startMs === nowMs) {
      vibrate(waveform);
    } else {
      process.startTimer(() => vibrate(waveform), startMs - nowMs);
    }
  }

  function playDueWaveforms() {
    const nowMs = clock.getElapsedRealtimeMs();
    for (const {id, elapsedRealtimeMs, waveform} of schedule) {
      if (elapsedRealtimeMs <= nowMs && !playedIds.has(id)) {
        playedIds.add(id);
        playPattern(waveform);
      }
    }
    const next = schedule.find(entry => entry.elapsedRealtimeMs > nowMs);
    cancelTimer?.();
    cancelTimer =
      next &&
      process.startTimer(playDueWaveforms, next.elapsedRealtimeMs - nowMs);
  }

  return {
    hasVibrator: () => conditions.hasVibrator,
    playPattern,
    replaceSchedule(newSchedule) {
      playDueWaveforms();
      schedule = newSchedule;
      playDueWaveforms();
    },
  };
}
