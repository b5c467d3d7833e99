import {createSlice} from '@reduxjs/toolkit';

export const launchSlice = createSlice({
  name: 'launch',
  initialState: {status: 'loading' as 'loading' | 'failed' | 'ready'},
  reducers: {
    launchStarted: () => ({status: 'loading' as const}),
    launchFailed: () => ({status: 'failed' as const}),
    launchCompleted: () => ({status: 'ready' as const}),
  },
  selectors: {
    selectLaunchStatus: state => state.status,
    selectIsLoaded: state => state.status === 'ready',
  },
});

export const {launchStarted, launchFailed, launchCompleted} =
  launchSlice.actions;
export const {selectIsLoaded, selectLaunchStatus} = launchSlice.selectors;
