import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {reachabilityChanged} from 'store/shared/linkSlice';
import {settingsChanged} from 'store/shared/settingsSlice';

interface SettingsDeliveryState {
  deliveredRevision: number | null;
  /** Also queued on each reconnection, in case the watch app was reinstalled. */
  push: 'queued' | 'done' | 'failed';
}

const initialState: SettingsDeliveryState = {
  deliveredRevision: null,
  push: 'queued',
};

export const settingsDeliverySlice = createSlice({
  name: 'settingsDelivery',
  initialState,
  reducers: {
    deliveredRevisionLoaded(
      state,
      {payload}: PayloadAction<number | undefined>,
    ) {
      state.deliveredRevision = payload ?? null;
    },
    settingsDelivered: (_state, {payload}: PayloadAction<number>) => ({
      deliveredRevision: payload,
      push: 'done' as const,
    }),
    settingsPushFailed(state) {
      state.push = 'failed';
    },
    settingsPushRequested(state) {
      state.push = 'queued';
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(settingsChanged, reachabilityChanged), state => {
      state.push = 'queued';
    }),
  selectors: {
    selectSettingsDelivery: state => state,
  },
});

export const {
  deliveredRevisionLoaded,
  settingsDelivered,
  settingsPushFailed,
  settingsPushRequested,
} = settingsDeliverySlice.actions;
export const {selectSettingsDelivery} = settingsDeliverySlice.selectors;
