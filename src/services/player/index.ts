import type {Foul} from 'domain/foul';
import type {PlaybackResult, Spec as PlayerModule} from 'native/NativePlayer';
import type {AudioFiles} from 'services/audioFiles';

export interface Player {
  hasAudioOutput(): boolean;
  /** Replaces the current playback and resolves when the new one ends. */
  play(foul: Foul, startMs: number): Promise<PlaybackResult>;
  stop(): void;
  getPositionMs(): number;
}

export function createPlayer(
  playerModule: PlayerModule,
  audioFiles: AudioFiles,
): Player {
  return {
    hasAudioOutput: () => playerModule.hasAudioOutput(),
    play: (foul, startMs) =>
      playerModule.play(audioFiles.getPath(foul.fileUri), startMs),
    stop: () => playerModule.stop(),
    getPositionMs: () => playerModule.getPositionMs(),
  };
}
