import type {
  CaptureResult,
  Spec as RecorderModule,
} from 'native/NativeRecorder';
import type {WatchConditions} from './conditions';
import type {FakeDisk} from './disk';
import type {FakeProcess} from './FakeProcess';
import {createToneBase64} from './tone';

const WRITE_INTERVAL_MS = 500;

function createCodedError(code: string): Error {
  return Object.assign(new Error(`Recorder.start failed: ${code}`), {code});
}

/** Writes a tone as it records, so that a killed process leaves partial audio. */
export function createFakeRecorder(
  {files}: FakeDisk,
  conditions: WatchConditions,
  process: FakeProcess,
): RecorderModule {
  let result = Promise.resolve<CaptureResult>({
    durationMs: 0,
    hasFailed: false,
  });
  let stopCapture: (() => void) | undefined;

  function startCapture(filePath: string, maxDurationMs: number) {
    const startedAtMs = Date.now();
    return new Promise<CaptureResult>(resolve => {
      let cancelTimer: (() => void) | undefined;

      function writeAudio(isStopping: boolean) {
        cancelTimer?.();
        const elapsedMs = Math.min(Date.now() - startedAtMs, maxDurationMs);
        const audioBase64 = createToneBase64(elapsedMs);
        const hasFailed = conditions.freeByteCount === 0;
        if (!hasFailed) {
          files.set(filePath, audioBase64);
        }
        if (hasFailed || isStopping || elapsedMs === maxDurationMs) {
          stopCapture = undefined;
          resolve({durationMs: audioBase64 === '' ? 0 : elapsedMs, hasFailed});
        } else {
          cancelTimer = process.startTimer(
            () => writeAudio(false),
            WRITE_INTERVAL_MS,
          );
        }
      }

      stopCapture = () => writeAudio(true);
      writeAudio(false);
    });
  }

  return {
    start: (filePath, maxDurationMs) =>
      process.runOperation('startRecorder', [filePath], () => {
        if (conditions.microphone !== 'granted') {
          const isBusy = conditions.microphone === 'busy';
          throw createCodedError(
            isBusy ? 'microphoneBusy' : 'permissionDenied',
          );
        }
        result = startCapture(filePath, maxDurationMs);
      }),
    stop: () => stopCapture?.(),
    waitForResult: () =>
      process.runOperation('waitForResult', [], () => result),
  };
}
