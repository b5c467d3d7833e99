import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  createPlayClock,
  IDLE_PLAY_CLOCK,
  type PlayClockLengthSec,
} from 'domain/playClock';

export const playClockSlice = createSlice({
  name: 'playClock',
  initialState: IDLE_PLAY_CLOCK,
  reducers: {
    playClockStarted: (
      _state,
      {payload}: PayloadAction<{lengthSec: PlayClockLengthSec; atMs: number}>,
    ) => createPlayClock(payload.lengthSec, payload.atMs),
    playClockReset: () => IDLE_PLAY_CLOCK,
  },
  selectors: {
    selectPlayClock: state => state,
  },
});

export const {playClockStarted, playClockReset} = playClockSlice.actions;
export const {selectPlayClock} = playClockSlice.selectors;
