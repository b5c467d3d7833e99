import {buildAlertSchedule} from './alertSchedule';
import {createGame} from './game';
import {toggleClock} from './gameClock';
import {createPlayClock, IDLE_PLAY_CLOCK} from './playClock';
import {DEFAULT_SETTINGS} from './settings';

const GAME = createGame(
  {...DEFAULT_SETTINGS, id: 'id', title: 'Game', sequenceNumber: 1},
  0,
);

const getIds = (...args) => buildAlertSchedule(...args).map(alert => alert.id);

test('stopped clocks have no alerts', () => {
  expect(getIds(GAME, IDLE_PLAY_CLOCK, DEFAULT_SETTINGS, 0)).toEqual([]);
});

test('alerts are sorted by deadline and identified by kind and deadline', () => {
  expect(
    getIds(toggleClock(GAME, 0), createPlayClock(40, 0), DEFAULT_SETTINGS, 0),
  ).toEqual([
    'playWarning@30000',
    'playWarning@35000',
    'playExpiry@40000',
    'gameExpiry@720000',
  ]);
});

test('an alert second that is not below the started length is skipped', () => {
  const settings = {...DEFAULT_SETTINGS, playAlertsSec: [25, 20]};

  expect(getIds(GAME, createPlayClock(25, 0), settings, 0)).toEqual([
    'playWarning@5000',
    'playExpiry@25000',
  ]);
});

test('alerts before fromMs are left out', () => {
  expect(
    getIds(GAME, createPlayClock(40, 0), DEFAULT_SETTINGS, 35_001),
  ).toEqual(['playExpiry@40000']);
});
