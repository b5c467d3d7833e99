import {Text} from 'components/Text';
import {CountdownText} from 'components/watch/CountdownText';
import {GameClockText} from 'components/watch/GameClockText';
import {CLOCK_COLORS, useClockState} from 'components/watch/hooks/useGameClock';
import {TimedButton} from 'components/watch/TimedButton';
import type {Game} from 'domain/game';
import {formatPeriod, t} from 'i18n';
import {radii} from 'theme';
import {useStyles} from './styles';

interface Props {
  game: Game;
  onTap(): void;
}

export function ActiveGameCard({game, onTap}: Props) {
  const styles = useStyles();
  const clockState = useClockState(game);
  const period = formatPeriod(game);
  const isHalftime = game.status === 'halftime';
  const stateText = t(
    clockState === 'running' ? 'watch.clock.running' : 'watch.clock.stopped',
  );

  return (
    <TimedButton
      label={t('watch.home.openGame')}
      borderRadius={radii.lg}
      style={styles.activeGame}
      onTap={onTap}>
      <Text size={12} color="highlight" isCentered>
        {isHalftime ? period : `${period} · ${stateText}`}
      </Text>
      {isHalftime ? (
        <CountdownText endsAt={game.halftimeEndsAt} size={34} />
      ) : (
        <GameClockText
          period={game}
          size={34}
          color={CLOCK_COLORS[clockState]}
        />
      )}
    </TimedButton>
  );
}
