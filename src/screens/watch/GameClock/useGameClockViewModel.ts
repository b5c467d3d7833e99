import type {Game, Team} from 'domain/game';
import {formatQuarter} from 'i18n';
import {useClockControl} from 'screens/watch/gamePage/useClockControl';
import {useUndo} from 'screens/watch/gamePage/useUndo';
import {callTeamTimeout} from 'store/watch/gameThunks';
import {useWatchDispatch} from 'store/watch/hooks';

export function useGameClockViewModel(game: Game) {
  const dispatch = useWatchDispatch();
  return {
    period: formatQuarter(game),
    clock: useClockControl(game),
    undo: useUndo(game),
    chargeTimeout: (team: Team, atMs: number) =>
      dispatch(callTeamTimeout(team, atMs)),
  };
}
