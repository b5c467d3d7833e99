import {View} from 'react-native';
import {Text} from 'components/Text';
import {useCountdown} from 'components/watch/hooks/useTimeSample';
import type {Game} from 'domain/game';
import {getClockEndsAt} from 'domain/gameClock';
import {roundUpToMinutes} from 'domain/rounding';
import {getTeamTimeoutsLeft} from 'domain/teamTimeouts';
import {formatCountdown, formatPeriod, t} from 'i18n';
import {useWatchSelector} from 'store/watch/hooks';
import {selectIsRecorderBusy} from 'store/watch/recordingSlice';
import {selectActiveGame} from 'store/watch/recordsSlice';
import {useStyles} from './styles';

function Caption({children}: {children: string}) {
  return (
    <Text size={14} weight="semiBold" color="textSecondary">
      {children}
    </Text>
  );
}

/** A running countdown shows an upper bound, which stays true between updates. */
function GameFace({game}: {game: Game}) {
  const isHalftime = game.status === 'halftime';
  const endsAt = isHalftime ? game.halftimeEndsAt : getClockEndsAt(game);
  // Sampled at each render, and by a timer only at expiry.
  const remainingMin = useCountdown(endsAt, roundUpToMinutes, Infinity);
  const isRecording = useWatchSelector(selectIsRecorderBusy);
  const isCounting = remainingMin > 0;

  return (
    <>
      <Text size={16} color="textSecondary">
        {formatPeriod(game)}
      </Text>
      {isCounting && <Caption>{t('watch.ambient.under')}</Caption>}
      <Text
        size={isCounting ? 44 : 54}
        weight="semiBold"
        color="textAmbient"
        isFixedSize>
        {isCounting
          ? t('watch.ambient.minutes', {minutes: remainingMin})
          : formatCountdown(endsAt === null ? game.clockRemainingMs : 0)}
      </Text>
      {!isHalftime && (
        <Caption>
          {t('watch.ambient.timeouts', {
            home: getTeamTimeoutsLeft(game, 'home'),
            away: getTeamTimeoutsLeft(game, 'away'),
          })}
        </Caption>
      )}
      {isRecording && <Caption>{t('watch.record.recording')}</Caption>}
    </>
  );
}

/** The dimmed face. Its parent renders it at each ambient update. */
export function Ambient() {
  const styles = useStyles();
  const game = useWatchSelector(selectActiveGame);
  return (
    <View testID="ambient-face" style={styles.face}>
      {game === undefined ? (
        <Caption>{t('common.appName')}</Caption>
      ) : (
        <GameFace game={game} />
      )}
    </View>
  );
}
