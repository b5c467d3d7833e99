import {SegmentRing} from 'components/SegmentRing';
import {useCountdown} from 'components/watch/hooks/useTimeSample';
import type {Game} from 'domain/game';
import {roundUpToMinutes} from 'domain/rounding';

/** One segment a minute. At expiry the whole ring is lit. */
export function HalftimeRing({game}: {game: Game}) {
  const remainingMin = useCountdown(game.halftimeEndsAt, roundUpToMinutes);
  const segmentCount = Math.max(remainingMin, game.halftimeLengthSec / 60);
  const isExpired = remainingMin === 0;
  return (
    <SegmentRing
      segmentCount={segmentCount}
      litCount={isExpired ? segmentCount : remainingMin}
      color={isExpired ? 'critical' : 'highlight'}
    />
  );
}
