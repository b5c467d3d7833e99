import {useCallback} from 'react';
import {usePhoneNavigation} from 'screens/phone/routes';
import {usePhoneDispatch, usePhoneSelector} from 'store/phone/hooks';
import {launchPhone} from 'store/phone/launchThunks';
import {selectGames} from 'store/phone/recordsSlice';
import {selectLaunchStatus} from 'store/shared/launchSlice';
import {selectIsPeerReachable} from 'store/shared/linkSlice';

export function useGamesViewModel() {
  const dispatch = usePhoneDispatch();
  const navigation = usePhoneNavigation();
  return {
    games: usePhoneSelector(selectGames),
    launchStatus: usePhoneSelector(selectLaunchStatus),
    isWatchReachable: usePhoneSelector(selectIsPeerReachable),
    retryLaunch: () => dispatch(launchPhone()),
    openSettings: () => navigation.navigate('Settings'),
    openGame: useCallback(
      (gameId: string) => navigation.navigate('GameDetail', {gameId}),
      [navigation],
    ),
  };
}
