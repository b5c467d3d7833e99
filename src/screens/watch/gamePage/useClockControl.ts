import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {CLOCK_COLORS, useClockState} from 'components/watch/hooks/useGameClock';
import type {Game} from 'domain/game';
import {t} from 'i18n';
import {useWatchNavigation} from 'screens/watch/routes';
import {toggleGameClock} from 'store/watch/gameThunks';
import {useWatchDispatch} from 'store/watch/hooks';

/** The state of the game clock, and the props of a button that controls it. */
export function useClockControl(game: Game) {
  const dispatch = useWatchDispatch();
  const navigation = useWatchNavigation();
  const state = useClockState(game);
  const isRunning = state === 'running';
  const openEditor = () => navigation.navigate('ClockEditor');

  return {
    state,
    color: CLOCK_COLORS[state],
    glyph: isRunning ? Play : Pause,
    buttonProps: {
      label: t(isRunning ? 'watch.clock.stop' : 'watch.clock.start'),
      onTap: (atMs: number) => dispatch(toggleGameClock(atMs)),
      onLongPress: openEditor,
      accessibilityActions: [{name: 'longpress', label: t('watch.clock.edit')}],
      onAccessibilityAction: openEditor,
    },
  };
}

export type ClockControl = ReturnType<typeof useClockControl>;
