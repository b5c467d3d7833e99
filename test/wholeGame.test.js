import {createAppsInGame, advanceTime} from './support/apps';
import {readRecords} from './support/devices';

const DOWN_COUNTS = {quarter: 35, overtime: 5};

/** Each down takes 18 s of game clock. Every `foulInterval`th has a foul. */
async function playDowns(watch, downCount, foulInterval) {
  await watch.swipeLeft();
  for (let down = 1; down <= downCount; down++) {
    await watch.tap('40 second play clock', 'Start game clock');
    await advanceTime(12_000);
    await watch.tap('Reset');
    await advanceTime(6_000);
    await watch.tap('Stop game clock');
    if (down % foulInterval === 0) {
      await watch.swipeLeft();
      await watch.tap('record-button');
      await advanceTime(9_000);
      await watch.tap('record-button');
      await advanceTime(1_500);
      await watch.swipeLeft();
    }
  }
  await watch.swipeRight();
}

test('a game of 150 downs, 12 fouls and two overtimes reaches the phone whole', async () => {
  const {watch, phone} = await createAppsInGame({launchesPhone: true});

  await playDowns(watch, DOWN_COUNTS.quarter, 11);
  await watch.tap('quarter-button', 'Undo Quarter');
  expect(watch.getClock()).toBe('01:30');
  await watch.tap(
    'quarter-button',
    'timeout-away',
    'Undo TO A',
    'timeout-home',
  );
  await playDowns(watch, DOWN_COUNTS.quarter, 11);

  await watch.tap('quarter-button');
  await watch.openReview();
  await watch.tap('Sync to phone');
  expect(phone.hasControl(/6 fouls, In progress$/)).toBe(true);
  await watch.restart(21 * 60_000);
  await watch.tap('Start Q3');

  await playDowns(watch, DOWN_COUNTS.quarter, 17);
  await watch.tap('quarter-button');
  await playDowns(watch, DOWN_COUNTS.quarter, 17);
  for (let overtime = 1; overtime <= 2; overtime++) {
    await watch.tap('quarter-button', 'Overtime');
    await playDowns(watch, DOWN_COUNTS.overtime, 5);
  }
  await watch.tap('quarter-button', 'End game');

  expect(watch.getFoulLabels().slice(-3)).toEqual([
    'Q4 01:48 · 0:09',
    'OT 10:30 · 0:09',
    'OT2 10:30 · 0:09',
  ]);
  expect(watch.takePatterns()).not.toContain('triplePulse');
  expect(phone.device.disk.files).toEqual(watch.device.disk.files);
  expect(readRecords(phone.device, 'game/')).toMatchObject([
    {
      status: 'ended',
      foulCount: 12,
      overtimeCount: 2,
      timeoutsUsed: {home: [1, 0, 0, 0], away: [0, 0, 0, 0]},
    },
  ]);
}, 180_000);
