import {useCountdown} from 'components/watch/hooks/useTimeSample';
import {getPlayClockUrgency, type PlayClockUrgency} from 'domain/playClock';
import {roundUpToSeconds} from 'domain/rounding';
import {useWatchSelector} from 'store/watch/hooks';
import {selectPlayClock} from 'store/watch/playClockSlice';
import type {ColorName} from 'theme';

const URGENCY_COLORS: Record<PlayClockUrgency, ColorName> = {
  normal: 'running',
  warning: 'warning',
  critical: 'critical',
};

/** Renders its component each second of a running play clock. */
export function usePlayClock() {
  const {endsAt, lengthSec} = useWatchSelector(selectPlayClock);
  const remainingSec = useCountdown(endsAt, roundUpToSeconds);
  return {
    isIdle: endsAt === null,
    isExpired: endsAt !== null && remainingSec === 0,
    lengthSec,
    remainingSec,
    color: URGENCY_COLORS[getPlayClockUrgency(remainingSec)],
  };
}
