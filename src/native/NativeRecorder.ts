import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type CaptureResult = {
  /** 0 when the encoder received no audio. */
  durationMs: number;
  /** True when an error ended the capture. The file holds what was written. */
  hasFailed: boolean;
};

export interface Spec extends TurboModule {
  /**
   * Starts mono 22,050 Hz AAC capture in an ADTS container. The parent
   * directory of `filePath` must exist. Rejects with the code
   * `permissionDenied`, `microphoneBusy` or `writeFailed`.
   */
  start(filePath: string, maxDurationMs: number): Promise<void>;
  /** Ends the current capture. Does nothing when there is none. */
  stop(): void;
  /** Resolves when the latest capture ends, or at once if it has ended. */
  waitForResult(): Promise<CaptureResult>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Recorder');
