import * as v from 'valibot';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60_000;

export interface Range {
  min: number;
  max: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function createIntegerSchema({min, max}: Range) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const CountSchema = createIntegerSchema({
  min: 0,
  max: Number.MAX_SAFE_INTEGER,
});
