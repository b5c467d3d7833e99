import {IconLabel} from 'components/IconLabel';
import {t} from 'i18n';
import type {ClockControl} from 'screens/watch/gamePage/useClockControl';
import {usePlayClock} from 'screens/watch/gamePage/usePlayClock';

interface Props {
  clock: ClockControl;
  period: string;
}

/** The icon is the game clock's state; the text is the play clock's when it runs. */
export function ClockStatus({clock, period}: Props) {
  const {isIdle, isExpired, remainingSec, color} = usePlayClock();
  const glyph = clock.state === 'expired' ? undefined : clock.glyph;

  if (!isIdle) {
    const text = isExpired
      ? t('watch.playClock.delay')
      : t('watch.playClock.status', {seconds: remainingSec});
    return <IconLabel glyph={glyph} isFilled color={color} text={text} />;
  }
  if (clock.state === 'expired') {
    return (
      <IconLabel color="accentText" text={t('watch.clock.endOf', {period})} />
    );
  }
  return (
    <IconLabel
      glyph={glyph}
      isFilled
      color={clock.state === 'running' ? 'running' : 'textSecondary'}
      text={t(`watch.clock.${clock.state}`)}
    />
  );
}
