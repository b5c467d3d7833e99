import {colors, createStyleHook, MIN_TOUCH_SIZE, radii} from 'theme';

/** The positions that the clock pages share, so that a thumb learns them once. */
export const useFaceStyles = createStyleHook(
  ({scale, fontScale, centerAt}) => ({
    face: {flex: 1},
    topButton: centerAt(96, 25, 124, 50),
    topButtonContent: {justifyContent: 'flex-end', paddingBottom: scale(3)},
    topPill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: scale(4),
      height: scale(28),
      paddingHorizontal: scale(fontScale > 1 ? 7 : 10),
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceElevated,
    },
    leftButton: centerAt(48, 141, MIN_TOUCH_SIZE),
    bottomButton: centerAt(96, 161, MIN_TOUCH_SIZE),
    rightButton: centerAt(144, 141, MIN_TOUCH_SIZE),
    undoButton: centerAt(153, 82, 54),
    statusLine: {...centerAt(96, 111, 150, 20), pointerEvents: 'none'},
  }),
);
