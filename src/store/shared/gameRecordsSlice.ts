import {
  createEntityAdapter,
  createSlice,
  type Comparer,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';

export interface GameRecordsState<Game, Foul> {
  games: EntityState<Game, string>;
  /** Holds a game's list only after it has been loaded. */
  foulsByGameId: Record<string, Foul[]>;
}

export interface GameUpdate<Game, Foul> {
  game: Game;
  fouls?: Foul[];
  /** The time of the touch that caused the update. */
  atMs?: number;
}

/** The games and foul lists of one device, in the order of `sortComparer`. */
export function createGameRecordsSlice<Game extends {id: string}, Foul>(
  sortComparer: Comparer<Game>,
) {
  type State = GameRecordsState<Game, Foul>;
  const adapter = createEntityAdapter<Game>({sortComparer});
  const initialState: State = {
    games: adapter.getInitialState(),
    foulsByGameId: {},
  };

  // Immer's `Draft` type cannot be resolved for a type parameter, hence `as State`.
  const slice = createSlice({
    name: 'records',
    initialState,
    reducers: {
      gamesLoaded(draft, {payload}: PayloadAction<Game[]>) {
        adapter.addMany((draft as State).games, payload);
      },
      foulsLoaded(
        draft,
        {payload}: PayloadAction<{gameId: string; fouls: Foul[]}>,
      ) {
        const {games, foulsByGameId} = draft as State;
        if (payload.gameId in games.entities) {
          foulsByGameId[payload.gameId] ??= payload.fouls;
        }
      },
      gameUpdated(draft, {payload}: PayloadAction<GameUpdate<Game, Foul>>) {
        const {games, foulsByGameId} = draft as State;
        adapter.setOne(games, payload.game);
        if (payload.fouls !== undefined) {
          foulsByGameId[payload.game.id] = payload.fouls;
        }
      },
      foulsUpdated(
        draft,
        {payload}: PayloadAction<{gameId: string; fouls: Foul[]}>,
      ) {
        (draft as State).foulsByGameId[payload.gameId] = payload.fouls;
      },
      gameRemoved(draft, {payload: gameId}: PayloadAction<string>) {
        const {games, foulsByGameId} = draft as State;
        adapter.removeOne(games, gameId);
        delete foulsByGameId[gameId];
      },
    },
  });

  const {selectAll, selectById} = adapter.getSelectors(
    (state: {records: State}) => state.records.games,
  );

  return {
    slice,
    selectGames: selectAll,
    selectGame: (state: {records: State}, gameId: string): Game | undefined =>
      selectById(state, gameId),
    selectFouls: (state: {records: State}, gameId: string) =>
      state.records.foulsByGameId[gameId],
  };
}
