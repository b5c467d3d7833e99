import * as v from 'valibot';
import {EpochMsSchema} from './timestamps';

/** Relates the app's monotonic time to the system clocks of one boot. */
export const TimeAnchorSchema = v.object({
  bootCount: v.number(),
  /** App time minus elapsed realtime. */
  epochOffsetMs: EpochMsSchema,
  /** App time minus wall clock time. */
  wallClockSkewMs: EpochMsSchema,
  /** The app time at which the anchor was taken. */
  takenAtMs: EpochMsSchema,
});

export type TimeAnchor = v.InferOutput<typeof TimeAnchorSchema>;

export interface ClockReading {
  bootCount: number;
  elapsedRealtimeMs: number;
  wallClockMs: number;
}

/** The two system clocks are read in turn, so their difference jitters. */
const SKEW_TOLERANCE_MS = 5;

export function createTimeAnchor(
  reading: ClockReading,
  nowMs: number,
): TimeAnchor {
  return {
    bootCount: reading.bootCount,
    epochOffsetMs: nowMs - reading.elapsedRealtimeMs,
    wallClockSkewMs: nowMs - reading.wallClockMs,
    takenAtMs: nowMs,
  };
}

/**
 * Returns `anchor` itself while it describes `reading`, and a new anchor after
 * a wall clock change or a reboot. After a reboot, time continues by the wall
 * clock, and never from before `lastSavedAtMs`.
 */
export function updateTimeAnchor(
  anchor: TimeAnchor,
  reading: ClockReading,
  lastSavedAtMs = anchor.takenAtMs,
): TimeAnchor {
  const wallClockEstimateMs = reading.wallClockMs + anchor.wallClockSkewMs;
  if (reading.bootCount !== anchor.bootCount) {
    return createTimeAnchor(
      reading,
      Math.max(wallClockEstimateMs, anchor.takenAtMs, lastSavedAtMs),
    );
  }
  const nowMs = reading.elapsedRealtimeMs + anchor.epochOffsetMs;
  return Math.abs(nowMs - wallClockEstimateMs) > SKEW_TOLERANCE_MS
    ? createTimeAnchor(reading, nowMs)
    : anchor;
}
