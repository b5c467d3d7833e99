import {useState} from 'react';
import {isInProgress} from 'domain/game';
import {endGame} from 'domain/periods';
import {RETAINED_GAME_COUNT} from 'domain/retention';
import {useWatchNavigation} from 'screens/watch/routes';
import {selectIsLoaded} from 'store/shared/launchSlice';
import {changePeriod, undoAction} from 'store/watch/gameThunks';
import {useWatchDispatch, useWatchSelector} from 'store/watch/hooks';
import {selectActiveGame, selectGames} from 'store/watch/recordsSlice';

export function useHomeViewModel() {
  const dispatch = useWatchDispatch();
  const navigation = useWatchNavigation();
  const isLoaded = useWatchSelector(selectIsLoaded);
  const activeGame = useWatchSelector(selectActiveGame);
  const endedGames = useWatchSelector(selectGames).filter(
    game => !isInProgress(game),
  );
  const [question, setQuestion] = useState<'endGame' | 'endFirst' | null>(null);

  const openGame = () => navigation.navigate('Game');
  const openReview = (gameId: string) =>
    navigation.navigate('GameReview', {gameId});

  return {
    isLoaded,
    activeGame,
    recentGames: endedGames.slice(0, RETAINED_GAME_COUNT),
    olderGames: endedGames
      .slice(RETAINED_GAME_COUNT)
      .filter(game => game.syncState !== 'synced'),
    question,
    openGame,
    openReview,
    openNewGame() {
      if (activeGame === undefined) {
        navigation.navigate('NewGame');
      } else {
        setQuestion('endFirst');
      }
    },
    askEndGame: () => setQuestion('endGame'),
    closeQuestion: () => setQuestion(null),
    confirmEndGame(atMs: number) {
      dispatch(changePeriod(endGame, atMs));
      if (question === 'endFirst') {
        navigation.navigate('NewGame');
      } else if (activeGame !== undefined) {
        openReview(activeGame.id);
      }
    },
    restorePreviousPeriod(atMs: number) {
      dispatch(undoAction('periodChange', atMs));
      openGame();
    },
  };
}
