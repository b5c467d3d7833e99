import {createAppsInGame, advanceTime} from '../support/apps';

async function createAppsOnPlayClock() {
  const apps = await createAppsInGame();
  await apps.watch.swipeLeft();
  return apps;
}

/** Returns the patterns played so far, each with its time since `startMs`. */
function getTimeline(watch, startMs) {
  return watch.vibrations.map(
    ({pattern, atMs}) => `${atMs - startMs} ${pattern}`,
  );
}

test('a whole down takes one tap per event, each confirmed by feel', async () => {
  const {watch} = await createAppsOnPlayClock();

  for (const label of [
    '40 second play clock',
    'Start game clock',
    'Reset',
    'Stop game clock',
  ]) {
    await watch.tap(label);
    await advanceTime(6_000);
  }

  expect(watch.takePatterns()).toEqual([
    'singleClick',
    'singleClick',
    'doubleClick',
    'doubleClick',
  ]);
  expect(watch.hasText('11:48')).toBe(true);
});

test('the play clock shows whole seconds, rounded up, and Delay at 0', async () => {
  const {watch} = await createAppsOnPlayClock();
  await watch.tap('25 second play clock');

  await advanceTime(24_999);
  expect(watch.getText('play-clock')).toBe('1');
  await advanceTime(1);

  expect(watch.getText('play-clock')).toBe('0');
  expect(watch.hasText('Delay')).toBe(true);
});

test('the game clock page shows a running play clock', async () => {
  const {watch} = await createAppsOnPlayClock();
  await watch.tap('40 second play clock');

  await watch.swipeRight();
  await advanceTime(17_000);

  expect(watch.hasText('Play 23')).toBe(true);
});

test('starting, stopping and editing the game clock leave the play clock running', async () => {
  const {watch} = await createAppsOnPlayClock();
  await watch.tap('40 second play clock');

  await watch.runClock(9_500);
  await watch.openEditor();
  await watch.tap('Add 1 second', 'Done');

  expect(watch.getText('play-clock')).toBe('30');
});

test.each([
  ['timeout-home', 'doubleClick'],
  ['quarter-button', 'longShort'],
])(
  '%s stops the game clock and cancels the play clock alerts',
  async (testId, expectedPattern) => {
    const {watch} = await createAppsOnPlayClock();
    await watch.tap('40 second play clock', 'Start game clock');
    await watch.swipeRight();
    watch.takePatterns();

    await watch.tap(testId);
    await advanceTime(70_000);

    expect(watch.getClock()).toBe('12:00');
    expect(watch.takePatterns()).toEqual([expectedPattern]);
  },
);

test('a refused timeout changes neither clock', async () => {
  const {watch} = await createAppsInGame();
  await watch.tap(
    'timeout-home',
    'timeout-home',
    'timeout-home',
    'Start game clock',
  );
  await watch.swipeLeft();
  await watch.tap('40 second play clock');
  await watch.swipeRight();

  await watch.tap('timeout-home');
  await advanceTime(3_000);

  expect(watch.getClock()).toBe('11:57');
  expect(watch.hasText('Play 37')).toBe(true);
});

test.each([
  ['for the whole play clock', 60_000],
  ['for 2 s', 2_000],
])(
  'alerts are on time with JavaScript suspended %s',
  async (_name, suspendedMs) => {
    const {watch, suspendJavaScript, resumeJavaScript} =
      await createAppsOnPlayClock();
    const startMs = Date.now();
    await watch.tap('40 second play clock');
    await advanceTime(29_000);

    await suspendJavaScript(suspendedMs);
    await resumeJavaScript();
    await advanceTime(15_000);

    expect(getTimeline(watch, startMs)).toEqual([
      '0 singleClick',
      '30000 gentleTap',
      '35000 gentleTap',
      '40000 triplePulse',
    ]);
  },
);

test('halftime alerts once during 21 suspended minutes and offers Start Q3 on resume', async () => {
  const {watch, suspendJavaScript, resumeJavaScript} = await createAppsInGame();
  await watch.tap('quarter-button', 'quarter-button');
  watch.takePatterns();

  await suspendJavaScript(21 * 60_000);
  expect(watch.takePatterns()).toEqual(['longLong']);
  await resumeJavaScript();

  expect(watch.hasControl('Start Q3')).toBe(true);
  expect(watch.takePatterns()).toEqual([]);
});

test('two expiries at one deadline play whole, back to back', async () => {
  const {watch} = await createAppsOnPlayClock();
  await watch.runClock(695_000);
  await watch.tap('Start game clock', '25 second play clock');
  await advanceTime(24_000);
  watch.takePatterns();
  const startMs = Date.now();

  await advanceTime(10_000);

  expect(getTimeline(watch, startMs)).toEqual([
    '1000 triplePulse',
    '2120 longLong',
  ]);
});

test('a click does not cut off an expiry pattern', async () => {
  const {watch} = await createAppsOnPlayClock();
  await watch.tap('25 second play clock');
  await advanceTime(25_100);

  await watch.tap('40 second play clock');

  expect(watch.takePatterns().at(-1)).toBe('triplePulse');
  expect(watch.getText('play-clock')).toBe('40');
});

test('an expiry that passed while the process was dead is not replayed', async () => {
  const {watch} = await createAppsInGame();
  await watch.tapClock();
  watch.takePatterns();

  await watch.restart(13 * 60_000);
  await watch.tap('timeout-home');

  expect(watch.takePatterns()).toEqual(['doubleClick']);
});

test('a restored clock still alerts at its deadline', async () => {
  const {watch} = await createAppsInGame();
  const startMs = Date.now();
  await watch.tapClock();

  await watch.restart(11 * 60_000);
  await advanceTime(2 * 60_000);

  expect(getTimeline(watch, startMs)).toEqual([
    '0 singleClick',
    '720000 longLong',
  ]);
});

test('ending the game cancels its alerts', async () => {
  const {watch} = await createAppsOnPlayClock();
  await watch.tap('Start game clock', '40 second play clock');
  await watch.swipeRight();
  await watch.swipeRight();
  await watch.tap('End game', 'End game');
  watch.takePatterns();

  await advanceTime(13 * 60_000);

  expect(watch.takePatterns()).toEqual([]);
});
