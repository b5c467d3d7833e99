import {createStyleHook} from 'theme';

export const useStyles = createStyleHook(({scale, centerAt}) => ({
  chip: {gap: scale(3), paddingHorizontal: scale(8)},
  seconds: {...centerAt(96, 79, 120, 70), pointerEvents: 'none'},
}));
