import * as v from 'valibot';
import {CountSchema, createIntegerSchema} from './numbers';

export const GAME_OPTION_RANGES = {
  quarterMin: {min: 1, max: 20},
  timeouts: {min: 0, max: 5},
  halftimeMin: {min: 1, max: 30},
};

export type GameOptionName = keyof typeof GAME_OPTION_RANGES;
export type GameOptions = Record<GameOptionName, number>;

export const GAME_OPTION_NAMES: GameOptionName[] = [
  'quarterMin',
  'timeouts',
  'halftimeMin',
];
export const PLAY_ALERT_CHOICES_SEC = [25, 20, 15, 10, 5, 4, 3, 2, 1];
export const HAPTIC_STRENGTHS = ['light', 'strong'] as const;

export type HapticStrength = (typeof HAPTIC_STRENGTHS)[number];

export const SettingsSchema = v.object({
  quarterMin: createIntegerSchema(GAME_OPTION_RANGES.quarterMin),
  timeouts: createIntegerSchema(GAME_OPTION_RANGES.timeouts),
  halftimeMin: createIntegerSchema(GAME_OPTION_RANGES.halftimeMin),
  playAlertsSec: v.array(v.picklist(PLAY_ALERT_CHOICES_SEC)),
  haptic: v.picklist(HAPTIC_STRENGTHS),
  /** Increases with each change, so that a delayed message replaces nothing. */
  revision: CountSchema,
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  quarterMin: 12,
  timeouts: 3,
  halftimeMin: 20,
  playAlertsSec: [10, 5],
  haptic: 'strong',
  revision: 0,
};

export function togglePlayAlert(
  playAlertsSec: number[],
  alertSec: number,
): number[] {
  return PLAY_ALERT_CHOICES_SEC.filter(choiceSec =>
    choiceSec === alertSec
      ? !playAlertsSec.includes(choiceSec)
      : playAlertsSec.includes(choiceSec),
  );
}
