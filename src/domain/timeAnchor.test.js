import {createTimeAnchor, updateTimeAnchor} from './timeAnchor';

const ANCHOR = createTimeAnchor(
  {bootCount: 1, elapsedRealtimeMs: 100, wallClockMs: 5_000},
  5_000,
);

test('updateTimeAnchor keeps the anchor through 1 ms of read jitter', () => {
  expect(
    updateTimeAnchor(ANCHOR, {
      bootCount: 1,
      elapsedRealtimeMs: 200,
      wallClockMs: 5_101,
    }),
  ).toBe(ANCHOR);
});

test('updateTimeAnchor records a wall clock change as skew and keeps the offset', () => {
  expect(
    updateTimeAnchor(ANCHOR, {
      bootCount: 1,
      elapsedRealtimeMs: 200,
      wallClockMs: 9_100,
    }),
  ).toMatchObject({
    epochOffsetMs: 4_900,
    wallClockSkewMs: -4_000,
  });
});

test('updateTimeAnchor resumes from lastSavedAtMs when a reboot resets the wall clock', () => {
  expect(
    updateTimeAnchor(
      ANCHOR,
      {bootCount: 2, elapsedRealtimeMs: 10, wallClockMs: 0},
      7_000,
    ).epochOffsetMs,
  ).toBe(6_990);
});
