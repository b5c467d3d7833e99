import {getWaveform, HAPTIC_PATTERNS} from './hapticPatterns';

function getPulsesMs(pattern, strength) {
  return getWaveform(pattern, strength).timingsMs.filter(
    (_, index) => index % 2 === 1,
  );
}

test.each(['light', 'strong'])(
  'at %s strength, two patterns with equal pulse counts differ threefold in length',
  strength => {
    const similarPairs = HAPTIC_PATTERNS.flatMap((first, index) =>
      HAPTIC_PATTERNS.slice(index + 1).map(second => [first, second]),
    ).filter(pair => {
      const [first, second] = pair.map(pattern =>
        getPulsesMs(pattern, strength),
      );
      const differsInLength = first.some(
        (pulseMs, index) =>
          Math.max(pulseMs / second[index], second[index] / pulseMs) >= 3,
      );
      return first.length === second.length && !differsInLength;
    });

    expect(similarPairs).toEqual([]);
  },
);

test.each(HAPTIC_PATTERNS)(
  '%s has a lower amplitude at light strength',
  pattern => {
    expect(getWaveform(pattern, 'light').amplitude).toBeLessThan(
      getWaveform(pattern, 'strong').amplitude,
    );
  },
);

test('only the expiry patterns are uninterruptible', () => {
  expect(
    HAPTIC_PATTERNS.filter(
      pattern => !getWaveform(pattern, 'strong').isInterruptible,
    ),
  ).toEqual(['triplePulse', 'longLong']);
});
