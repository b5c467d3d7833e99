import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SyncProgress} from 'services/syncTransport/gameSender';
import type {SyncFailure} from 'services/syncTransport/SyncError';

interface SyncSliceState {
  transfer: (SyncProgress & {gameId: string}) | null;
  failuresByGameId: Record<string, SyncFailure>;
  /** The game on the review screen, which is never evicted. */
  reviewedGameId: string | null;
}

const initialState: SyncSliceState = {
  transfer: null,
  failuresByGameId: {},
  reviewedGameId: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    transferChanged(
      state,
      {payload}: PayloadAction<SyncSliceState['transfer']>,
    ) {
      state.transfer = payload;
    },
    transferFailed(
      state,
      {payload}: PayloadAction<{gameId: string; failure: SyncFailure}>,
    ) {
      state.failuresByGameId[payload.gameId] = payload.failure;
    },
    reviewedGameChanged(state, {payload}: PayloadAction<string | null>) {
      state.reviewedGameId = payload;
    },
  },
  selectors: {
    selectProgress: ({transfer}, gameId: string) =>
      transfer?.gameId === gameId ? transfer : null,
    selectSyncFailure: (state, gameId: string) =>
      state.failuresByGameId[gameId],
    selectReviewedGameId: state => state.reviewedGameId,
  },
});

export const {transferChanged, transferFailed, reviewedGameChanged} =
  syncSlice.actions;
export const {selectProgress, selectSyncFailure, selectReviewedGameId} =
  syncSlice.selectors;
