import {createStyleHook, MIN_TOUCH_SIZE} from 'theme';

export const useStyles = createStyleHook(({centerAt}) => ({
  heading: centerAt(96, 38, 120, 26),
  digits: centerAt(96, 79, 192, 60),
  digitsBesideUndo: centerAt(67, 83, 116, 60),
  startButton: centerAt(96, 142, 112, MIN_TOUCH_SIZE),
}));
