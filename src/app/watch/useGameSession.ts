import {useEffect, useRef, useState} from 'react';
import {useAppResume} from 'components/hooks/useAppResume';
import {formatPeriod} from 'i18n';
import {useWatchServices} from 'services/ServicesContext';
import {noticeRaised} from 'store/shared/noticesSlice';
import {useWatchDispatch, useWatchSelector} from 'store/watch/hooks';
import {selectActiveGame} from 'store/watch/recordsSlice';

/**
 * Keeps the native session in step with the game in progress. It belongs to the
 * UI because Android starts a foreground service only for a visible app.
 */
export function useGameSession(): void {
  const dispatch = useWatchDispatch();
  const {gameSession, haptics} = useWatchServices();
  const game = useWatchSelector(selectActiveGame);
  const [retryCount, setRetryCount] = useState(0);
  const hasFailed = useRef(false);
  const title = game?.title;
  const statusText = game && formatPeriod(game);
  const keepsScreenOn = game?.status === 'active';
  const hasGame = game !== undefined;

  useAppResume(() => {
    if (hasFailed.current) {
      setRetryCount(count => count + 1);
    }
  });

  useEffect(() => {
    if (hasGame && !haptics.hasVibrator()) {
      dispatch(noticeRaised('vibratorMissing'));
    }
  }, [dispatch, haptics, hasGame]);

  useEffect(() => {
    if (title === undefined || statusText === undefined) {
      hasFailed.current = false;
      gameSession.stop();
      return;
    }
    let isCurrent = true;
    gameSession.start({title, statusText, keepsScreenOn}).then(
      () => {
        hasFailed.current = false;
      },
      () => {
        // Reported once, so that no dialog interrupts each period change.
        if (isCurrent && !hasFailed.current) {
          hasFailed.current = true;
          dispatch(noticeRaised('sessionFailed'));
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, gameSession, keepsScreenOn, retryCount, statusText, title]);
}
