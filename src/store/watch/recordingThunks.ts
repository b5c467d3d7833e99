import {MAX_FOULS_PER_GAME, MAX_RECORDING_MS, type Foul} from 'domain/foul';
import {noticeRaised} from 'store/shared/noticesSlice';
import {
  createDraftFoul,
  discardDraftFoul,
  finalizeDraftFoul,
  recoverDraftFoul,
} from './draftFoulThunks';
import {playPattern} from './hapticThunks';
import {loadFouls} from './historyThunks';
import {
  recordingChanged,
  recordingResultDismissed,
  selectIsRecorderBusy,
  selectRecording,
  type RecordingFailure,
} from './recordingSlice';
import {selectActiveGame} from './recordsSlice';
import type {WatchThunk} from './rootReducer';

const MIN_FREE_BYTE_COUNT = 20 * 1024 * 1024;

type Outcome = Foul | RecordingFailure;

function reportOutcome(outcome: Outcome): WatchThunk {
  return (dispatch, getState) => {
    const hasFailed = typeof outcome === 'string';
    if (selectActiveGame(getState()) === undefined) {
      // The game has ended, so no recording page is left to show the outcome.
      dispatch(recordingChanged({phase: 'idle'}));
      if (hasFailed && outcome !== 'interrupted') {
        dispatch(noticeRaised('recordingDiscarded'));
      }
    } else if (hasFailed) {
      dispatch(recordingChanged({phase: 'failed', failure: outcome}));
      dispatch(playPattern('shortBuzz'));
    } else {
      dispatch(recordingChanged({phase: 'saved', foul: outcome}));
      dispatch(playPattern('doubleClick'));
    }
  };
}

/** Resolves with the stored draft once capture runs. */
function startCapture(): WatchThunk<Promise<Outcome>> {
  return async (dispatch, getState, {recorder, audioFiles, repositories}) => {
    if (!(await recorder.permission.request())) {
      return 'permissionDenied';
    }
    if ((await audioFiles.getFreeByteCount()) < MIN_FREE_BYTE_COUNT) {
      return 'storageFull';
    }
    const unrecoveredDraft = selectActiveGame(getState())?.draftFoul;
    if (unrecoveredDraft) {
      await dispatch(recoverDraftFoul(unrecoveredDraft));
    }
    const game = selectActiveGame(getState());
    if (game === undefined) {
      return 'noAudio';
    }
    if (game.foulCount >= MAX_FOULS_PER_GAME) {
      return 'foulLimit';
    }
    const draft = dispatch(createDraftFoul(game));
    const startResult = await Promise.all([
      repositories.flush(),
      // Loaded first, so that a read error cannot strand captured audio.
      dispatch(loadFouls(game.id)),
    ]).then(
      () => recorder.start(draft.fileUri),
      () => 'writeFailed' as const,
    );
    if (startResult !== 'started') {
      await dispatch(discardDraftFoul(draft));
      return startResult;
    }
    return draft;
  };
}

function finishCapture(draft: Foul): WatchThunk<Promise<Outcome>> {
  return async (dispatch, _getState, {recorder}) => {
    const {durationMs, hasFailed} = await recorder.waitForResult();
    if (!hasFailed && durationMs > 0) {
      return dispatch(finalizeDraftFoul(draft, durationMs));
    }
    const foul = await dispatch(recoverDraftFoul(draft));
    if (hasFailed) {
      return foul === null ? 'writeFailed' : 'interrupted';
    }
    return foul ?? 'noAudio';
  };
}

export function startRecording(): WatchThunk<Promise<void>> {
  return async (dispatch, getState, {recorder, timeSource}) => {
    if (selectIsRecorderBusy(getState())) {
      return;
    }
    dispatch(recordingChanged({phase: 'starting'}));
    const draft = await dispatch(startCapture()).catch(
      () => 'writeFailed' as const,
    );
    if (typeof draft === 'string') {
      dispatch(reportOutcome(draft));
      return;
    }
    if (selectRecording(getState()).phase === 'stopping') {
      recorder.stop();
    } else {
      const endsAt = timeSource.getNowMs() + MAX_RECORDING_MS;
      dispatch(recordingChanged({phase: 'recording', foul: draft, endsAt}));
      dispatch(playPattern('singleClick'));
    }
    const outcome = await dispatch(finishCapture(draft));
    dispatch(reportOutcome(outcome));
  };
}

export function stopRecording(): WatchThunk {
  return (dispatch, getState, {recorder}) => {
    const {phase} = selectRecording(getState());
    if (phase === 'starting') {
      dispatch(recordingChanged({phase: 'stopping'}));
    } else if (phase === 'recording') {
      recorder.stop();
    }
  };
}

/** Asks for the permission ahead of a recording and reports a denial. */
export function requestMicrophone(): WatchThunk<Promise<void>> {
  return async (dispatch, getState, {recorder}) => {
    const isGranted = await recorder.permission.request();
    if (!isGranted && !selectIsRecorderBusy(getState())) {
      dispatch(reportOutcome('permissionDenied'));
    }
  };
}

/** Clears a permission failure after a grant in the system settings. */
export function recheckMicrophone(): WatchThunk<Promise<void>> {
  return async (dispatch, getState, {recorder}) => {
    const isGranted = await recorder.permission.check();
    const recording = selectRecording(getState());
    if (
      isGranted &&
      recording.phase === 'failed' &&
      recording.failure === 'permissionDenied'
    ) {
      dispatch(recordingResultDismissed());
    }
  };
}
