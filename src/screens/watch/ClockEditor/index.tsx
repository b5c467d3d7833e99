import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {StepButton} from 'components/StepButton';
import {Text} from 'components/Text';
import {GameClockText} from 'components/watch/GameClockText';
import {TimedButton} from 'components/watch/TimedButton';
import {formatSigned, t} from 'i18n';
import {useStyles} from './styles';
import {useClockEditorViewModel} from './useClockEditorViewModel';

const STEPS = [
  {deltaSec: 10, position: 'topLeft'},
  {deltaSec: 1, position: 'topRight'},
  {deltaSec: -10, position: 'bottomLeft'},
  {deltaSec: -1, position: 'bottomRight'},
] as const;

export function ClockEditor() {
  const styles = useStyles();
  const {game, adjustClock, close} = useClockEditorViewModel();

  return (
    <>
      {STEPS.map(({deltaSec, position}) => (
        <StepButton
          key={position}
          label={t(
            deltaSec > 0 ? 'watch.editor.add' : 'watch.editor.subtract',
            {
              count: Math.abs(deltaSec),
            },
          )}
          style={styles[position]}
          onStep={() => adjustClock(deltaSec)}>
          <Text size={15} weight="black">
            {formatSigned(deltaSec)}
          </Text>
        </StepButton>
      ))}
      <View style={styles.clock}>
        {game && <GameClockText period={game} size={38} color="highlight" />}
      </View>
      <TimedButton
        label={t('watch.editor.done')}
        variant="primary"
        style={styles.done}
        onTap={close}>
        <Icon glyph={Check} size={22} />
      </TimedButton>
    </>
  );
}
