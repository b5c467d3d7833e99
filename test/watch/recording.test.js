import {act} from '@testing-library/react-native';
import {createAppsInGame, performAction, advanceTime} from '../support/apps';
import {killBefore, listFiles, readRecords} from '../support/devices';

const FIRST_FOUL = 'Q1 12:00 · 0:05';
const DENIED_MESSAGE =
  'Microphone access is off. Enable it in Settings to record fouls.';

/** The game holds one saved foul, which no later failure may affect. */
async function createAppsWithFoul() {
  const apps = await createAppsInGame();
  await apps.watch.recordFoul(5_000);
  apps.watch.takePatterns();
  return apps;
}

async function getStoredFoulLabels(watch) {
  await watch.restart();
  await watch.openReview();
  return watch.getFoulLabels();
}

test('the permission is asked at the first mic tap, not before', async () => {
  const {watch} = await createAppsInGame();
  expect(watch.device.systemRequests).not.toContain('microphonePermission');

  await watch.tap('mic-button');

  expect(watch.device.systemRequests).toContain('microphonePermission');
});

test('a foul keeps the game clock from the start of its recording', async () => {
  const {watch} = await createAppsInGame();
  await watch.tapClock();
  await advanceTime(30_000);

  await watch.recordFoul(10_000);

  expect(await getStoredFoulLabels(watch)).toEqual(['Q1 11:30 · 0:10']);
});

test('the start and the save are confirmed by feel', async () => {
  const {watch} = await createAppsInGame();

  await watch.recordFoul(3_000);

  expect(watch.takePatterns()).toEqual(['singleClick', 'doubleClick']);
});

test('Saved is shown and then the game clock returns', async () => {
  const {watch} = await createAppsInGame();
  await watch.startRecording();
  await advanceTime(3_000);

  await watch.tap('record-button');
  expect(watch.hasText('Saved')).toBe(true);
  await advanceTime(1_500);

  expect(watch.getClock()).toBe('12:00');
});

test('a save on another page changes no page', async () => {
  const {watch} = await createAppsInGame();
  await watch.startRecording();
  await watch.swipeRight();

  await advanceTime(60_000);
  await advanceTime(1_500);

  expect(watch.hasText('Play clock')).toBe(true);
});

test('the mic opens ready to record right after a save on another page', async () => {
  const {watch} = await createAppsInGame();
  await watch.startRecording();
  await watch.swipeRight();
  await watch.swipeRight();
  await advanceTime(60_000);

  await watch.tap('mic-button');
  await advanceTime(2_000);

  expect(watch.hasText('Tap to record')).toBe(true);
});

test('a recording continues through a period change and shows in halftime', async () => {
  const {watch} = await createAppsInGame();
  await watch.startRecording();
  await watch.swipeRight();
  await watch.swipeRight();

  await watch.tap('quarter-button', 'quarter-button');
  expect(watch.hasText('Recording')).toBe(true);
  await advanceTime(7_000);
  await watch.swipeLeft();
  await watch.tap('record-button');

  expect(await getStoredFoulLabels(watch)).toEqual(['Q1 12:00 · 0:07']);
});

test('ending the game saves the recording', async () => {
  const {watch} = await createAppsInGame();
  await watch.startRecording();
  await advanceTime(6_000);
  await watch.swipeRight();
  await watch.swipeRight();

  await watch.finishGame();

  expect(watch.getFoulLabels()).toEqual(['Q1 12:00 · 0:06']);
});

test('capture stops at 60 s with JavaScript suspended', async () => {
  const {watch, suspendJavaScript} = await createAppsWithFoul();
  await watch.startRecording();

  await suspendJavaScript(90_000);

  expect(await getStoredFoulLabels(watch)).toEqual([
    FIRST_FOUL,
    'Q1 12:00 · 1:00',
  ]);
});

test('recording affects neither clock nor any alert', async () => {
  const {watch} = await createAppsInGame();
  await watch.swipeLeft();
  await watch.tap('Start game clock', '25 second play clock');
  const startMs = Date.now();
  await watch.swipeRight();

  await watch.recordFoul(28_500);

  const alerts = watch.vibrations.filter(
    ({pattern}) => !pattern.endsWith('Click'),
  );
  expect(alerts.map(({atMs}) => atMs - startMs)).toEqual([
    15_000, 20_000, 25_000,
  ]);
  expect(watch.getClock()).toBe('11:30');
});

describe('a refused recording', () => {
  test.each([
    [
      {freeByteCount: 20 * 1024 ** 2 - 1},
      'Storage full — sync and delete old games',
    ],
    [{microphone: 'busy'}, 'Another app is using the microphone. Try again.'],
    [{microphone: 'denied'}, DENIED_MESSAGE],
    [{recordWrites: 'failing'}, 'Couldn’t save the recording. Try again.'],
  ])(
    'under %j says why and keeps the saved foul',
    async (conditions, expectedMessage) => {
      const {watch} = await createAppsWithFoul();
      await watch.tap('mic-button');
      Object.assign(watch.device.conditions, conditions);

      await watch.tap('record-button');

      expect(watch.hasText(expectedMessage)).toBe(true);
      expect(watch.takePatterns()).toEqual(['shortBuzz']);
      expect(await getStoredFoulLabels(watch)).toEqual([FIRST_FOUL]);
    },
  );

  test('a grant in the system settings works without a restart', async () => {
    const {watch} = await createAppsInGame();
    watch.device.conditions.microphone = 'denied';
    await watch.tap('mic-button', 'Settings');
    expect(watch.device.systemRequests.at(-1)).toBe('settings');

    watch.device.conditions.microphone = 'granted';
    await watch.returnToForeground();

    expect(watch.hasText('Tap to record')).toBe(true);
  });
});

describe('an interrupted recording', () => {
  test('a stop right after the start saves nothing and says so', async () => {
    const {watch} = await createAppsWithFoul();

    await watch.tap('mic-button', 'record-button', 'record-button');

    expect(watch.hasText('Too short to hear. Nothing was saved.')).toBe(true);
    expect(listFiles(watch.device)).toHaveLength(1);
    expect(await getStoredFoulLabels(watch)).toEqual([FIRST_FOUL]);
  });

  test('a stop before capture has begun leaves no capture running', async () => {
    const {watch} = await createAppsWithFoul();
    await watch.tap('mic-button');
    const click = () =>
      watch.getControl('record-button').props.onClick({nativeEvent: {}});

    act(click);
    await performAction(click);
    await advanceTime(61_000);

    expect(await getStoredFoulLabels(watch)).toEqual([FIRST_FOUL]);
  });

  test('a disk that fills keeps the audio captured so far', async () => {
    const {watch} = await createAppsWithFoul();
    await watch.startRecording();
    await advanceTime(8_000);

    watch.device.conditions.freeByteCount = 0;
    await advanceTime(5_000);

    expect(watch.hasText(/^Recording stopped early/)).toBe(true);
    expect(await getStoredFoulLabels(watch)).toEqual([
      FIRST_FOUL,
      'Q1 12:00 · 0:08',
    ]);
  });

  test('a kill 10 s into a recording leaves a foul that plays for 10 s', async () => {
    const {watch} = await createAppsWithFoul();
    await watch.startRecording();
    await advanceTime(10_000);

    expect(await getStoredFoulLabels(watch)).toEqual([
      FIRST_FOUL,
      'Q1 12:00 · 0:10',
    ]);
    await watch.tap('Play Q1 12:00 · 0:10');
    await advanceTime(9_900);
    expect(watch.hasControl(/^Pause/)).toBe(true);
    await advanceTime(100);
    expect(watch.hasControl(/^Pause/)).toBe(false);
  });

  test('a kill before any audio discards the foul and says so', async () => {
    const {watch} = await createAppsWithFoul();
    killBefore(watch.device, 'startRecorder');
    await watch.startRecording();

    await watch.restart();

    expect(watch.hasText('A recording had no audio and wasn’t saved.')).toBe(
      true,
    );
    expect(readRecords(watch.device, 'game/')).toMatchObject([
      {foulCount: 1, draftFoul: null},
    ]);
  });
});
