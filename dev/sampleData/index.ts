import type {FakeDisk} from '../fakes/disk';
import {buildSampleGame} from './buildGame';
import {storePhoneGame, storeWatchGame} from './storeGame';

function getKickoffMs(daysAgo: number): number {
  const kickoff = new Date();
  kickoff.setDate(kickoff.getDate() - daysAgo);
  return kickoff.setHours(19, 0, 0, 0);
}

/** Stores a month of games. The latest has been synced only in part. */
export function storeSampleGames(
  watchDisk: FakeDisk,
  phoneDisk: FakeDisk,
): void {
  const overtimeGame = buildSampleGame(getKickoffMs(7), 3, {
    title: 'Central at North',
    sequenceNumber: 4,
    syncState: 'synced',
    quarter: 5,
    overtimeCount: 1,
    timeoutsUsed: {home: [2, 3, 1], away: [1, 2, 0]},
  });
  overtimeGame.fouls = overtimeGame.fouls.map((foul, index) =>
    index === 0 ? {...foul, note: 'Holding, offense 64. Accepted.'} : foul,
  );
  const partlySyncedGame = buildSampleGame(getKickoffMs(1), 5, {
    title: 'Eastside at Lincoln',
    sequenceNumber: 5,
  });

  storeWatchGame(watchDisk, partlySyncedGame);
  storeWatchGame(watchDisk, overtimeGame);
  storePhoneGame(phoneDisk, partlySyncedGame, 3);
  storePhoneGame(phoneDisk, overtimeGame);
  storePhoneGame(
    phoneDisk,
    buildSampleGame(getKickoffMs(14), 7, {title: 'JV: Ridge at Valley'}),
  );
  storePhoneGame(
    phoneDisk,
    buildSampleGame(getKickoffMs(21), 0, {title: 'Preseason scrimmage'}),
  );
  storePhoneGame(
    phoneDisk,
    buildSampleGame(getKickoffMs(28), 1, {title: 'Westview at Central'}),
  );
}
