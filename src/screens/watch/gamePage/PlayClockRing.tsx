import {SegmentRing} from 'components/SegmentRing';
import {usePlayClock} from './usePlayClock';

/** One segment a second. At expiry the whole ring is lit. */
export function PlayClockRing({showsIdleTrack = false}) {
  const {isIdle, isExpired, lengthSec, remainingSec, color} = usePlayClock();
  return isIdle && !showsIdleTrack ? null : (
    <SegmentRing
      segmentCount={lengthSec}
      litCount={isExpired ? lengthSec : remainingSec}
      color={color}
    />
  );
}
