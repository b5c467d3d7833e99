import * as v from 'valibot';
import {
  getPeriodLengthMs,
  MAX_OVERTIME_COUNT,
  OVERTIME_QUARTER,
  PeriodSchema,
  type Game,
  type Period,
  type PeriodChange,
} from './game';
import {setStoppedClock, stopClock} from './gameClock';
import {getHalftimeRemainingMs} from './halftime';
import {SECOND_MS} from './numbers';
import {addOvertimeTeamTimeouts} from './teamTimeouts';
import {toIsoTimestamp} from './timestamps';

/** True when the period is followed by "End game or Overtime?". */
export function isFinalPeriod(period: Period): boolean {
  return period.status === 'active' && period.quarter >= 4;
}

function recordPeriodChange(
  previousGame: Game,
  changedGame: Game,
  kind: PeriodChange['kind'],
  atMs: number,
): Game {
  const previousPeriod = v.parse(PeriodSchema, previousGame);
  const {revision} = previousGame;
  return {
    ...changedGame,
    lastPeriodChange: {kind, atMs, revision, previousPeriod},
  };
}

function startPeriod(game: Game, quarter: Game['quarter']): Game {
  return {
    ...setStoppedClock(game, getPeriodLengthMs(game)),
    status: 'active',
    quarter,
    halftimeEndsAt: null,
  };
}

function startHalftime(game: Game, nowMs: number): Game {
  return {
    ...stopClock(game, nowMs),
    status: 'halftime',
    halftimeEndsAt: nowMs + game.halftimeLengthSec * SECOND_MS,
  };
}

/** Ends Q1, Q2 or Q3. Returns null in any other period. */
export function endQuarter(game: Game, nowMs: number): Game | null {
  if (game.status !== 'active' || isFinalPeriod(game)) {
    return null;
  }
  const changedGame =
    game.quarter === 2
      ? startHalftime(game, nowMs)
      : startPeriod(game, game.quarter === 1 ? 2 : 4);
  return recordPeriodChange(game, changedGame, 'quarter', nowMs);
}

export function endHalftime(game: Game, nowMs: number): Game | null {
  if (game.status !== 'halftime') {
    return null;
  }
  const kind = getHalftimeRemainingMs(game, nowMs) > 0 ? 'skip' : 'startQ3';
  return recordPeriodChange(game, startPeriod(game, 3), kind, nowMs);
}

export function startOvertime(game: Game, nowMs: number): Game | null {
  if (!isFinalPeriod(game) || game.overtimeCount === MAX_OVERTIME_COUNT) {
    return null;
  }
  const changedGame = addOvertimeTeamTimeouts({
    ...startPeriod(game, OVERTIME_QUARTER),
    overtimeCount: game.overtimeCount + 1,
  });
  return recordPeriodChange(game, changedGame, 'overtime', nowMs);
}

export function endGame(game: Game, nowMs: number): Game | null {
  if (game.status === 'ended') {
    return null;
  }
  const changedGame: Game = {
    ...stopClock(game, nowMs),
    status: 'ended',
    endedAt: toIsoTimestamp(nowMs),
    halftimeEndsAt: null,
    syncState: 'pending',
  };
  return recordPeriodChange(game, changedGame, 'endGame', nowMs);
}

/** Restores the previous period with its original deadlines. */
export function revertPeriodChange(game: Game): Game | null {
  if (game.lastPeriodChange === null) {
    return null;
  }
  const {previousPeriod} = game.lastPeriodChange;
  return {...game, ...previousPeriod, lastPeriodChange: null};
}
