import {getAdtsDurationMs} from './adts';

/** A 10-byte frame of mono AAC at 22,050 Hz, which lasts 46.4 ms. */
const FRAME = '\xff\xf1\x5c\x40\x01\x5f\xfcabc';

test('getAdtsDurationMs sums the frames', () => {
  expect(getAdtsDurationMs(FRAME.repeat(100))).toBe(4_643);
});

test('getAdtsDurationMs ignores a truncated last frame', () => {
  expect(getAdtsDurationMs(FRAME + FRAME.slice(0, 9))).toBe(46);
});

test.each([
  ['an empty file', ''],
  ['another format', 'RIFF....WAVEfmt '],
  ['a frame length of 0', '\xff\xf1\x5c\x40\x00\x1f\xfc'],
])('getAdtsDurationMs returns 0 for %s', (_name, bytes) => {
  expect(getAdtsDurationMs(bytes)).toBe(0);
});
