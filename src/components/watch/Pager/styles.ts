import {colors, createStyleHook, radii, WATCH_BASE_DIAMETER} from 'theme';

export const useStyles = createStyleHook(({scale, centerAt}) => ({
  viewport: {flex: 1, overflow: 'hidden'},
  track: {flex: 1, flexDirection: 'row'},
  page: {width: scale(WATCH_BASE_DIAMETER)},
  indicator: {
    ...centerAt(96, 12, 32, 4),
    flexDirection: 'row',
    gap: scale(3),
    pointerEvents: 'none',
  },
  dot: {
    width: scale(4),
    height: scale(4),
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  inactiveDot: {opacity: 0.35},
}));
