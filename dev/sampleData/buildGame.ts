import {v4 as createUuid} from 'uuid';
import {createFoul, type Foul} from 'domain/foul';
import {createGame, type Game} from 'domain/game';
import {MINUTE_MS, SECOND_MS} from 'domain/numbers';
import {DEFAULT_SETTINGS} from 'domain/settings';
import {toIsoTimestamp} from 'domain/timestamps';

const GAME_DURATION_MS = 144 * MINUTE_MS;

/** Game clock and recording length of successive sample fouls, in seconds. */
const FOUL_TIMES_SEC = [
  [461, 18],
  [135, 9],
  [662, 12],
  [48, 6],
  [317, 8],
] as const;

export interface SampleGame {
  game: Game;
  fouls: Foul[];
}

/** Returns an ended game with `foulCount` fouls spread over its quarters. */
export function buildSampleGame(
  createdAtMs: number,
  foulCount: number,
  overrides: Partial<Game> = {},
): SampleGame {
  const id = createUuid();
  const fouls = Array.from({length: foulCount}, (_, index) => {
    const [clockSec, durationSec] = FOUL_TIMES_SEC[
      index % FOUL_TIMES_SEC.length
    ] ?? [0, 1];
    return createFoul({
      id: createUuid(),
      gameId: id,
      quarter: (2 +
        Math.floor((3 * index) / Math.max(3, foulCount))) as Foul['quarter'],
      overtimeCount: 0,
      gameClockMs: clockSec * SECOND_MS,
      recordedAt: toIsoTimestamp(createdAtMs + (index + 1) * MINUTE_MS),
      durationMs: durationSec * SECOND_MS,
    });
  });
  const game: Game = {
    ...createGame(
      {...DEFAULT_SETTINGS, id, title: 'Sample game', sequenceNumber: 1},
      createdAtMs,
    ),
    status: 'ended',
    quarter: 4,
    clockRemainingMs: 0,
    endedAt: toIsoTimestamp(createdAtMs + GAME_DURATION_MS),
    timeoutsUsed: {home: [2, 3], away: [1, 2]},
    foulCount,
    ...overrides,
  };
  return {game, fouls};
}
