import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type Notice =
  | 'unreadableRecord'
  | 'vibratorMissing'
  | 'sessionFailed'
  | 'recordingDiscarded'
  | 'deleteFailed'
  | 'shareFailed'
  | 'updateRequired';

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: {queue: [] as Notice[], isSaveFailing: false},
  reducers: {
    noticeRaised(state, {payload: notice}: PayloadAction<Notice>) {
      if (!state.queue.includes(notice)) {
        state.queue.push(notice);
      }
    },
    noticeDismissed(state) {
      state.queue.shift();
    },
    saveFailureChanged(state, {payload}: PayloadAction<boolean>) {
      state.isSaveFailing = payload;
    },
  },
  selectors: {
    selectNotice: state => state.queue.at(0),
    selectIsSaveFailing: state => state.isSaveFailing,
  },
});

export const {noticeRaised, noticeDismissed, saveFailureChanged} =
  noticesSlice.actions;
export const {selectNotice, selectIsSaveFailing} = noticesSlice.selectors;
