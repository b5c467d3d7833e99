import {SECOND_MS} from 'domain/numbers';
import {useWatchNavigation} from 'screens/watch/routes';
import {adjustCountdown} from 'store/watch/gameThunks';
import {useWatchDispatch, useWatchSelector} from 'store/watch/hooks';
import {selectActiveGame} from 'store/watch/recordsSlice';

export function useClockEditorViewModel() {
  const dispatch = useWatchDispatch();
  const navigation = useWatchNavigation();
  return {
    game: useWatchSelector(selectActiveGame),
    adjustClock: (deltaSec: number) =>
      dispatch(adjustCountdown(deltaSec * SECOND_MS)),
    close: () => navigation.goBack(),
  };
}
