import {createSelector} from '@reduxjs/toolkit';
import type {Foul} from 'domain/foul';
import {isInProgress, type Game} from 'domain/game';
import {createGameRecordsSlice} from 'store/shared/gameRecordsSlice';

export const {
  slice: recordsSlice,
  selectGames,
  selectGame,
  selectFouls,
} = createGameRecordsSlice<Game, Foul>(
  (first, second) => second.sequenceNumber - first.sequenceNumber,
);

export const {gamesLoaded, foulsLoaded, gameUpdated, gameRemoved} =
  recordsSlice.actions;

export const selectActiveGame = createSelector(selectGames, games =>
  games.find(isInProgress),
);

export const selectHasActiveGame = createSelector(
  selectActiveGame,
  game => game !== undefined,
);
