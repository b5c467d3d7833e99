import {useExpiryPhase} from 'components/watch/hooks/useExpiryPhase';
import type {Game} from 'domain/game';
import {MINUTE_MS} from 'domain/numbers';
import {endHalftime} from 'domain/periods';
import {useUndo} from 'screens/watch/gamePage/useUndo';
import {adjustCountdown, changePeriod} from 'store/watch/gameThunks';
import {useWatchDispatch} from 'store/watch/hooks';

export function useHalftimeViewModel(game: Game) {
  const dispatch = useWatchDispatch();
  return {
    phase: useExpiryPhase(game.halftimeEndsAt),
    undo: useUndo(game),
    adjustMinutes: (deltaMin: number) =>
      dispatch(adjustCountdown(deltaMin * MINUTE_MS)),
    startThirdQuarter: (atMs: number) =>
      dispatch(changePeriod(endHalftime, atMs)),
  };
}
