import {launchSlice} from './launchSlice';
import {linkSlice} from './linkSlice';
import {noticesSlice} from './noticesSlice';
import {settingsSlice} from './settingsSlice';

/** The slices that both stores have. */
export const DEVICE_SLICES = [
  launchSlice,
  linkSlice,
  noticesSlice,
  settingsSlice,
] as const;

/** Both checks walk the whole state on each action, which stalls debug builds. */
export const MIDDLEWARE_OPTIONS = {
  immutableCheck: false,
  serializableCheck: false,
} as const;
