import {
  OVERTIME_QUARTER,
  type Game,
  type GameContent,
  type Period,
  type Team,
} from './game';
import {stopClock} from './gameClock';

export const UNDO_DURATION_MS = 10_000;

const HALF_COUNT = 2;
const TEAM_TIMEOUTS_PER_OVERTIME = 1;

/** The index into `timeoutsUsed`: 0 and 1 for the halves, then each overtime. */
function getHalfIndex(period: Period): number {
  if (period.quarter === OVERTIME_QUARTER) {
    return HALF_COUNT - 1 + period.overtimeCount;
  }
  return period.quarter <= 2 ? 0 : 1;
}

export function getTeamTimeoutLimit(
  game: GameContent,
  halfIndex: number,
): number {
  return halfIndex < HALF_COUNT
    ? game.timeoutsPerHalf
    : TEAM_TIMEOUTS_PER_OVERTIME;
}

export function getTeamTimeoutsUsed(
  game: GameContent,
  team: Team,
  halfIndex: number,
): number {
  return game.timeoutsUsed[team][halfIndex] ?? 0;
}

export function getTeamTimeoutsLeft(game: GameContent, team: Team): number {
  const halfIndex = getHalfIndex(game);
  return (
    getTeamTimeoutLimit(game, halfIndex) -
    getTeamTimeoutsUsed(game, team, halfIndex)
  );
}

function addTeamTimeoutsUsed(
  game: Game,
  team: Team,
  halfIndex: number,
  delta: number,
): Game {
  const counts = [...game.timeoutsUsed[team]];
  counts[halfIndex] = getTeamTimeoutsUsed(game, team, halfIndex) + delta;
  return {...game, timeoutsUsed: {...game.timeoutsUsed, [team]: counts}};
}

/** Gives the current overtime its counts. A re-entered overtime keeps its own. */
export function addOvertimeTeamTimeouts(game: Game): Game {
  const halfIndex = getHalfIndex(game);
  const gameWithHomeCount = addTeamTimeoutsUsed(game, 'home', halfIndex, 0);
  return addTeamTimeoutsUsed(gameWithHomeCount, 'away', halfIndex, 0);
}

/** Stops the clock. Returns null when `team` has no timeout left. */
export function chargeTeamTimeout(
  game: Game,
  team: Team,
  nowMs: number,
): Game | null {
  if (game.status !== 'active' || getTeamTimeoutsLeft(game, team) === 0) {
    return null;
  }
  const halfIndex = getHalfIndex(game);
  const undoableCharges = game.recentTeamTimeouts.filter(
    charge => nowMs < charge.atMs + UNDO_DURATION_MS,
  );
  return {
    ...addTeamTimeoutsUsed(stopClock(game, nowMs), team, halfIndex, 1),
    recentTeamTimeouts: [
      ...undoableCharges,
      {team, halfIndex, atMs: nowMs, revision: game.revision},
    ],
  };
}

/** Returns the latest charged timeout to its team and changes no clock. */
export function refundTeamTimeout(game: Game): Game | null {
  const charge = game.recentTeamTimeouts.at(-1);
  if (charge === undefined) {
    return null;
  }
  return {
    ...addTeamTimeoutsUsed(game, charge.team, charge.halfIndex, -1),
    recentTeamTimeouts: game.recentTeamTimeouts.slice(0, -1),
  };
}
