import {useEffect, useRef, useState} from 'react';
import type {Foul} from 'domain/foul';
import type {Player} from 'services/player';

const POSITION_INTERVAL_MS = 100;

/**
 * The playback state of one foul's row. The player ends a playback when another
 * starts, so rows need no shared state and only the playing one renders.
 */
export function useFoulPlayback(player: Player, foul: Foul) {
  const [status, setStatus] = useState<'paused' | 'playing' | 'failed'>(
    'paused',
  );
  const [positionMs, setPositionMs] = useState(0);
  const currentPlayback = useRef<Promise<unknown> | null>(null);
  const isPlaying = status === 'playing';

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const timer = setInterval(() => {
      // A tick can come between the end of playback and this effect's cleanup.
      if (currentPlayback.current !== null) {
        setPositionMs(player.getPositionMs());
      }
    }, POSITION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, player]);

  useEffect(
    () => () => {
      if (currentPlayback.current !== null) {
        player.stop();
      }
    },
    [player],
  );

  async function playFrom(startMs: number) {
    const playback = player.play(foul, startMs).catch(() => null);
    currentPlayback.current = playback;
    setStatus('playing');
    const result = await playback;
    if (currentPlayback.current === playback) {
      currentPlayback.current = null;
      setStatus(result === null ? 'failed' : 'paused');
      setPositionMs(
        result === null || result.isCompleted ? 0 : result.positionMs,
      );
    }
  }

  return {
    isPlaying,
    hasFailed: status === 'failed',
    positionMs: Math.min(positionMs, foul.durationMs),
    togglePlayback() {
      if (isPlaying) {
        player.stop();
      } else {
        playFrom(positionMs);
      }
    },
    seekTo(targetMs: number) {
      setPositionMs(targetMs);
      if (isPlaying) {
        playFrom(targetMs);
      }
    },
  };
}
