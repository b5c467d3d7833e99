import {colors, createStyleHook} from 'theme';

export const useStyles = createStyleHook(({scale}) => ({
  list: {paddingHorizontal: scale(22)},
  emptyList: {
    justifyContent: 'center',
    gap: scale(6),
    paddingHorizontal: scale(26),
    paddingBottom: scale(18),
  },
  brand: {alignItems: 'center', gap: scale(2)},
  activeGame: {
    paddingVertical: scale(6),
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  gameRow: {paddingVertical: scale(8), paddingHorizontal: scale(6)},
}));
