import {buildSampleGame} from '../../dev/sampleData/buildGame';
import {storeWatchGame} from '../../dev/sampleData/storeGame';
import {createApps, createAppsInGame, advanceTime} from '../support/apps';
import {readRecords, recordOperations, START_MS} from '../support/devices';

const HOUR_MS = 3_600_000;
const UNREADABLE_NOTICE = /^Some saved data couldn’t be read/;

async function createRunningWatch() {
  const {watch} = await createAppsInGame();
  await watch.tapClock();
  await advanceTime(10_000);
  return watch;
}

async function rebootWatch(watch, downtimeMs) {
  watch.kill();
  await advanceTime(downtimeMs);
  watch.device.clock.reboot();
  await watch.launch();
}

describe('time', () => {
  test.each([HOUR_MS, -HOUR_MS])(
    'a wall clock change of %i ms and a restart move no clock',
    async deltaMs => {
      const watch = await createRunningWatch();

      watch.device.clock.moveWallClock(deltaMs);
      await watch.restart(20_000);

      expect(watch.getClock()).toBe('11:30');
    },
  );

  test('the clock runs through a reboot', async () => {
    const watch = await createRunningWatch();

    await rebootWatch(watch, 50_000);

    expect(watch.getClock()).toBe('11:00');
  });

  test('a wall clock change seen by a save does not affect a later reboot', async () => {
    const watch = await createRunningWatch();
    watch.device.clock.moveWallClock(HOUR_MS);
    await watch.tapClock();
    await watch.tapClock();

    await rebootWatch(watch, 50_000);

    expect(watch.getClock()).toBe('11:00');
  });

  test('a reboot with the wall clock set back counts no time since the last save', async () => {
    const watch = await createRunningWatch();
    await watch.tapClock();
    await watch.tapClock();
    watch.device.clock.moveWallClock(-HOUR_MS);

    await rebootWatch(watch, 50_000);
    await advanceTime(1_000);

    expect(watch.getClock()).toBe('11:49');
  });

  test('a new game is dated by the current wall clock', async () => {
    const {watch} = createApps();
    await watch.launch();
    watch.device.clock.moveWallClock(HOUR_MS);

    await watch.startGame();

    expect(Date.parse(readRecords(watch.device, 'game/')[0].createdAt)).toBe(
      START_MS + HOUR_MS,
    );
  });

  test('a restart in halftime opens the countdown', async () => {
    const {watch} = await createAppsInGame();
    await watch.tap('quarter-button', 'quarter-button');

    await watch.restart(5 * 60_000);

    expect(watch.getText('halftime-clock')).toBe('15:00');
  });
});

describe('writes', () => {
  test('a tap writes the game record only', async () => {
    const {watch} = await createAppsInGame();
    const operations = recordOperations(watch.device);

    await watch.tapClock();

    expect(operations).toEqual([
      {name: 'setMany', targets: [expect.stringMatching(/^game\//)]},
    ]);
  });

  test('a failed write shows a warning and stops no clock', async () => {
    const {watch} = await createAppsInGame();
    watch.device.conditions.recordWrites = 'failing';

    await watch.tapClock();
    await advanceTime(8_000);

    expect(watch.hasText('Not saved')).toBe(true);
    expect(watch.getClock()).toBe('11:52');
  });

  test('a failed write is retried', async () => {
    const {watch} = await createAppsInGame();
    watch.device.conditions.recordWrites = 'failing';
    await watch.tap('timeout-home');

    watch.device.conditions.recordWrites = 'ok';
    await advanceTime(5_000);

    expect(watch.hasText('Not saved')).toBe(false);
    await watch.restart();
    expect(watch.getTimeoutsLeft()).toEqual([2, 3]);
  });
});

describe('unreadable records', () => {
  function createWatchWithGames() {
    const {watch} = createApps();
    const samples = ['Intact', 'Damaged'].map((title, index) =>
      buildSampleGame(START_MS, 1, {title, sequenceNumber: index}),
    );
    samples.forEach(sample => storeWatchGame(watch.device.disk, sample));
    return {
      watch,
      damagedGame: samples[1].game,
      damagedKey: `game/${samples[1].game.id}`,
    };
  }

  test.each([
    [
      'truncated JSON',
      game => JSON.stringify({version: 1, data: game}).slice(0, 50),
    ],
    [
      'an invalid field',
      game => JSON.stringify({version: 1, data: {...game, quarter: 9}}),
    ],
    ['a newer version', game => JSON.stringify({version: 2, data: game})],
    ['an empty value', () => ''],
  ])(
    'a game with %s is reported, kept and blocks no other',
    async (_name, createValue) => {
      const {watch, damagedGame, damagedKey} = createWatchWithGames();
      const {records, files} = watch.device.disk;
      records.set(damagedKey, createValue(damagedGame));

      await watch.launch();

      expect(watch.hasText(UNREADABLE_NOTICE)).toBe(true);
      await watch.tap('OK');
      expect(watch.getTexts(/^(Intact|Damaged)$/)).toEqual(['Intact']);
      expect(records.get(damagedKey)).toBe(createValue(damagedGame));
      expect(files.size).toBe(2);
    },
  );

  test('an unreadable record is reported once', async () => {
    const {watch, damagedKey} = createWatchWithGames();
    watch.device.disk.records.set(damagedKey, '{');
    await watch.launch();

    await watch.restart();

    expect(watch.hasText(UNREADABLE_NOTICE)).toBe(false);
  });

  test.each(['activeGameId', 'timeAnchor', 'settings'])(
    'an unreadable %s loses no running clock',
    async key => {
      const watch = await createRunningWatch();
      watch.device.disk.records.set(key, '{');

      await watch.restart(20_000);
      await watch.tap('OK');

      expect(watch.getClock()).toBe('11:30');
    },
  );

  test('a failed read offers Retry instead of an empty app', async () => {
    const watch = await createRunningWatch();
    watch.device.conditions.recordReads = 'failing';
    await watch.restart(20_000);
    expect(watch.hasText('Couldn’t open your games.')).toBe(true);

    watch.device.conditions.recordReads = 'ok';
    await watch.tap('Retry');

    expect(watch.getClock()).toBe('11:30');
  });
});
