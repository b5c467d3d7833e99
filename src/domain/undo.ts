import type {Game, PeriodChange, Team} from './game';
import {UNDO_DURATION_MS} from './teamTimeouts';

export type UndoOffer = {endsAt: number} & (
  | {target: 'teamTimeout'; action: Team}
  | {target: 'periodChange'; action: PeriodChange['kind']}
);

/** The latest undoable action. The offer stands until its `endsAt`. */
export function getUndoOffer(game: Game): UndoOffer | null {
  const charge = game.recentTeamTimeouts.at(-1);
  const change = game.lastPeriodChange;
  if (
    charge !== undefined &&
    (change === null || charge.revision > change.revision)
  ) {
    const endsAt = charge.atMs + UNDO_DURATION_MS;
    return {target: 'teamTimeout', action: charge.team, endsAt};
  }
  if (change !== null) {
    const endsAt = change.atMs + UNDO_DURATION_MS;
    return {target: 'periodChange', action: change.kind, endsAt};
  }
  return null;
}

/** Makes every action of `game` final. */
export function clearUndoHistory(game: Game): Game {
  return {...game, lastPeriodChange: null, recentTeamTimeouts: []};
}
