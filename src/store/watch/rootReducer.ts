import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {WatchRepositories} from 'repositories/watchRepositories';
import type {WatchServices} from 'services/watchServices';
import {DEVICE_SLICES} from 'store/shared/deviceSlices';
import {playClockSlice} from './playClockSlice';
import {recordingSlice} from './recordingSlice';
import {recordsSlice} from './recordsSlice';
import {syncSlice} from './syncSlice';

export const rootReducer = combineSlices(
  ...DEVICE_SLICES,
  recordsSlice,
  playClockSlice,
  recordingSlice,
  syncSlice,
);

export type WatchState = ReturnType<typeof rootReducer>;
type WatchDependencies = WatchServices & {
  repositories: WatchRepositories;
};
export type WatchDispatch = ThunkDispatch<
  WatchState,
  WatchDependencies,
  UnknownAction
>;
export type WatchThunk<Result = void> = ThunkAction<
  Result,
  WatchState,
  WatchDependencies,
  UnknownAction
>;
export type StartWatchListening = TypedStartListening<
  WatchState,
  WatchDispatch,
  WatchDependencies
>;
