import {View} from 'react-native';
import {SegmentRing} from 'components/SegmentRing';
import {Text} from 'components/Text';
import {MAX_RECORDING_MS} from 'domain/foul';
import {SECOND_MS} from 'domain/numbers';
import {formatSeconds} from 'i18n';
import {useRecordedSeconds} from 'screens/watch/gamePage/useRecordedSeconds';
import {useStyles} from './styles';

export function RecordingProgress({endsAt}: {endsAt: number}) {
  const styles = useStyles();
  const recordedSec = useRecordedSeconds(endsAt);
  return (
    <>
      <SegmentRing
        segmentCount={MAX_RECORDING_MS / SECOND_MS}
        litCount={recordedSec}
        color="critical"
      />
      <View style={styles.recordedTime}>
        <Text size={38} weight="black" isFixedSize>
          {formatSeconds(recordedSec)}
        </Text>
      </View>
    </>
  );
}
