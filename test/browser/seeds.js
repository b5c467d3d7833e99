const {buildSampleGame} = require('../../dev/sampleData/buildGame');
const {
  storePhoneGame,
  storeWatchGame,
} = require('../../dev/sampleData/storeGame');
const {KICKOFF} = require('./Preview');

const NOW_MS = KICKOFF.getTime();
const DAY_MS = 24 * 60 * 60_000;
const LONG_TITLE =
  'Northwestern Consolidated at Saint Bartholomew Varsity Final';

/** A game in Q2 with its clock stopped at 07:41. */
function buildActiveGame(overrides = {}, foulCount = 0) {
  return buildSampleGame(NOW_MS, foulCount, {
    title: 'Central at North',
    sequenceNumber: 100,
    status: 'active',
    endedAt: null,
    quarter: 2,
    clockRemainingMs: 461_000,
    timeoutsUsed: {home: [1, 3], away: [0, 2]},
    ...overrides,
  });
}

function buildEndedGame(overrides = {}, foulCount = 2, daysAgo = 0) {
  return buildSampleGame(NOW_MS - daysAgo * DAY_MS, foulCount, {
    title: 'Central at North',
    sequenceNumber: 50 - daysAgo,
    ...overrides,
  });
}

/** Returns the `localStorage` entries of the given games. */
function createStorageEntries({watchGames = [], phoneGames = []}) {
  const entries = {};
  const createMap = prefix => ({
    set: (key, value) => (entries[prefix + key] = value),
  });
  const createDisk = role => ({
    records: createMap(`${role}:record:`),
    files: createMap(`${role}:file:`),
  });
  watchGames.forEach(sample => storeWatchGame(createDisk('watch'), sample));
  phoneGames.forEach(sample =>
    storePhoneGame(createDisk('phone'), sample, sample.receivedCount),
  );
  return entries;
}

module.exports = {
  LONG_TITLE,
  NOW_MS,
  buildActiveGame,
  buildEndedGame,
  createStorageEntries,
};
