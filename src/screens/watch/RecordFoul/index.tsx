import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {TimedButton} from 'components/watch/TimedButton';
import {WatchWarning} from 'components/watch/WatchWarning';
import type {Game} from 'domain/game';
import {formatFoulTime, t} from 'i18n';
import {GameTime} from './GameTime';
import {RecordingProgress} from './RecordingProgress';
import {SavedConfirmation} from './SavedConfirmation';
import {useStyles} from './styles';
import {useRecordFoulViewModel} from './useRecordFoulViewModel';

export function RecordFoul({game}: {game: Game}) {
  const styles = useStyles();
  const viewModel = useRecordFoulViewModel();
  const {recording, isBusy} = viewModel;

  if (recording.phase === 'saved') {
    return <SavedConfirmation foul={recording.foul} />;
  }
  if (recording.phase === 'failed') {
    const isDenied = recording.failure === 'permissionDenied';
    return (
      <WatchWarning
        glyph={isDenied ? MicOff : undefined}
        message={t(`watch.record.failure.${recording.failure}`)}
        actionLabel={t(isDenied ? 'watch.record.settings' : 'common.ok')}
        onAction={
          isDenied ? viewModel.openSystemSettings : viewModel.dismissFailure
        }
      />
    );
  }

  const isRecording = recording.phase === 'recording';
  return (
    <View style={styles.face}>
      <View style={styles.gameTime}>
        <Text size={14} color="highlight">
          {isRecording ? (
            formatFoulTime(recording.foul)
          ) : (
            <GameTime game={game} />
          )}
        </Text>
      </View>
      {isRecording && <RecordingProgress endsAt={recording.endsAt} />}
      <TimedButton
        testID="record-button"
        label={t(isBusy ? 'watch.record.stop' : 'watch.record.start')}
        variant="primary"
        style={isRecording ? styles.stopButton : styles.startButton}
        onTap={viewModel.toggleRecording}>
        <Icon
          glyph={isBusy ? Square : Mic}
          size={isBusy ? 26 : 44}
          isFilled={isBusy}
        />
      </TimedButton>
      <View style={isRecording ? styles.recordingCaption : styles.readyCaption}>
        <Text size={12} color={isRecording ? 'accentText' : 'textSecondary'}>
          {t(isRecording ? 'watch.record.recording' : 'watch.record.ready')}
        </Text>
      </View>
    </View>
  );
}
