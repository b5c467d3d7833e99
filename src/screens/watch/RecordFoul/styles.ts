import {colors, createStyleHook, radii} from 'theme';

export const useStyles = createStyleHook(({scale, centerAt}) => ({
  face: {flex: 1},
  gameTime: centerAt(96, 33, 120, 24),
  recordedTime: centerAt(96, 64, 120, 42),
  startButton: centerAt(96, 97, 92),
  stopButton: centerAt(96, 120, 72),
  readyCaption: centerAt(96, 159, 130, 22),
  recordingCaption: centerAt(96, 166, 100, 20),
  saved: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  check: {
    width: scale(60),
    height: scale(60),
    marginBottom: scale(6),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.running,
  },
}));
