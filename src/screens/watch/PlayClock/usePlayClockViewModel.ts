import type {Game} from 'domain/game';
import type {PlayClockLengthSec} from 'domain/playClock';
import {useClockControl} from 'screens/watch/gamePage/useClockControl';
import {startPlayClock, stopPlayClock} from 'store/watch/gameThunks';
import {useWatchDispatch} from 'store/watch/hooks';

export function usePlayClockViewModel(game: Game) {
  const dispatch = useWatchDispatch();
  return {
    gameClock: useClockControl(game),
    start: (lengthSec: PlayClockLengthSec, atMs: number) =>
      dispatch(startPlayClock(lengthSec, atMs)),
    reset: () => dispatch(stopPlayClock()),
  };
}
