import type {Game} from './game';
import {getClockEndsAt} from './gameClock';
import type {HapticPattern} from './hapticPatterns';
import {SECOND_MS} from './numbers';
import type {PlayClock} from './playClock';
import type {Settings} from './settings';

export interface Alert {
  /** The alert's kind and deadline. */
  id: string;
  atMs: number;
  pattern: HapticPattern;
}

function createAlerts(
  kind: string,
  atMs: number | null,
  pattern: HapticPattern,
): Alert[] {
  return atMs === null ? [] : [{id: `${kind}@${atMs}`, atMs, pattern}];
}

function createPlayClockWarnings(
  {endsAt, lengthSec}: PlayClock,
  playAlertsSec: number[],
): Alert[] {
  if (endsAt === null) {
    return [];
  }
  return playAlertsSec
    .filter(alertSec => alertSec < lengthSec)
    .flatMap(alertSec =>
      createAlerts('playWarning', endsAt - alertSec * SECOND_MS, 'gentleTap'),
    );
}

/**
 * Returns the alerts due at or after `fromMs`, by deadline. At an equal deadline
 * an expiry precedes a warning.
 */
export function buildAlertSchedule(
  game: Game | undefined,
  playClock: PlayClock,
  settings: Settings,
  fromMs: number,
): Alert[] {
  if (game === undefined) {
    return [];
  }
  return [
    ...createAlerts('playExpiry', playClock.endsAt, 'triplePulse'),
    ...createAlerts('gameExpiry', getClockEndsAt(game), 'longLong'),
    ...createAlerts('halftimeExpiry', game.halftimeEndsAt, 'longLong'),
    ...createPlayClockWarnings(playClock, settings.playAlertsSec),
  ]
    .filter(alert => alert.atMs >= fromMs)
    .sort((first, second) => first.atMs - second.atMs);
}
