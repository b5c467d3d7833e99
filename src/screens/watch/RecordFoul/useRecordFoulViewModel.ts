import {useAppResume} from 'components/hooks/useAppResume';
import {useWatchServices} from 'services/ServicesContext';
import {useWatchDispatch, useWatchSelector} from 'store/watch/hooks';
import {
  recordingResultDismissed,
  selectIsRecorderBusy,
  selectRecording,
} from 'store/watch/recordingSlice';
import {
  recheckMicrophone,
  startRecording,
  stopRecording,
} from 'store/watch/recordingThunks';

export function useRecordFoulViewModel() {
  const dispatch = useWatchDispatch();
  const {openSystemSettings} = useWatchServices();
  const isBusy = useWatchSelector(selectIsRecorderBusy);
  useAppResume(() => dispatch(recheckMicrophone()));

  return {
    recording: useWatchSelector(selectRecording),
    isBusy,
    toggleRecording() {
      if (isBusy) {
        dispatch(stopRecording());
      } else {
        dispatch(startRecording());
      }
    },
    dismissFailure: () => dispatch(recordingResultDismissed()),
    openSystemSettings,
  };
}
