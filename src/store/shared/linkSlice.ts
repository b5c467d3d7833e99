import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const linkSlice = createSlice({
  name: 'link',
  initialState: {isPeerReachable: false},
  reducers: {
    reachabilityChanged(state, {payload}: PayloadAction<boolean>) {
      state.isPeerReachable = payload;
    },
  },
  selectors: {
    selectIsPeerReachable: state => state.isPeerReachable,
  },
});

export const {reachabilityChanged} = linkSlice.actions;
export const {selectIsPeerReachable} = linkSlice.selectors;
