import {getAdtsDurationMs} from 'domain/adts';
import type {PlaybackResult, Spec as PlayerModule} from 'native/NativePlayer';
import type {DeviceConditions} from './conditions';
import type {FakeDisk} from './disk';
import type {FakeProcess} from './FakeProcess';

/** Starts audible output and returns a function that stops it. */
export type Speaker = (audioBase64: string, startMs: number) => () => void;

export function createFakePlayer(
  {files}: FakeDisk,
  conditions: DeviceConditions,
  process: FakeProcess,
  speaker: Speaker,
): PlayerModule {
  let zeroPositionAtMs = 0;
  let stopPlayback: (() => void) | undefined;
  const getPositionMs = () => Date.now() - zeroPositionAtMs;

  function play(filePath: string, startMs: number) {
    stopPlayback?.();
    const audioBase64 = files.get(filePath) ?? '';
    const durationMs = getAdtsDurationMs(atob(audioBase64));
    if (durationMs === 0) {
      return Promise.reject(new Error(`Cannot play ${filePath}`));
    }
    return new Promise<PlaybackResult>(resolve => {
      zeroPositionAtMs = Date.now() - startMs;
      const stopSpeaker = speaker(audioBase64, startMs);
      const cancelTimer = process.startTimer(
        () => finishPlayback(true),
        durationMs - startMs,
      );
      function finishPlayback(isCompleted: boolean) {
        stopPlayback = undefined;
        stopSpeaker();
        cancelTimer();
        resolve({positionMs: getPositionMs(), isCompleted});
      }
      stopPlayback = () => finishPlayback(false);
    });
  }

  return {
    hasAudioOutput: () => conditions.hasAudioOutput,
    play,
    stop: () => stopPlayback?.(),
    getPositionMs,
  };
}
