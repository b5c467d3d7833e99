import type {Game} from './game';
import {clamp, MINUTE_MS} from './numbers';

const MAX_HALFTIME_MS = 60 * MINUTE_MS;

export function getHalftimeRemainingMs(game: Game, nowMs: number): number {
  return Math.max(0, (game.halftimeEndsAt ?? nowMs) - nowMs);
}

/** Returns null outside halftime and at the limit that `deltaMs` exceeds. */
export function adjustHalftime(
  game: Game,
  deltaMs: number,
  nowMs: number,
): Game | null {
  const currentMs = getHalftimeRemainingMs(game, nowMs);
  const adjustedMs = clamp(currentMs + deltaMs, 0, MAX_HALFTIME_MS);
  if (game.status !== 'halftime' || adjustedMs === currentMs) {
    return null;
  }
  return {...game, halftimeEndsAt: nowMs + adjustedMs};
}
