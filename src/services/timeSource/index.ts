import {
  createTimeAnchor,
  updateTimeAnchor,
  type TimeAnchor,
} from 'domain/timeAnchor';
import type {Spec as SystemClockModule} from 'native/NativeSystemClock';

const MAX_TOUCH_LATENCY_MS = 2_000;

export interface TimeSource {
  /** Monotonic epoch milliseconds that count deep sleep. */
  getNowMs(): number;
  /** Converts a touch's `nativeEvent.timestamp` to the base of `getNowMs`. */
  convertTouchTimestamp(timestamp: number): number;
  getWallClockMs(): number;
  /** Returns the same object until the anchor must be stored again. */
  getAnchor(): TimeAnchor;
  restoreAnchor(anchor: TimeAnchor, lastSavedAtMs?: number): void;
  /** Moves `getNowMs` to the wall clock, which invalidates every deadline. */
  alignWithWallClock(): void;
}

export function createTimeSource(systemClock: SystemClockModule): TimeSource {
  const bootCount = systemClock.getBootCount();

  function readClocks() {
    return {
      bootCount,
      elapsedRealtimeMs: systemClock.getElapsedRealtimeMs(),
      wallClockMs: systemClock.getWallClockMs(),
    };
  }

  function createWallClockAnchor() {
    const reading = readClocks();
    return createTimeAnchor(reading, reading.wallClockMs);
  }

  let anchor = createWallClockAnchor();

  function getNowMs() {
    return systemClock.getElapsedRealtimeMs() + anchor.epochOffsetMs;
  }

  return {
    getNowMs,
    convertTouchTimestamp(timestamp) {
      const latencyMs = Math.round(systemClock.getUptimeMs() - timestamp);
      const isPlausible = latencyMs >= 0 && latencyMs <= MAX_TOUCH_LATENCY_MS;
      return getNowMs() - (isPlausible ? latencyMs : 0);
    },
    getWallClockMs: () => systemClock.getWallClockMs(),
    getAnchor() {
      anchor = updateTimeAnchor(anchor, readClocks());
      return anchor;
    },
    restoreAnchor(storedAnchor, lastSavedAtMs) {
      anchor = updateTimeAnchor(storedAnchor, readClocks(), lastSavedAtMs);
    },
    alignWithWallClock() {
      anchor = createWallClockAnchor();
    },
  };
}
