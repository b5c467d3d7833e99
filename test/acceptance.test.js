import {createApps, createAppsInGame, advanceTime} from './support/apps';
import {listFiles} from './support/devices';

test('1. a new game with defaults shows Q1 12:00 with 3 and 3 timeouts', async () => {
  const {watch} = createApps();
  await watch.launch();

  await watch.tap('New game', 'Start');

  expect(watch.getPeriod()).toBe('Q1');
  expect(watch.getClock()).toBe('12:00');
  expect(watch.getTimeoutsLeft()).toEqual([3, 3]);
});

test('2. the game clock shows 11:50 after running for 10 s', async () => {
  const {watch} = await createAppsInGame();

  await watch.tapClock();
  await advanceTime(10_000);
  await watch.tapClock();
  await advanceTime(5_000);

  expect(watch.getClock()).toBe('11:50');
});

test('3. a 25 s play clock taps at 10 s and 5 s and pulses at 0', async () => {
  const {watch} = await createAppsInGame();
  await watch.swipeLeft();
  const startMs = Date.now();

  await watch.tap('25 second play clock');
  await advanceTime(30_000);

  expect(
    watch.vibrations.map(({pattern, atMs}) => [pattern, atMs - startMs]),
  ).toEqual([
    ['doubleClick', 0],
    ['gentleTap', 15_000],
    ['gentleTap', 20_000],
    ['triplePulse', 25_000],
  ]);
});

test('4. tapping 25 replaces a running 40 s play clock', async () => {
  const {watch} = await createAppsInGame();
  await watch.swipeLeft();
  await watch.tap('40 second play clock');
  await advanceTime(7_000);

  await watch.tap('25 second play clock');

  expect(watch.getText('play-clock')).toBe('25');
  await advanceTime(60_000);
  expect(watch.takePatterns()).toEqual([
    'singleClick',
    'doubleClick',
    'gentleTap',
    'gentleTap',
    'triplePulse',
  ]);
});

test('5. a timeout is refused at 0 left, and the count resets in Q3', async () => {
  const {watch} = await createAppsInGame();
  await watch.tap(
    'quarter-button',
    'timeout-home',
    'timeout-home',
    'timeout-home',
  );
  watch.takePatterns();

  await watch.tap('timeout-home');

  expect(watch.getTimeoutsLeft()).toEqual([0, 3]);
  expect(watch.takePatterns()).toEqual(['shortBuzz']);
  await watch.tap('quarter-button', 'Skip');
  expect(watch.getTimeoutsLeft()).toEqual([3, 3]);
});

test('6. halftime counts down from 20:00, vibrates and offers Start Q3', async () => {
  const {watch} = await createAppsInGame();
  await watch.tap('quarter-button', 'quarter-button');
  watch.takePatterns();
  expect(watch.getText('halftime-clock')).toBe('20:00');

  await advanceTime(20 * 60_000);

  expect(watch.getText('halftime-clock')).toBe('00:00');
  expect(watch.takePatterns()).toEqual(['longLong']);
  await advanceTime(1_000);
  await watch.tap('Start Q3');
  expect(watch.getPeriod()).toBe('Q3');
});

test('7. an 18 s recording at Q2 07:41 is listed and plays', async () => {
  const {watch} = await createAppsInGame();
  watch.device.speaker = jest.fn(() => () => {});
  await watch.tap('quarter-button');
  await watch.runClock(259_000);

  await watch.recordFoul(18_000);
  await watch.openReview();
  await watch.tap('Play Q2 07:41 · 0:18');

  expect(watch.getFoulLabels()).toEqual(['Q2 07:41 · 0:18']);
  expect(watch.device.speaker).toHaveBeenCalledWith(
    [...watch.device.disk.files.values()][0],
    0,
  );
});

test('8. a denied microphone shows the message while the clock runs on', async () => {
  const {watch} = await createAppsInGame();
  watch.device.conditions.microphone = 'denied';
  await watch.tapClock();

  await watch.tap('mic-button');

  expect(
    watch.hasText(
      'Microphone access is off. Enable it in Settings to record fouls.',
    ),
  ).toBe(true);
  await advanceTime(5_000);
  await watch.swipeRight();
  await watch.swipeRight();
  expect(watch.getClock()).toBe('11:55');
});

async function createAppsWithFinishedGame(linkMode) {
  const apps = await createAppsInGame({launchesPhone: true});
  await apps.setLinkMode(linkMode);
  await apps.watch.recordFoul(18_000);
  await apps.watch.tap('quarter-button');
  await apps.watch.recordFoul(9_000);
  await apps.watch.tap(
    'quarter-button',
    'Skip',
    'quarter-button',
    'quarter-button',
    'End game',
  );
  await apps.watch.tap('Sync to phone');
  return apps;
}

test('9. a synced game is listed on the phone and both clips play', async () => {
  const {watch, phone} = await createAppsWithFinishedGame('ok');
  const playedAudio = [];
  phone.device.speaker = audioBase64 => {
    playedAudio.push(audioBase64);
    return () => {};
  };

  await phone.tap(
    /^Game Oct 9 7:00 PM, .*, 2 fouls, Synced$/,
    'Play Q1 12:00',
    'Play Q2 12:00',
  );

  expect(watch.hasText('Synced')).toBe(true);
  expect(playedAudio).toEqual([...watch.device.disk.files.values()]);
});

test('10. a pending game syncs when the phone returns', async () => {
  const {watch, phone, setLinkMode} =
    await createAppsWithFinishedGame('unreachable');
  expect(watch.hasText('Pending')).toBe(true);

  await setLinkMode('ok');

  expect(watch.hasText('Synced')).toBe(true);
  expect(phone.hasControl(/2 fouls, Synced$/)).toBe(true);
});

test('11. deleting a game removes its audio and lowers the storage used', async () => {
  const {phone} = await createAppsWithFinishedGame('ok');
  await phone.tap('Settings');
  expect(phone.hasText('113 kB')).toBe(true);
  await phone.tap('Back');

  await phone.tap(/^Game Oct 9/, 'Delete game', 'Delete');

  expect(phone.hasText('No games yet.')).toBe(true);
  expect(listFiles(phone.device)).toEqual([]);
  await phone.tap('Settings');
  expect(phone.hasText('0 kB')).toBe(true);
});

test('12. a clock running at 05:00 shows 04:30 after 30 s of force quit', async () => {
  const {watch} = await createAppsInGame();
  await watch.tapClock();
  await advanceTime(7 * 60_000);
  expect(watch.getClock()).toBe('05:00');

  await watch.restart(30_000);

  expect(watch.getClock()).toBe('04:30');
  await advanceTime(1_000);
  expect(watch.getClock()).toBe('04:29');
});
