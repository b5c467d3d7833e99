import Mic from 'lucide-react-native/icons/mic';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {TimedButton} from 'components/watch/TimedButton';
import {formatSeconds, t} from 'i18n';
import {useFaceStyles} from 'screens/watch/gamePage/useFaceStyles';
import {useRecordedSeconds} from 'screens/watch/gamePage/useRecordedSeconds';
import {useWatchSelector} from 'store/watch/hooks';
import {selectRecording} from 'store/watch/recordingSlice';
import {useStyles} from './styles';

function RecordedTime({endsAt}: {endsAt: number}) {
  return (
    <Text size={13} weight="black" isFixedSize>
      {formatSeconds(useRecordedSeconds(endsAt))}
    </Text>
  );
}

export function MicButton({onTap}: {onTap(): void}) {
  const styles = useStyles();
  const faceStyles = useFaceStyles();
  const recording = useWatchSelector(selectRecording);
  const isRecording = recording.phase === 'recording';

  return (
    <TimedButton
      testID="mic-button"
      label={t(
        isRecording ? 'watch.record.openRecording' : 'watch.record.open',
      )}
      variant="primary"
      style={[faceStyles.bottomButton, isRecording && styles.recordingButton]}
      onTap={onTap}>
      <Icon
        glyph={recording.phase === 'failed' ? TriangleAlert : Mic}
        size={isRecording ? 15 : 22}
      />
      {isRecording && <RecordedTime endsAt={recording.endsAt} />}
    </TimedButton>
  );
}
