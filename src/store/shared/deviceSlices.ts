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
