import type {Foul} from 'domain/foul';
import {clamp} from 'domain/numbers';
import type {PlaybackResult, Spec as PlayerModule} from 'native/NativePlayer';
import type {AudioFiles} from 'services/audioFiles';

/** MediaPlayer fails on a seek at or past the last ADTS frame. */
const SEEK_END_MARGIN_MS = 100;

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
    play(foul, startMs) {
      const maxStartMs = Math.max(0, foul.durationMs - SEEK_END_MARGIN_MS);
      return playerModule.play(
        audioFiles.getPath(foul.fileUri),
        clamp(Math.round(startMs), 0, maxStartMs),
      );
    },
    stop: () => playerModule.stop(),
    getPositionMs: () => playerModule.getPositionMs(),
  };
}
