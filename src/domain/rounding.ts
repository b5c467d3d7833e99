import {MINUTE_MS, SECOND_MS} from './numbers';

// Countdowns round up, so that zero appears only at expiry.

export const TENTH_MS = 100;

export function roundUpToSeconds(remainingMs: number): number {
  return Math.ceil(remainingMs / SECOND_MS);
}

export function roundUpToMinutes(remainingMs: number): number {
  return Math.ceil(remainingMs / MINUTE_MS);
}

/** The game clock's displayed value: whole seconds, or tenths under 1:00. */
export function roundUpGameClockMs(remainingMs: number): number {
  const resolutionMs = remainingMs > MINUTE_MS ? SECOND_MS : TENTH_MS;
  return Math.ceil(remainingMs / resolutionMs) * resolutionMs;
}
