import {View} from 'react-native';
import {Text} from 'components/Text';
import {TimedButton} from 'components/watch/TimedButton';
import {t} from 'i18n';
import {useFaceStyles} from 'screens/watch/gamePage/useFaceStyles';
import {useStyles} from './styles';

interface Props {
  period: string;
  /** True once the game clock has expired. */
  isDue: boolean;
  onTap(atMs: number): void;
}

export function QuarterButton({period, isDue, onTap}: Props) {
  const styles = useStyles();
  const faceStyles = useFaceStyles();
  return (
    <TimedButton
      testID="quarter-button"
      label={t('watch.clock.quarterLabel', {period})}
      variant="plain"
      borderRadius={0}
      style={faceStyles.topButton}
      contentStyle={faceStyles.topButtonContent}
      onTap={onTap}>
      <View style={[faceStyles.topPill, isDue && styles.duePill]}>
        <Text
          size={period.length > 2 ? 15 : 18}
          weight="black"
          color={isDue ? 'background' : 'highlight'}
          isFixedSize>
          {period}
        </Text>
        <Text size={12} color={isDue ? 'background' : 'text'}>
          {t('watch.clock.quarter')}
        </Text>
      </View>
    </TimedButton>
  );
}
