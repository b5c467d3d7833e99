import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {View} from 'react-native';
import {useFoulPlayback} from 'components/hooks/useFoulPlayback';
import {IconLabel} from 'components/IconLabel';
import {IconButton} from 'components/phone/IconButton';
import {Text} from 'components/Text';
import type {Foul} from 'domain/foul';
import {SECOND_MS} from 'domain/numbers';
import {formatFoulTime, formatRecordingLength, formatSeconds, t} from 'i18n';
import {usePhoneServices} from 'services/ServicesContext';
import {usePhoneDispatch} from 'store/phone/hooks';
import {noticeRaised} from 'store/shared/noticesSlice';
import {colors} from 'theme';
import {styles} from './styles';

interface Props {
  foul: Foul;
  gameTitle: string;
}

export function FoulPlayer({foul, gameTitle}: Props) {
  const dispatch = usePhoneDispatch();
  const {player, fileSharing} = usePhoneServices();
  const playback = useFoulPlayback(player, foul);
  const [scrubMs, setScrubMs] = useState<number | null>(null);
  const shownMs = scrubMs ?? playback.positionMs;
  const foulTime = formatFoulTime(foul);

  function shareFoul() {
    fileSharing
      .shareRecording(foul, gameTitle, foulTime)
      .catch(() => dispatch(noticeRaised('shareFailed')));
  }

  return (
    <>
      <View style={styles.playerRow}>
        <IconButton
          label={t(playback.isPlaying ? 'common.pause' : 'common.play', {
            foul: foulTime,
          })}
          glyph={playback.isPlaying ? Pause : Play}
          isFilled
          variant={playback.isPlaying ? 'primary' : 'secondary'}
          onPress={playback.togglePlayback}
        />
        <View style={styles.track}>
          <View style={styles.trackLabels}>
            <Text size={16}>{foulTime}</Text>
            <Text size={12} weight="semiBold" color="textSecondary">
              {`${formatSeconds(Math.floor(shownMs / SECOND_MS))} / ${formatRecordingLength(foul.durationMs)}`}
            </Text>
          </View>
          <Slider
            aria-label={t('phone.foul.position', {foul: foulTime})}
            maximumValue={Math.max(1, foul.durationMs)}
            value={shownMs}
            minimumTrackTintColor={colors.critical}
            maximumTrackTintColor={colors.sliderTrack}
            thumbTintColor={colors.text}
            style={styles.slider}
            onSlidingStart={setScrubMs}
            onValueChange={positionMs =>
              // An accessibility action changes the value without a drag.
              scrubMs === null
                ? playback.seekTo(positionMs)
                : setScrubMs(positionMs)
            }
            onSlidingComplete={positionMs => {
              setScrubMs(null);
              playback.seekTo(positionMs);
            }}
          />
        </View>
        <IconButton
          label={t('phone.foul.share', {foul: foulTime})}
          glyph={Share}
          color="textSecondary"
          onPress={shareFoul}
        />
      </View>
      {playback.hasFailed && (
        <IconLabel
          glyph={TriangleAlert}
          color="warning"
          size={13}
          text={t('common.unplayable')}
        />
      )}
    </>
  );
}
