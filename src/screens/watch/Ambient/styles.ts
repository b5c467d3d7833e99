import {colors, createStyleHook} from 'theme';

export const useStyles = createStyleHook(({scale, centerAt}) => ({
  face: {
    ...centerAt(96, 96, 192),
    gap: scale(2),
    backgroundColor: colors.background,
  },
}));
