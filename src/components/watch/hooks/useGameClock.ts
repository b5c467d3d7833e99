import type {Period} from 'domain/game';
import {getClockEndsAt, getRemainingMs} from 'domain/gameClock';
import {roundUpGameClockMs} from 'domain/rounding';
import type {ColorName} from 'theme';
import {useTimeSample} from './useTimeSample';

export type ClockState = 'running' | 'stopped' | 'expired';

export const CLOCK_COLORS: Record<ClockState, ColorName> = {
  running: 'running',
  stopped: 'text',
  expired: 'critical',
};

/** Renders its component at expiry, not at each second. */
export function useClockState(period: Period): ClockState {
  return useTimeSample(
    getClockEndsAt(period),
    nowMs => {
      if (getRemainingMs(period, nowMs) === 0) {
        return 'expired';
      }
      return period.clockRunning ? 'running' : 'stopped';
    },
    Infinity,
  );
}

/** Renders its component each time the displayed time changes. */
export function useDisplayedClockMs(period: Period): number {
  return useTimeSample(getClockEndsAt(period), nowMs =>
    roundUpGameClockMs(getRemainingMs(period, nowMs)),
  );
}
