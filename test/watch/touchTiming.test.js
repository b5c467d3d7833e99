import fc from 'fast-check';
import {getRemainingMs} from 'domain/gameClock';
import {selectActiveGame} from 'store/watch/recordsSlice';
import {createAppsInGame, performAction, advanceTime} from '../support/apps';
import {createTouchEvent, touchDown, touchUp} from '../support/touchEvents';

const CLOCK_BUTTON = /game clock$/;

function getClockMs(watch) {
  return getRemainingMs(selectActiveGame(watch.store.getState()), Date.now());
}

test('40 start and stop cycles with 60 to 260 ms of touch delay lose no time', async () => {
  const {watch} = await createAppsInGame();
  const delaysMs = fc.sample(fc.integer({min: 60, max: 260}), {
    seed: 1,
    numRuns: 80,
  });

  for (const delayMs of delaysMs) {
    await watch.tapWithDelay(CLOCK_BUTTON, delayMs, 80);
    await advanceTime(5_000 - delayMs - 80);
  }

  expect(getClockMs(watch)).toBe(720_000 - 40 * 5_000);
});

test('a team timeout stops the clock at touch-down', async () => {
  const {watch} = await createAppsInGame();
  await watch.tapClock();
  await advanceTime(10_000);

  await watch.tapWithDelay('timeout-home', 200, 150);

  expect(getClockMs(watch)).toBe(710_000);
});

test('a play clock starts at touch-down', async () => {
  const {watch} = await createAppsInGame();
  await watch.swipeLeft();
  const touchMs = Date.now();

  await watch.tapWithDelay('25 second play clock', 200, 150);
  await advanceTime(30_000);

  expect(watch.vibrations.at(-1)).toMatchObject({
    pattern: 'triplePulse',
    atMs: touchMs + 25_000,
  });
});

test('a clock that expires between touch-down and release still alerts', async () => {
  const {watch} = await createAppsInGame();
  await watch.runClock(719_900);
  watch.takePatterns();

  await watch.tapWithDelay(CLOCK_BUTTON, 200, 100);

  expect(watch.takePatterns()).toEqual(['longLong']);
});

test.each([-50, 2_001])(
  'a touch latency of %i ms counts as 0',
  async latencyMs => {
    const {watch} = await createAppsInGame();
    const control = watch.getControl(CLOCK_BUTTON);
    const event = createTouchEvent({timestamp: performance.now() - latencyMs});

    await performAction(() => touchDown(control, event) && touchUp(control));
    await advanceTime(1_000);

    expect(getClockMs(watch)).toBe(719_000);
  },
);

test('an accessibility click ignores the touch-down of a cancelled gesture', async () => {
  const {watch} = await createAppsInGame();
  const control = watch.getControl(CLOCK_BUTTON);
  await performAction(() => {
    touchDown(control);
    control.props.onResponderTerminate(createTouchEvent());
  });
  await advanceTime(30_000);

  await performAction(() => control.props.onClick({nativeEvent: {}}));
  await advanceTime(1_000);

  expect(getClockMs(watch)).toBe(719_000);
});

test('a tap ignores the touch-down of a cancelled gesture', async () => {
  const {watch} = await createAppsInGame();
  await watch.swipe(20, CLOCK_BUTTON);
  await advanceTime(30_000);

  await watch.runClock(1_000);

  expect(getClockMs(watch)).toBe(719_000);
});

test('a finger that slides across the clock does not start it', async () => {
  const {watch} = await createAppsInGame();
  const control = watch.getControl(CLOCK_BUTTON);

  await performAction(
    () =>
      touchDown(control) && touchUp(control, createTouchEvent({pageX: 130})),
  );

  expect(watch.hasText('Stopped')).toBe(true);
});

test('a swipe that begins on a timeout button charges nothing', async () => {
  const {watch} = await createAppsInGame();

  await watch.swipeLeft('timeout-away');
  await watch.swipeRight();

  expect(watch.getTimeoutsLeft()).toEqual([3, 3]);
});

test('a long press on Quarter changes no period', async () => {
  const {watch} = await createAppsInGame();

  await watch.hold('quarter-button', 800);

  expect(watch.getPeriod()).toBe('Q1');
});
