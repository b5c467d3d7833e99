import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Foul} from 'domain/foul';

export type RecordingFailure =
  | 'permissionDenied'
  | 'storageFull'
  | 'foulLimit'
  | 'microphoneBusy'
  | 'writeFailed'
  | 'noAudio'
  | 'interrupted';

export type RecordingState =
  | {phase: 'idle' | 'starting' | 'stopping'}
  | {phase: 'recording'; foul: Foul; endsAt: number}
  | {phase: 'saved'; foul: Foul}
  | {phase: 'failed'; failure: RecordingFailure};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState: {phase: 'idle'} as RecordingState,
  reducers: {
    recordingChanged: (_state, {payload}: PayloadAction<RecordingState>) =>
      payload,
    recordingResultDismissed: state =>
      state.phase === 'saved' || state.phase === 'failed'
        ? {phase: 'idle' as const}
        : state,
  },
  selectors: {
    selectRecording: state => state,
    selectIsRecorderBusy: ({phase}) =>
      phase === 'starting' || phase === 'recording' || phase === 'stopping',
  },
});

export const {recordingChanged, recordingResultDismissed} =
  recordingSlice.actions;
export const {selectRecording, selectIsRecorderBusy} = recordingSlice.selectors;
