import {colors, createStyleHook, MIN_TOUCH_SIZE} from 'theme';

export const useStyles = createStyleHook(({scale, centerAt}) => ({
  section: {gap: scale(4)},
  foul: {minHeight: scale(MIN_TOUCH_SIZE), overflow: 'hidden'},
  foulContent: {flexDirection: 'row', gap: scale(5)},
  foulLabel: {flexShrink: 1},
  played: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    zIndex: -1,
    backgroundColor: colors.accentBorder,
  },
  // The whole list moves when Undo leaves it.
  listGuard: centerAt(96, 72, 192, 144),
  syncStatus: {alignItems: 'center', paddingVertical: scale(2)},
}));
