import {createContext, use, useMemo, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {WATCH_BASE_DIAMETER} from './tokens';

const MAX_FONT_SCALES = {watch: 1.3, phone: 2};

export interface Display {
  /** Converts a design measure to dp on this display. */
  scale(measure: number): number;
  /** The system font scale, limited to what the layouts hold. */
  fontScale: number;
}

const DisplayContext = createContext<Display>({
  scale: measure => measure,
  fontScale: 1,
});

interface Props {
  device: keyof typeof MAX_FONT_SCALES;
  children: ReactNode;
}

export function DisplayProvider({device, children}: Props) {
  const window = useWindowDimensions();
  const ratio = device === 'watch' ? window.width / WATCH_BASE_DIAMETER : 1;
  const fontScale = Math.min(window.fontScale, MAX_FONT_SCALES[device]);
  const display = useMemo(
    () => ({scale: (measure: number) => measure * ratio, fontScale}),
    [ratio, fontScale],
  );
  return <DisplayContext value={display}>{children}</DisplayContext>;
}

export function useDisplay(): Display {
  return use(DisplayContext);
}
