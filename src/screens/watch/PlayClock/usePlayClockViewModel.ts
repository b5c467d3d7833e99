import type {Game} from 'domain/game';
import type {PlayClockLengthSec} from 'domain/playClock';
import {useClockControl} from 'screens/watch/gamePage/useClockControl';
import {startPlayClock} from 'store/watch/gameThunks';
import {useWatchDispatch} from 'store/watch/hooks';
import {playClockReset} from 'store/watch/playClockSlice';

export function usePlayClockViewModel(game: Game) {
  const dispatch = useWatchDispatch();
  return {
    gameClock: useClockControl(game),
    start: (lengthSec: PlayClockLengthSec, atMs: number) =>
      dispatch(startPlayClock(lengthSec, atMs)),
    reset: () => dispatch(playClockReset()),
  };
}
