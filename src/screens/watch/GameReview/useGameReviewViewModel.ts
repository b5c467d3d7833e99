import {useCallback, useEffect, useState} from 'react';
import {useAsyncLoad} from 'components/hooks/useAsyncLoad';
import {isInProgress, type Game} from 'domain/game';
import {useUndo} from 'screens/watch/gamePage/useUndo';
import {useWatchNavigation} from 'screens/watch/routes';
import {useWatchServices} from 'services/ServicesContext';
import {noticeRaised} from 'store/shared/noticesSlice';
import {undoAction} from 'store/watch/gameThunks';
import {deleteGame, loadFouls} from 'store/watch/historyThunks';
import {useWatchDispatch, useWatchSelector} from 'store/watch/hooks';
import {selectFouls} from 'store/watch/recordsSlice';
import {reviewedGameChanged} from 'store/watch/syncSlice';
import {requestSync} from 'store/watch/syncThunks';

export function useGameReviewViewModel(game: Game) {
  const gameId = game.id;
  const dispatch = useWatchDispatch();
  const navigation = useWatchNavigation();
  const {player} = useWatchServices();
  const fouls = useWatchSelector(state => selectFouls(state, gameId));
  const foulsLoad = useAsyncLoad(
    useCallback(() => dispatch(loadFouls(gameId)), [dispatch, gameId]),
  );
  const undo = useUndo(game);
  const [hasAudioOutput, setHasAudioOutput] = useState(() =>
    player.hasAudioOutput(),
  );
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  const isEnded = !isInProgress(game);

  useEffect(() => {
    dispatch(reviewedGameChanged(gameId));
    return () => {
      dispatch(reviewedGameChanged(null));
    };
  }, [dispatch, gameId]);

  return {
    fouls,
    foulsLoad,
    hasAudioOutput,
    /** Queried on each tap, since headphones can connect at any time. */
    checkAudioOutput() {
      const isAvailable = player.hasAudioOutput();
      setHasAudioOutput(isAvailable);
      return isAvailable;
    },
    undoActionName: isEnded ? undo.offer?.actionName : undefined,
    isGuarded: isEnded && undo.isGuarded,
    canReopen: isEnded && game.lastPeriodChange !== null,
    reopenGame(atMs: number) {
      dispatch(undoAction('periodChange', atMs));
      navigation.replace('Game');
    },
    canDelete: isEnded && game.draftFoul === null,
    isAskingToDelete,
    setIsAskingToDelete,
    async confirmDelete() {
      navigation.goBack();
      if (!(await dispatch(deleteGame(gameId)))) {
        dispatch(noticeRaised('deleteFailed'));
      }
    },
    sync: () => dispatch(requestSync(gameId)),
  };
}
