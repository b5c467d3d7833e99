import {formatByteCount, formatFoulLabel, formatGameDuration} from './formats';

test.each([
  [{quarter: 2, gameClockMs: 460_001, durationMs: 17_600}, 'Q2 07:41 · 0:18'],
  [{quarter: 4, gameClockMs: 100, durationMs: 300}, 'Q4 00:01 · 0:01'],
  [
    {quarter: 5, overtimeCount: 1, gameClockMs: 0, durationMs: 60_000},
    'OT 00:00 · 1:00',
  ],
  [
    {quarter: 5, overtimeCount: 3, gameClockMs: 720_000, durationMs: 9_000},
    'OT3 12:00 · 0:09',
  ],
])('formatFoulLabel formats %j as %s', (foul, expectedLabel) => {
  expect(formatFoulLabel(foul)).toBe(expectedLabel);
});

test.each([
  [0, '0 kB'],
  [112_520, '113 kB'],
  [1_440_000, '1.4 MB'],
  [41e9, '41 GB'],
])('formatByteCount formats %i as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});

test.each([
  [59 * 60_000, '59m'],
  [119.6 * 60_000, '2h 0m'],
])('formatGameDuration formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatGameDuration(durationMs)).toBe(expectedText);
});
