import {colors, createStyleHook, MIN_TOUCH_SIZE, radii} from 'theme';

export const useStyles = createStyleHook(({scale}) => ({
  list: {paddingHorizontal: scale(9), paddingTop: scale(9)},
  title: {
    alignSelf: 'center',
    width: scale(144),
    minHeight: scale(MIN_TOUCH_SIZE),
    padding: scale(6),
  },
  titleInput: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.highlight,
    backgroundColor: colors.surfaceElevated,
  },
  option: {flex: 1, alignItems: 'center'},
}));
