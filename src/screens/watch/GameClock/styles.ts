import {colors, createStyleHook} from 'theme';

export const useStyles = createStyleHook(({scale, centerAt}) => ({
  clock: {...centerAt(96, 83, 192, 66), paddingBottom: scale(5)},
  clockBesideUndo: {...centerAt(63, 83, 126, 66), paddingLeft: scale(10)},
  duePill: {backgroundColor: colors.highlight},
  recordingButton: {borderWidth: scale(2), borderColor: colors.text},
}));
