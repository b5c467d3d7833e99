import {createGame} from './game';
import {endHalftime, endQuarter, startOvertime} from './periods';
import {DEFAULT_SETTINGS} from './settings';

const GAME = createGame(
  {...DEFAULT_SETTINGS, id: 'id', title: 'Game', sequenceNumber: 1},
  0,
);

test.each([
  ['endQuarter in Q4', endQuarter, {quarter: 4}],
  ['endQuarter in halftime', endQuarter, {quarter: 2, status: 'halftime'}],
  ['endHalftime in Q2', endHalftime, {quarter: 2}],
  ['startOvertime in Q3', startOvertime, {quarter: 3}],
  [
    'startOvertime at the stored limit of 99',
    startOvertime,
    {quarter: 5, overtimeCount: 99},
  ],
])('%s is refused', (_name, rule, fields) => {
  expect(rule({...GAME, ...fields}, 0)).toBeNull();
});

test('startOvertime adds a timeout count for each team', () => {
  expect(startOvertime({...GAME, quarter: 4}, 0).timeoutsUsed).toEqual({
    home: [0, 0, 0],
    away: [0, 0, 0],
  });
});
