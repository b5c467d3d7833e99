export const colors = {
  background: '#000000',
  surface: '#0E0E10',
  surfaceElevated: '#1C1D23',
  track: '#2A2B31',
  sliderTrack: '#4A4B53',
  border: 'rgba(255,255,255,0.08)',
  accent: '#C91D24',
  accentText: '#FF6B66',
  accentBorder: 'rgba(201,29,36,0.55)',
  accentGlow: 'rgba(226,24,16,0.3)',
  accentTint: '#240A0C',
  gradientStart: '#E21810',
  gradientEnd: '#8C0A0A',
  text: '#FFFFFF',
  textSecondary: '#A3A3A8',
  textMuted: '#808086',
  textAmbient: '#D0D0D4',
  highlight: '#F1D48D',
  running: '#20E247',
  runningTint: '#0C2812',
  warning: '#FFBE2F',
  warningTint: '#2E240D',
  critical: '#FF2D22',
};

export type ColorName = keyof typeof colors;

/** On Android a font asset's file name is its family name. */
export const fonts = {
  semiBold: 'Nunito-SemiBold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
};

export type FontWeight = keyof typeof fonts;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {sm: 12, md: 18, lg: 24, pill: 999};

export const MIN_TOUCH_SIZE = 48;

/** Watch layouts are written for this display diameter and scale with it. */
export const WATCH_BASE_DIAMETER = 192;

export const TRANSITION_MS = 160;
