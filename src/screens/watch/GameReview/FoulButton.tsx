import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {View} from 'react-native';
import {useFoulPlayback} from 'components/hooks/useFoulPlayback';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {ListMessage} from 'components/watch/ListMessage';
import {TimedButton} from 'components/watch/TimedButton';
import type {Foul} from 'domain/foul';
import {formatFoulLabel, t} from 'i18n';
import {useWatchServices} from 'services/ServicesContext';
import {useStyles} from './styles';

interface Props {
  foul: Foul;
  canPlay(): boolean;
}

export function FoulButton({foul, canPlay}: Props) {
  const styles = useStyles();
  const {player} = useWatchServices();
  const {isPlaying, hasFailed, positionMs, togglePlayback} = useFoulPlayback(
    player,
    foul,
  );
  const label = formatFoulLabel(foul);
  const playedPercent = (100 * positionMs) / Math.max(1, foul.durationMs);

  return (
    <>
      <TimedButton
        label={t(isPlaying ? 'common.pause' : 'common.play', {foul: label})}
        style={styles.foul}
        contentStyle={styles.foulContent}
        onTap={() => {
          if (isPlaying || canPlay()) {
            togglePlayback();
          }
        }}>
        <View style={[styles.played, {width: `${playedPercent}%`}]} />
        <Icon
          glyph={isPlaying ? Pause : Play}
          size={13}
          color="highlight"
          isFilled
        />
        <Text size={13} isCentered style={styles.foulLabel}>
          {label}
        </Text>
      </TimedButton>
      {hasFailed && (
        <ListMessage color="warning">{t('common.unplayable')}</ListMessage>
      )}
    </>
  );
}
