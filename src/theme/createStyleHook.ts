import {StyleSheet, type ViewStyle} from 'react-native';
import {useDisplay, type Display} from './DisplayProvider';

interface StyleTools extends Display {
  /** Positions a box by its center, in design measures, and centers its content. */
  centerAt(x: number, y: number, width: number, height?: number): ViewStyle;
}

function createStyleTools(display: Display): StyleTools {
  const {scale} = display;
  return {
    ...display,
    centerAt: (x, y, width, height = width) => ({
      position: 'absolute',
      left: scale(x - width / 2),
      top: scale(y - height / 2),
      width: scale(width),
      height: scale(height),
      alignItems: 'center',
      justifyContent: 'center',
    }),
  };
}

/** Returns a hook whose styles are created once per display. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (tools: StyleTools) => Styles,
): () => Styles {
  const stylesByDisplay = new WeakMap<Display, Styles>();
  return function useStyles() {
    const display = useDisplay();
    const styles =
      stylesByDisplay.get(display) ??
      StyleSheet.create(createStyles(createStyleTools(display)));
    stylesByDisplay.set(display, styles);
    return styles;
  };
}
