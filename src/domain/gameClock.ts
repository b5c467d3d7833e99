import {getPeriodLengthMs, type Game, type Period} from './game';
import {clamp} from './numbers';

/** The deadline of a started clock, also after expiry; null when stopped. */
export function getClockEndsAt(period: Period): number | null {
  return period.clockRunning && period.clockStartedAt !== null
    ? period.clockStartedAt + period.clockRemainingMs
    : null;
}

export function getRemainingMs(period: Period, nowMs: number): number {
  const endsAt = getClockEndsAt(period);
  return endsAt === null
    ? period.clockRemainingMs
    : clamp(endsAt - nowMs, 0, period.clockRemainingMs);
}

export function isClockRunning(period: Period, nowMs: number): boolean {
  return period.clockRunning && getRemainingMs(period, nowMs) > 0;
}

export function setStoppedClock(game: Game, clockRemainingMs: number): Game {
  return {...game, clockRemainingMs, clockRunning: false, clockStartedAt: null};
}

function setRunningClock(
  game: Game,
  clockRemainingMs: number,
  nowMs: number,
): Game {
  return {...game, clockRemainingMs, clockRunning: true, clockStartedAt: nowMs};
}

export function stopClock(game: Game, nowMs: number): Game {
  return setStoppedClock(game, getRemainingMs(game, nowMs));
}

/** Starts or stops the clock. Returns null at 00:00 and outside a period. */
export function toggleClock(game: Game, nowMs: number): Game | null {
  if (game.status !== 'active' || getRemainingMs(game, nowMs) === 0) {
    return null;
  }
  return game.clockRunning
    ? stopClock(game, nowMs)
    : setRunningClock(game, game.clockRemainingMs, nowMs);
}

/** Returns null when the clock is already at the limit that `deltaMs` exceeds. */
export function adjustClock(
  game: Game,
  deltaMs: number,
  nowMs: number,
): Game | null {
  const currentMs = getRemainingMs(game, nowMs);
  const adjustedMs = clamp(currentMs + deltaMs, 0, getPeriodLengthMs(game));
  if (game.status !== 'active' || adjustedMs === currentMs) {
    return null;
  }
  return isClockRunning(game, nowMs)
    ? setRunningClock(game, adjustedMs, nowMs)
    : setStoppedClock(game, adjustedMs);
}
