import {buildSampleGame} from '../../dev/sampleData/buildGame';
import {storeWatchGame} from '../../dev/sampleData/storeGame';
import {
  createApps,
  createAppsInGame,
  performAction,
  advanceTime,
} from '../support/apps';
import {readRecords, START_MS} from '../support/devices';

async function createWatchOnNewGame() {
  const {watch} = createApps();
  await watch.launch();
  await watch.tap('New game');
  return watch;
}

async function typeTitle(watch, title) {
  await watch.tap(/^Edit title/);
  await watch.type('Title', title);
}

const getStoredTitle = watch => readRecords(watch.device, 'game/')[0].title;

describe('new game', () => {
  test('the chosen options apply to the game', async () => {
    const watch = await createWatchOnNewGame();

    await watch.tap(
      'Increase Quarter min',
      'Decrease Timeouts',
      'Decrease Halftime min',
      'Start',
    );

    expect([watch.getClock(), watch.getTimeoutsLeft()]).toEqual([
      '13:00',
      [2, 2],
    ]);
    await watch.tap('quarter-button', 'quarter-button');
    expect(watch.getText('halftime-clock')).toBe('19:00');
  });

  test.each([
    ['Decrease Quarter min', {quarterLengthSec: 60}],
    ['Increase Quarter min', {quarterLengthSec: 1_200}],
    ['Decrease Timeouts', {timeoutsPerHalf: 0}],
    ['Increase Timeouts', {timeoutsPerHalf: 5}],
    ['Decrease Halftime min', {halftimeLengthSec: 60}],
    ['Increase Halftime min', {halftimeLengthSec: 1_800}],
  ])('holding "%s" stops at its limit', async (label, expectedFields) => {
    const watch = await createWatchOnNewGame();

    await watch.hold(label, 3_500);
    await watch.tap('Start');

    expect(readRecords(watch.device, 'game/')[0]).toMatchObject(expectedFields);
  });

  test.each([
    ['  Central at North ', 'Central at North'],
    ['   ', 'Game Oct 9 7:00 PM'],
    ['👨‍👩‍👧'.repeat(61), '👨‍👩‍👧'.repeat(60)],
  ])(
    'title %# is trimmed, defaulted or limited',
    async (typedTitle, expectedTitle) => {
      const watch = await createWatchOnNewGame();

      await typeTitle(watch, typedTitle);
      await watch.tap('Start');

      expect(getStoredTitle(watch)).toBe(expectedTitle);
      expect(watch.getClock()).toBe('12:00');
    },
  );

  test('going back asks before it discards a typed title', async () => {
    const watch = await createWatchOnNewGame();
    await typeTitle(watch, 'Central at North');

    await watch.swipeRight();
    await watch.tap('Discard');

    expect(watch.hasText('No games yet')).toBe(true);
  });

  test('a double tap on Start creates one game', async () => {
    const watch = await createWatchOnNewGame();
    const {onClick} = watch.getControl('Start').props;

    await performAction(() => [
      onClick({nativeEvent: {}}),
      onClick({nativeEvent: {}}),
    ]);

    expect(readRecords(watch.device, 'game/')).toHaveLength(1);
  });
});

describe('with a game in progress', () => {
  test('Home shows its period and live clock', async () => {
    const {watch} = await createAppsInGame();
    await watch.tapClock();

    await watch.swipeRight();
    await advanceTime(15_000);

    expect(watch.getTexts(/^(Q1 · Running|11:45)$/)).toEqual([
      'Q1 · Running',
      '11:45',
    ]);
  });

  test('New game ends it first, after a confirmation', async () => {
    const {watch} = await createAppsInGame();
    await watch.swipeRight();

    await watch.tap('New game');
    expect(watch.hasText('End the current game first?')).toBe(true);
    await watch.tap('End game', 'Start');

    expect(readRecords(watch.device, 'game/').map(game => game.status)).toEqual(
      ['ended', 'active'],
    );
  });

  test('End game on Home opens the review', async () => {
    const {watch} = await createAppsInGame();
    await watch.swipeRight();

    await watch.tap('End game', 'End game');

    expect(watch.hasControl('Reopen game')).toBe(true);
  });

  test('a short swipe right stays on the clock', async () => {
    const {watch} = await createAppsInGame();

    await watch.swipe(60);

    expect(watch.getClock()).toBe('12:00');
  });
});

test('a back swipe on Home exits the app', async () => {
  const {watch} = createApps();
  await watch.launch();

  await watch.swipeRight();

  expect(watch.device.systemRequests).toEqual(['exit']);
});

test('games are listed by creation order, with older unsynced ones below the 5', async () => {
  const {watch} = createApps();
  for (const sequenceNumber of [1, 2, 3, 4, 5, 6]) {
    const createdAtMs = START_MS - sequenceNumber * 60_000;
    const overrides = {sequenceNumber, title: `Week ${sequenceNumber}`};
    storeWatchGame(
      watch.device.disk,
      buildSampleGame(createdAtMs, 0, overrides),
    );
  }

  await watch.launch();

  expect(watch.getTexts(/^(Week|Recent|Older)/)).toEqual([
    'Recent games',
    'Week 6',
    'Week 5',
    'Week 4',
    'Week 3',
    'Week 2',
    'Older, not synced',
    'Week 1',
  ]);
});
