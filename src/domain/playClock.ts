import {SECOND_MS} from './numbers';

export type PlayClockLengthSec = 25 | 40;
export type PlayClockUrgency = 'normal' | 'warning' | 'critical';

export interface PlayClock {
  lengthSec: PlayClockLengthSec;
  endsAt: number | null;
}

export const IDLE_PLAY_CLOCK: PlayClock = {lengthSec: 40, endsAt: null};

export function createPlayClock(
  lengthSec: PlayClockLengthSec,
  nowMs: number,
): PlayClock {
  return {lengthSec, endsAt: nowMs + lengthSec * SECOND_MS};
}

export function getPlayClockUrgency(remainingSec: number): PlayClockUrgency {
  if (remainingSec <= 5) {
    return 'critical';
  }
  return remainingSec <= 10 ? 'warning' : 'normal';
}
