import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS, type Settings} from 'domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsLoaded: (state, {payload}: PayloadAction<Settings | undefined>) =>
      payload ?? state,
    /** Increments the revision unless the change sets it. */
    settingsChanged: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      revision: state.revision + 1,
      ...payload,
    }),
  },
  selectors: {
    selectSettings: state => state,
  },
});

export const {settingsLoaded, settingsChanged} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
