import {useEffect, useEffectEvent, useState} from 'react';
import type {Game} from 'domain/game';
import {
  endGame,
  endQuarter,
  isFinalPeriod,
  startOvertime,
} from 'domain/periods';
import {useWatchNavigation} from 'screens/watch/routes';
import {changePeriod} from 'store/watch/gameThunks';
import {playPattern} from 'store/watch/hapticThunks';
import {useWatchDispatch, useWatchSelector} from 'store/watch/hooks';
import {
  recordingResultDismissed,
  selectRecording,
} from 'store/watch/recordingSlice';
import {requestMicrophone} from 'store/watch/recordingThunks';

const SAVED_CONFIRMATION_MS = 1_500;

export type GamePage = 'clock' | 'playClock' | 'record';

const PERIOD_PAGES: GamePage[] = ['clock', 'playClock', 'record'];
const HALFTIME_PAGES: GamePage[] = ['clock', 'record'];

export function useGameViewModel(game: Game) {
  const dispatch = useWatchDispatch();
  const navigation = useWatchNavigation();
  const isSaved = useWatchSelector(
    state => selectRecording(state).phase === 'saved',
  );
  const [page, setPage] = useState<GamePage>('clock');
  const [isAskingToEnd, setIsAskingToEnd] = useState(false);
  const pages = game.status === 'halftime' ? HALFTIME_PAGES : PERIOD_PAGES;

  function showPage(nextPage: GamePage) {
    const isLeavingRecordPage = page === 'record' && nextPage !== 'record';
    if (isSaved || isLeavingRecordPage) {
      dispatch(recordingResultDismissed());
    }
    setPage(nextPage);
  }

  const endSavedConfirmation = useEffectEvent(() => {
    dispatch(recordingResultDismissed());
    if (page === 'record') {
      setPage('clock');
    }
  });

  useEffect(() => {
    if (!isSaved) {
      return;
    }
    const timer = setTimeout(
      () => endSavedConfirmation(),
      SAVED_CONFIRMATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isSaved]);

  return {
    pages,
    pageIndex: Math.max(0, pages.indexOf(page)),
    showPageAt: (pageIndex: number) => showPage(pages[pageIndex] ?? 'clock'),
    openRecordPage() {
      showPage('record');
      dispatch(requestMicrophone());
    },
    isAskingToEnd,
    closeEndQuestion: () => setIsAskingToEnd(false),
    pressQuarter(atMs: number) {
      if (isFinalPeriod(game)) {
        dispatch(playPattern('longShort'));
        setIsAskingToEnd(true);
      } else {
        dispatch(changePeriod(endQuarter, atMs));
      }
    },
    chooseOvertime: (atMs: number) =>
      dispatch(changePeriod(startOvertime, atMs)),
    chooseEndGame(atMs: number) {
      dispatch(changePeriod(endGame, atMs));
      navigation.replace('GameReview', {gameId: game.id});
    },
  };
}
