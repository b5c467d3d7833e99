import {createAppsInGame, performAction, advanceTime} from '../support/apps';

async function createWatchAt(remainingMs) {
  const {watch} = await createAppsInGame();
  await watch.runClock(720_000 - remainingMs);
  watch.takePatterns();
  return watch;
}

describe('display', () => {
  test.each([
    [719_001, '12:00'],
    [719_000, '11:59'],
    [60_000, '01:00'],
    [59_901, '01:00'],
    [59_900, '00:59.9'],
    [1, '00:00.1'],
  ])('%i ms remaining shows %s', async (remainingMs, expectedText) => {
    const watch = await createWatchAt(remainingMs);

    expect(watch.getClock()).toBe(expectedText);
  });

  test('the digits change at the exact deadline of the next second', async () => {
    const watch = await createWatchAt(700_437);
    await watch.tapClock();

    await advanceTime(436);
    expect(watch.getClock()).toBe('11:41');
    await advanceTime(1);
    expect(watch.getClock()).toBe('11:40');
  });
});

test('a start is a single click and a stop is a double click', async () => {
  const {watch} = await createAppsInGame();

  await watch.runClock(1_000);

  expect(watch.takePatterns()).toEqual(['singleClick', 'doubleClick']);
});

describe('at 00:00', () => {
  async function createExpiredWatch() {
    const watch = await createWatchAt(2_000);
    await watch.tapClock();
    await advanceTime(10_000);
    return watch;
  }

  test('the clock holds and plays long-long once', async () => {
    const watch = await createExpiredWatch();

    expect(watch.getClock()).toBe('00:00');
    expect(watch.hasText('End of Q1')).toBe(true);
    expect(watch.takePatterns()).toEqual(['singleClick', 'longLong']);
  });

  test('a tap on the clock is refused', async () => {
    const watch = await createExpiredWatch();
    watch.takePatterns();

    await watch.tapClock();

    expect(watch.takePatterns()).toEqual(['shortBuzz']);
  });

  test('a team timeout can be charged for an untimed down', async () => {
    const watch = await createExpiredWatch();

    await watch.tap('timeout-away');

    expect(watch.getTimeoutsLeft()).toEqual([3, 2]);
  });

  test('added time leaves the clock stopped', async () => {
    const watch = await createExpiredWatch();
    await watch.openEditor();

    await watch.tap('Add 1 second', 'Add 1 second', 'Done');
    await advanceTime(5_000);

    expect(watch.getClock()).toBe('00:02.0');
  });
});

describe('editor', () => {
  test('a long press opens it without starting the clock', async () => {
    const {watch} = await createAppsInGame();

    await watch.openEditor();
    await advanceTime(3_000);
    await watch.tap('Done');

    expect(watch.getClock()).toBe('12:00');
  });

  test('each step applies at once', async () => {
    const watch = await createWatchAt(461_000);
    await watch.openEditor();

    await watch.tap('Add 10 seconds', 'Subtract 1 second');

    expect(watch.hasText('07:50')).toBe(true);
  });

  test('a held step repeats until it is released', async () => {
    const {watch} = await createAppsInGame();
    await watch.openEditor();

    await watch.hold('Subtract 10 seconds', 1_000);
    await advanceTime(2_000);

    expect(watch.hasText('11:10')).toBe(true);
  });

  test('a held step stops at the period length with one refusal', async () => {
    const watch = await createWatchAt(705_000);
    await watch.openEditor();

    await watch.hold('Add 10 seconds', 2_000);

    expect(watch.hasText('12:00')).toBe(true);
    expect(watch.takePatterns()).toEqual(['shortBuzz']);
  });

  test('a running clock keeps running through an edit', async () => {
    const {watch} = await createAppsInGame();
    await watch.tapClock();
    await watch.openEditor();

    await watch.tap('Subtract 10 seconds', 'Done');
    await advanceTime(4_500);

    expect(watch.getClock()).toBe('11:45');
  });

  test('an edit that takes a running clock to zero expires it now', async () => {
    const watch = await createWatchAt(8_000);
    await watch.tapClock();
    await watch.openEditor();

    await watch.tap('Subtract 10 seconds');

    expect(watch.takePatterns()).toEqual(['singleClick', 'longLong']);
  });

  test('the accessibility long press action opens it', async () => {
    const {watch} = await createAppsInGame();
    const {onAccessibilityAction} = watch.getControl('Start game clock').props;

    await performAction(() =>
      onAccessibilityAction({nativeEvent: {actionName: 'longpress'}}),
    );

    expect(watch.hasControl('Done')).toBe(true);
  });
});

describe('rendering', () => {
  async function countCommits(watch, durationMs) {
    watch.commitCount = 0;
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50) {
      await advanceTime(50);
    }
    return watch.commitCount;
  }

  test('a running clock commits once a second above 1:00', async () => {
    const {watch} = await createAppsInGame();
    await watch.tapClock();
    await advanceTime(1_000);

    expect(await countCommits(watch, 60_000)).toBe(60);
  });

  test('a running clock commits 10 times a second below 1:00', async () => {
    const watch = await createWatchAt(50_000);
    await watch.tapClock();
    await advanceTime(1_000);

    expect(await countCommits(watch, 5_000)).toBe(50);
  });

  test('a stopped clock runs no timer and commits nothing', async () => {
    const {watch, timers} = await createAppsInGame();
    await watch.runClock(3_000);
    await advanceTime(1_000);
    timers.callbackCount = 0;

    expect(await countCommits(watch, 10_000)).toBe(0);
    expect(timers.callbackCount).toBe(0);
  });
});
