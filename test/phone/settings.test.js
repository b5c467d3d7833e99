import {createApps, advanceTime} from '../support/apps';

async function createAppsOnSettings() {
  const apps = createApps();
  await apps.watch.launch();
  await apps.phone.launch();
  await apps.phone.tap('Settings');
  return apps;
}

test('game defaults apply to the next game', async () => {
  const {watch, phone} = await createAppsOnSettings();

  await phone.tap('Increase Quarter length', 'Decrease Timeouts per half');
  await watch.restart();
  await watch.startGame();

  expect([watch.getClock(), watch.getTimeoutsLeft()]).toEqual([
    '13:00',
    [2, 2],
  ]);
});

test('game defaults do not affect a game in progress', async () => {
  const {watch, phone} = await createAppsOnSettings();
  await watch.startGame();

  await phone.tap('Increase Quarter length');
  await watch.tap('quarter-button');

  expect(watch.getClock()).toBe('12:00');
});

test('alert seconds and strength apply to a running play clock', async () => {
  const {watch, phone} = await createAppsOnSettings();
  await watch.startGame();
  await watch.swipeLeft();
  await watch.tap('25 second play clock');
  const startMs = Date.now();
  await advanceTime(8_000);
  watch.takePatterns();

  await phone.tap('20 s', '10 s', '3 s', 'Light');
  await advanceTime(20_000);

  expect(watch.vibrations).toEqual([
    {pattern: 'gentleTap', strength: 'light', atMs: startMs + 20_000},
    {pattern: 'gentleTap', strength: 'light', atMs: startMs + 22_000},
    {pattern: 'triplePulse', strength: 'light', atMs: startMs + 25_000},
  ]);
});

test('a change made while the watch is away reaches it on reconnection', async () => {
  const {watch, phone, setLinkMode} = await createAppsOnSettings();
  await setLinkMode('unreachable');
  await phone.tap('Increase Quarter length');
  await phone.restart();
  await phone.tap('Settings');
  expect(phone.hasText('Waiting for watch')).toBe(true);

  await setLinkMode('ok');

  expect(phone.hasText('Sent to watch')).toBe(true);
  await watch.startGame();
  expect(watch.getClock()).toBe('13:00');
});

test('a refused push can be retried', async () => {
  const {phone, setLinkMode} = await createAppsOnSettings();
  await setLinkMode('refuse');
  await phone.tap('Light');
  await advanceTime(5_000);
  expect(phone.hasText('Not sent')).toBe(true);

  await setLinkMode('ok');
  await phone.tap('Retry');

  expect(phone.hasText('Sent to watch')).toBe(true);
});

test('a reinstalled phone app can change the settings of the watch', async () => {
  const {watch, phone} = await createAppsOnSettings();
  await phone.tap(...Array(3).fill('Increase Quarter length'));
  phone.device.disk.records.clear();
  await phone.restart();

  await phone.tap('Settings', 'Decrease Quarter length');
  await watch.startGame();

  expect(watch.getClock()).toBe('11:00');
});

test('About and privacy states what leaves the device', async () => {
  const {phone} = await createAppsOnSettings();

  await phone.tap('About and privacy');

  expect(phone.hasText(/^Nothing leaves this device, except syncing/)).toBe(
    true,
  );
});
