import {useTimeSample} from 'components/watch/hooks/useTimeSample';
import type {Game} from 'domain/game';
import {getClockEndsAt, getRemainingMs} from 'domain/gameClock';
import {formatCountdown, formatQuarter} from 'i18n';

/** The text that a foul recorded now would be labeled with. */
export function GameTime({game}: {game: Game}) {
  const time = useTimeSample(getClockEndsAt(game), nowMs =>
    formatCountdown(getRemainingMs(game, nowMs)),
  );
  return `${formatQuarter(game)} ${time}`;
}
