import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type PlaybackResult = {
  positionMs: number;
  /** False when playback was stopped before the end of the file. */
  isCompleted: boolean;
};

export interface Spec extends TurboModule {
  hasAudioOutput(): boolean;
  /**
   * Plays `filePath` from `startMs` and resolves when playback ends: at the end
   * of the file, on `stop`, on another `play`, on loss of audio focus, or when
   * the app leaves the foreground. Rejects if the file cannot be played.
   */
  play(filePath: string, startMs: number): Promise<PlaybackResult>;
  stop(): void;
  /** The position of the current playback; its `startMs` while it prepares. */
  getPositionMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Player');
