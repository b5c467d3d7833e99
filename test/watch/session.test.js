import {createApps, createAppsInGame, advanceTime} from '../support/apps';

const SESSION_NOTICE = /^Alerts may not reach you/;

async function startGameWith(conditions) {
  const {watch} = createApps();
  Object.assign(watch.device.conditions, conditions);
  await watch.launch();
  await watch.startGame();
  return watch;
}

test('a launch without a game starts no session and asks for no permission', async () => {
  const {watch} = createApps();

  await watch.launch();

  expect(watch.device.session.status).toBeNull();
  expect(watch.device.systemRequests).toEqual([]);
});

test('the session starts with the game and is restored with it', async () => {
  const {watch} = await createAppsInGame();
  await watch.tap('quarter-button');

  await watch.restart();

  expect(watch.device.session.status).toEqual({
    title: 'Game Oct 9 7:00 PM',
    statusText: 'Q2',
  });
});

test('the session ends with the game', async () => {
  const {watch} = await createAppsInGame();

  await watch.finishGame();

  expect(watch.device.session).toMatchObject({
    status: null,
    keepsScreenOn: false,
  });
});

test('the screen stays on during a period and not during halftime', async () => {
  const {watch} = await createAppsInGame();
  expect(watch.device.session.keepsScreenOn).toBe(true);

  await watch.tap('quarter-button', 'quarter-button');

  expect(watch.device.session.keepsScreenOn).toBe(false);
});

test('a session that cannot start is reported once', async () => {
  const watch = await startGameWith({canStartSession: false});
  expect(watch.hasText(SESSION_NOTICE)).toBe(true);

  await watch.tap('OK', 'quarter-button');

  expect(watch.hasText(SESSION_NOTICE)).toBe(false);
});

test('a failed session is retried when the app returns to the foreground', async () => {
  const watch = await startGameWith({canStartSession: false});
  watch.device.conditions.canStartSession = true;

  await watch.returnToForeground();

  expect(watch.device.session.status).toMatchObject({statusText: 'Q1'});
});

test('a missing vibrator is reported', async () => {
  const watch = await startGameWith({hasVibrator: false});

  expect(watch.hasText(/^This watch can’t vibrate/)).toBe(true);
});

describe('dimmed', () => {
  test('a stopped clock shows its exact time', async () => {
    const {watch} = await createAppsInGame();
    await watch.runClock(259_000);
    await watch.tap('timeout-home');

    await watch.setDimmed(true);

    expect(watch.getText('ambient-face')).toBe('Q107:41H 2 · A 3');
  });

  test('a running clock shows a bound that each ambient update lowers', async () => {
    const {watch} = await createAppsInGame();
    await watch.tapClock();
    await advanceTime(259_000);
    await watch.setDimmed(true);
    expect(watch.hasText('8 min')).toBe(true);

    await advanceTime(60_000);
    await watch.setDimmed(true);

    expect(watch.hasText('7 min')).toBe(true);
  });

  test('the only timer is the one for the expiry', async () => {
    const {watch, timers} = await createAppsInGame();
    await watch.tapClock();
    await watch.setDimmed(true);
    await advanceTime(1_000);
    timers.callbackCount = 0;

    await advanceTime(13 * 60_000);

    expect(watch.hasText('00:00')).toBe(true);
    expect(timers.callbackCount).toBe(1);
  });

  test('waking shows the current time at once', async () => {
    const {watch} = await createAppsInGame();
    await watch.tapClock();
    await watch.setDimmed(true);
    await advanceTime(90_000);

    await watch.setDimmed(false);

    expect(watch.getClock()).toBe('10:30');
  });
});
