import {createStyleHook, MIN_TOUCH_SIZE} from 'theme';

export const useStyles = createStyleHook(({centerAt}) => ({
  topLeft: centerAt(69, 41, MIN_TOUCH_SIZE),
  topRight: centerAt(123, 41, MIN_TOUCH_SIZE),
  bottomLeft: centerAt(69, 151, MIN_TOUCH_SIZE),
  bottomRight: centerAt(123, 151, MIN_TOUCH_SIZE),
  clock: centerAt(72, 97, 124, 52),
  done: centerAt(160, 96, MIN_TOUCH_SIZE),
}));
