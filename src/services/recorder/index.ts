import * as v from 'valibot';
import {MAX_RECORDING_MS} from 'domain/foul';
import type {
  CaptureResult,
  Spec as RecorderModule,
} from 'native/NativeRecorder';
import type {AudioFiles} from 'services/audioFiles';
import type {Permission} from 'services/permission';

const StartErrorSchema = v.object({
  code: v.picklist(['permissionDenied', 'microphoneBusy']),
});

export type StartResult =
  'started' | 'permissionDenied' | 'microphoneBusy' | 'writeFailed';

export interface Recorder {
  permission: Permission;
  /** Capture stops natively after `MAX_RECORDING_MS`. */
  start(fileName: string): Promise<StartResult>;
  stop(): void;
  waitForResult(): Promise<CaptureResult>;
}

export function createRecorder(
  recorderModule: RecorderModule,
  permission: Permission,
  audioFiles: AudioFiles,
): Recorder {
  return {
    permission,
    async start(fileName) {
      try {
        await audioFiles.createDirectory();
        await recorderModule.start(
          audioFiles.getPath(fileName),
          MAX_RECORDING_MS,
        );
        return 'started';
      } catch (error) {
        return v.is(StartErrorSchema, error) ? error.code : 'writeFailed';
      }
    },
    stop: () => recorderModule.stop(),
    waitForResult: () => recorderModule.waitForResult(),
  };
}
