import type {HapticStrength} from './settings';

interface PatternDefinition {
  /** Alternating on and off durations. */
  timingsMs: number[];
  isExpiry: boolean;
}

// Each pattern has its own rhythm, because a motor may ignore amplitude.
const PATTERNS = {
  singleClick: {timingsMs: [35], isExpiry: false},
  doubleClick: {timingsMs: [35, 110, 35], isExpiry: false},
  gentleTap: {timingsMs: [130], isExpiry: false},
  shortBuzz: {timingsMs: [40, 25, 40, 25, 40, 25, 40, 25, 40], isExpiry: false},
  longShort: {timingsMs: [380, 130, 70], isExpiry: false},
  triplePulse: {timingsMs: [220, 130, 220, 130, 220], isExpiry: true},
  longLong: {timingsMs: [750, 250, 750], isExpiry: true},
} satisfies Record<string, PatternDefinition>;

export type HapticPattern = keyof typeof PATTERNS;

export const HAPTIC_PATTERNS = Object.keys(PATTERNS) as HapticPattern[];

const AMPLITUDES: Record<HapticStrength, {cue: number; expiry: number}> = {
  light: {cue: 100, expiry: 160},
  strong: {cue: 210, expiry: 255},
};

export function getWaveform(pattern: HapticPattern, strength: HapticStrength) {
  const {timingsMs, isExpiry} = PATTERNS[pattern];
  return {
    timingsMs: [0, ...timingsMs],
    amplitude: AMPLITUDES[strength][isExpiry ? 'expiry' : 'cue'],
    isInterruptible: !isExpiry,
  };
}
