import {Text} from 'components/Text';
import {TimedButton} from 'components/watch/TimedButton';
import type {Team} from 'domain/game';
import {t} from 'i18n';
import {useFaceStyles} from 'screens/watch/gamePage/useFaceStyles';

interface Props {
  team: Team;
  leftCount: number;
  onTap(atMs: number): void;
}

/** Greyed out but not disabled at 0, so that the refusal can be felt. */
export function TeamTimeoutButton({team, leftCount, onTap}: Props) {
  const styles = useFaceStyles();
  const button = t(`watch.clock.timeout.${team}`);
  const isExhausted = leftCount === 0;

  return (
    <TimedButton
      testID={`timeout-${team}`}
      label={t('watch.clock.timeoutLabel', {
        button,
        team: t(`common.team.${team}`),
        leftCount,
      })}
      variant={isExhausted ? 'muted' : 'secondary'}
      style={team === 'home' ? styles.leftButton : styles.rightButton}
      onTap={onTap}>
      <Text size={12} color={isExhausted ? 'textMuted' : 'text'}>
        {button}
      </Text>
      <Text
        size={19}
        weight="black"
        color={isExhausted ? 'textMuted' : 'highlight'}
        isFixedSize>
        {leftCount}
      </Text>
    </TimedButton>
  );
}
