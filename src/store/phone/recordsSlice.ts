import type {ReceivedFoul, ReceivedGame} from 'domain/receivedGame';
import {createGameRecordsSlice} from 'store/shared/gameRecordsSlice';

export const {
  slice: recordsSlice,
  selectGames,
  selectGame,
  selectFouls,
} = createGameRecordsSlice<ReceivedGame, ReceivedFoul>(
  // ISO timestamps in UTC sort as text.
  (first, second) =>
    Number(first.createdAt < second.createdAt) -
    Number(first.createdAt > second.createdAt),
);

export const {
  gamesLoaded,
  foulsLoaded,
  gameUpdated,
  foulsUpdated,
  gameRemoved,
} = recordsSlice.actions;
