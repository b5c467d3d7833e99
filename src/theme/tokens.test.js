import {colors} from './tokens';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/[\dA-F]{2}/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ['text', 'gradientStart'],
  ['textSecondary', 'surfaceElevated'],
  ['textMuted', 'surface'],
  ['accentText', 'surfaceElevated'],
  ['accentText', 'accentTint'],
  ['critical', 'surfaceElevated'],
  ['critical', 'accentTint'],
  ['highlight', 'background'],
  ['running', 'runningTint'],
  ['warning', 'warningTint'],
])('%s on %s has a contrast of at least 4.5', (foreground, background) => {
  const contrast =
    (getLuminance(colors[foreground]) + 0.05) /
    (getLuminance(colors[background]) + 0.05);

  expect(contrast).toBeGreaterThanOrEqual(4.5);
});
