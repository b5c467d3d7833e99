import type {HapticPattern} from 'domain/hapticPatterns';
import {selectSettings} from 'store/shared/settingsSlice';
import type {WatchThunk} from './rootReducer';

export function playPattern(pattern: HapticPattern): WatchThunk {
  return (_dispatch, getState, {haptics}) => {
    haptics.playPattern(pattern, selectSettings(getState()).haptic);
  };
}
