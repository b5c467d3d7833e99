import {createAppsInGame, advanceTime} from '../support/apps';

async function createWatchInQuarter(quarter) {
  const {watch} = await createAppsInGame();
  await watch.advanceToQuarter(quarter);
  watch.takePatterns();
  return watch;
}

async function createWatchInHalftime() {
  const watch = await createWatchInQuarter(2);
  await watch.tap('quarter-button');
  watch.takePatterns();
  return watch;
}

test('Quarter starts the next period stopped at its full length', async () => {
  const {watch} = await createAppsInGame();
  await watch.tapClock();
  await advanceTime(30_000);

  await watch.tap('quarter-button');
  await advanceTime(5_000);

  expect([watch.getPeriod(), watch.getClock()]).toEqual(['Q2', '12:00']);
  expect(watch.takePatterns()).toEqual(['singleClick', 'longShort']);
});

test('timeouts used in Q1 carry into Q2', async () => {
  const {watch} = await createAppsInGame();

  await watch.tap('timeout-home', 'quarter-button');

  expect(watch.getTimeoutsLeft()).toEqual([2, 3]);
});

test('Quarter in Q4 asks about the end, and Cancel changes nothing', async () => {
  const watch = await createWatchInQuarter(4);

  await watch.tap('quarter-button');
  expect(watch.hasText('End game or Overtime?')).toBe(true);
  await watch.tap('Cancel');

  expect(watch.getPeriod()).toBe('Q4');
  expect(watch.takePatterns()).toEqual(['longShort']);
});

test('a back swipe on a dialog cancels it', async () => {
  const watch = await createWatchInQuarter(4);
  await watch.tap('quarter-button');

  await watch.swipeRight('Overtime');

  expect(watch.hasText('End game or Overtime?')).toBe(false);
  expect(watch.getPeriod()).toBe('Q4');
});

test('a back swipe on the text of a dialog leaves the screen behind it open', async () => {
  const watch = await createWatchInQuarter(4);
  await watch.tap('quarter-button');

  await watch.swipeFrom(watch.view.getByText('End game or Overtime?'), 100);

  expect(watch.hasText('End game or Overtime?')).toBe(false);
  expect(watch.getPeriod()).toBe('Q4');
});

test('each overtime has its own label and one timeout per team', async () => {
  const watch = await createWatchInQuarter(4);

  await watch.tap('quarter-button', 'Overtime', 'timeout-home');
  expect([watch.getPeriod(), watch.getTimeoutsLeft()]).toEqual(['OT', [0, 1]]);
  await watch.tap('quarter-button', 'Overtime');

  expect([watch.getPeriod(), watch.getTimeoutsLeft()]).toEqual(['OT2', [1, 1]]);
});

test('ending the game opens its review with a sync queued', async () => {
  const watch = await createWatchInQuarter(4);

  await watch.tap('quarter-button', 'End game');

  expect(
    watch.getTexts(/^(No fouls recorded|Pending|Phone not nearby)$/),
  ).toEqual(['No fouls recorded', 'Pending', 'Phone not nearby']);
});

describe('halftime', () => {
  test('the countdown moves by a minute per tap', async () => {
    const watch = await createWatchInHalftime();
    await advanceTime(28_000);

    await watch.tap('Subtract 1 minute', 'Subtract 1 minute', 'Add 1 minute');

    expect(watch.getText('halftime-clock')).toBe('18:32');
  });

  test('the countdown is limited to 60 minutes', async () => {
    const watch = await createWatchInHalftime();

    await watch.tap(...Array(41).fill('Add 1 minute'));

    expect(watch.getText('halftime-clock')).toBe('60:00');
  });

  test('subtracting the last minute expires it now', async () => {
    const watch = await createWatchInHalftime();

    await watch.tap(...Array(20).fill('Subtract 1 minute'));

    expect(watch.takePatterns()).toEqual(['longLong']);
  });

  test('Start Q3 ignores a tap for 1 s after it replaces the buttons', async () => {
    const watch = await createWatchInHalftime();
    await advanceTime(20 * 60_000 + 999);

    await watch.tap('Start Q3');

    expect(watch.getText('halftime-clock')).toBe('00:00');
  });

  test('the active game on Home opens the countdown', async () => {
    const watch = await createWatchInHalftime();
    await watch.swipeRight();

    await watch.tap('Open current game');

    expect(watch.getText('halftime-clock')).toBe('20:00');
  });
});

describe('undo', () => {
  test('timeouts are returned latest first, and the clock stays stopped', async () => {
    const {watch} = await createAppsInGame();
    await watch.tapClock();
    await watch.tap('timeout-home', 'timeout-away');

    await watch.tap('Undo TO A');
    expect(watch.getTimeoutsLeft()).toEqual([2, 3]);
    await watch.tap('Undo TO H');

    expect(watch.getTimeoutsLeft()).toEqual([3, 3]);
    expect(watch.hasText('Stopped')).toBe(true);
  });

  test('it is offered for 10 s', async () => {
    const {watch} = await createAppsInGame();
    await watch.tap('timeout-home');

    await advanceTime(9_999);
    expect(watch.hasControl('Undo TO H')).toBe(true);
    await advanceTime(1);
    expect(watch.hasControl('Undo TO H')).toBe(false);
  });

  test('a clock that was running has run on after Quarter is undone', async () => {
    const {watch} = await createAppsInGame();
    await watch.tapClock();
    await advanceTime(20_000);
    await watch.tap('quarter-button');
    await advanceTime(5_000);

    await watch.tap('Undo Quarter');

    expect([watch.getPeriod(), watch.getClock()]).toEqual(['Q1', '11:35']);
  });

  test('a timeout from before an undone Quarter can be undone next', async () => {
    const {watch} = await createAppsInGame();

    await watch.tap(
      'timeout-home',
      'quarter-button',
      'Undo Quarter',
      'Undo TO H',
    );

    expect([watch.getPeriod(), watch.getTimeoutsLeft()]).toEqual([
      'Q1',
      [3, 3],
    ]);
  });

  test('Home restores the previous period later and keeps the timeout counts', async () => {
    const {watch} = await createAppsInGame();
    await watch.runClock(60_000);
    await watch.tap('quarter-button', 'timeout-away');
    await watch.restart(60_000);
    await watch.swipeRight();

    await watch.tap('Back to Q1');

    expect([
      watch.getPeriod(),
      watch.getClock(),
      watch.getTimeoutsLeft(),
    ]).toEqual(['Q1', '11:00', [3, 2]]);
  });

  test('undoing Skip restores the original halftime deadline', async () => {
    const watch = await createWatchInHalftime();
    await advanceTime(60_000);
    await watch.tap('Skip');
    await advanceTime(4_000);

    await watch.tap('Undo Skip');

    expect(watch.getText('halftime-clock')).toBe('18:56');
  });

  test('Undo on the review screen resumes an ended game', async () => {
    const {watch} = await createAppsInGame();
    await watch.finishGame();

    await watch.tap('Undo End game');

    expect(watch.getPeriod()).toBe('Q4');
  });

  test('Reopen game after a restart restores Q4 with its clock, timeouts and fouls', async () => {
    const watch = await createWatchInQuarter(4);
    await watch.runClock(100_000);
    await watch.tap('timeout-home');
    await watch.recordFoul(4_000);
    await watch.tap('quarter-button', 'End game');
    await watch.restart(60_000);

    await watch.tap(/^Game Oct 9/, 'Reopen game');

    expect([
      watch.getPeriod(),
      watch.getClock(),
      watch.getTimeoutsLeft(),
    ]).toEqual(['Q4', '10:20', [2, 3]]);
    await watch.openReview();
    expect(watch.getFoulLabels()).toEqual(['Q4 10:20 · 0:04']);
  });

  test('the previous game offers no timeout undo once a new one has started', async () => {
    const {watch} = await createAppsInGame();
    await watch.tap('timeout-home');
    await watch.swipeRight();
    await watch.tap('New game', 'End game', 'Start');
    await watch.swipeRight();

    await watch.tap(/^Game Oct 9/);

    expect(watch.hasControl(/^Undo/)).toBe(false);
  });

  test('a game cannot be reopened once a new one has started', async () => {
    const {watch} = await createAppsInGame();
    await watch.finishGame();
    await watch.swipeRight();
    await watch.startGame();
    await watch.swipeRight();

    await watch.tap(/^Game Oct 9/);

    expect(watch.hasControl(/^(Reopen game|Undo End game)$/)).toBe(false);
  });
});
