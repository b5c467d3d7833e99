import * as v from 'valibot';
import {FoulSchema} from './foul';
import {IdSchema} from './identifiers';
import {
  CountSchema,
  createIntegerSchema,
  MINUTE_MS,
  SECOND_MS,
} from './numbers';
import {GAME_OPTION_RANGES, type GameOptions} from './settings';
import {EpochMsSchema, IsoTimestampSchema, toIsoTimestamp} from './timestamps';

export const MAX_TITLE_CHARACTERS = 60;
export const OVERTIME_QUARTER = 5;
export const MAX_OVERTIME_COUNT = 99;
export const TEAMS = ['home', 'away'] as const;

export type Team = (typeof TEAMS)[number];

const TeamTimeoutCountSchema = createIntegerSchema(GAME_OPTION_RANGES.timeouts);

function createLengthSecSchema(optionName: 'quarterMin' | 'halftimeMin') {
  const {min, max} = GAME_OPTION_RANGES[optionName];
  return createIntegerSchema({min: min * 60, max: max * 60});
}

/** Everything that a period change replaces and its undo restores. */
export const PeriodSchema = v.object({
  status: v.picklist(['active', 'halftime', 'ended']),
  quarter: v.picklist([1, 2, 3, 4, OVERTIME_QUARTER]),
  overtimeCount: createIntegerSchema({min: 0, max: MAX_OVERTIME_COUNT}),
  clockRemainingMs: CountSchema,
  /** Stays true past expiry. Use `isClockRunning` for the current state. */
  clockRunning: v.boolean(),
  clockStartedAt: v.nullable(EpochMsSchema),
  halftimeEndsAt: v.nullable(EpochMsSchema),
  endedAt: v.nullable(IsoTimestampSchema),
});

/** The fields that the watch sends to the phone. */
export const GameContentSchema = v.object({
  ...PeriodSchema.entries,
  id: IdSchema,
  title: v.pipe(v.string(), v.nonEmpty()),
  createdAt: IsoTimestampSchema,
  quarterLengthSec: createLengthSecSchema('quarterMin'),
  halftimeLengthSec: createLengthSecSchema('halftimeMin'),
  timeoutsPerHalf: TeamTimeoutCountSchema,
  /** Index 0 and 1 are the halves. Each overtime has a further index. */
  timeoutsUsed: v.object({
    home: v.array(TeamTimeoutCountSchema),
    away: v.array(TeamTimeoutCountSchema),
  }),
  foulCount: CountSchema,
  /** Increases with each change, so that a delayed message replaces nothing. */
  revision: CountSchema,
  updatedAtMs: EpochMsSchema,
});

const UndoableActionSchema = v.object({
  atMs: EpochMsSchema,
  /** The game's revision before the action, which orders the actions. */
  revision: CountSchema,
});

const PeriodChangeSchema = v.object({
  kind: v.picklist(['quarter', 'overtime', 'skip', 'startQ3', 'endGame']),
  ...UndoableActionSchema.entries,
  previousPeriod: PeriodSchema,
});

const TeamTimeoutChargeSchema = v.object({
  team: v.picklist(TEAMS),
  halfIndex: CountSchema,
  ...UndoableActionSchema.entries,
});

export const GameSchema = v.object({
  ...GameContentSchema.entries,
  /** `pending` is also the stored request to sync. */
  syncState: v.picklist(['local', 'pending', 'synced', 'failed']),
  /** Creation order, which `createdAt` loses when the date changes. */
  sequenceNumber: CountSchema,
  lastPeriodChange: v.nullable(PeriodChangeSchema),
  recentTeamTimeouts: v.array(TeamTimeoutChargeSchema),
  /** The foul being recorded, or one whose recording was interrupted. */
  draftFoul: v.nullable(FoulSchema),
});

export type Period = v.InferOutput<typeof PeriodSchema>;
export type PeriodChange = v.InferOutput<typeof PeriodChangeSchema>;
export type GameContent = v.InferOutput<typeof GameContentSchema>;
export type Game = v.InferOutput<typeof GameSchema>;
export type SyncState = Game['syncState'];

export interface NewGame extends GameOptions {
  id: string;
  title: string;
  sequenceNumber: number;
}

export function createGame(newGame: NewGame, nowMs: number): Game {
  return {
    id: newGame.id,
    title: newGame.title,
    sequenceNumber: newGame.sequenceNumber,
    createdAt: toIsoTimestamp(nowMs),
    endedAt: null,
    status: 'active',
    quarter: 1,
    overtimeCount: 0,
    quarterLengthSec: newGame.quarterMin * 60,
    clockRemainingMs: newGame.quarterMin * MINUTE_MS,
    clockRunning: false,
    clockStartedAt: null,
    timeoutsPerHalf: newGame.timeouts,
    timeoutsUsed: {home: [0, 0], away: [0, 0]},
    halftimeLengthSec: newGame.halftimeMin * 60,
    halftimeEndsAt: null,
    syncState: 'local',
    foulCount: 0,
    revision: 0,
    updatedAtMs: nowMs,
    lastPeriodChange: null,
    recentTeamTimeouts: [],
    draftFoul: null,
  };
}

export function getPeriodLengthMs(game: GameContent): number {
  return game.quarterLengthSec * SECOND_MS;
}

export function isInProgress(game: Period): boolean {
  return game.status !== 'ended';
}

/** Records that `game` differs from what the phone last received. */
export function markChanged(game: Game, nowMs: number): Game {
  return {
    ...game,
    revision: game.revision + 1,
    updatedAtMs: Math.max(game.updatedAtMs, nowMs),
    syncState: game.syncState === 'synced' ? 'local' : game.syncState,
  };
}
