import * as v from 'valibot';

export const EpochMsSchema = v.pipe(v.number(), v.safeInteger());

export const IsoTimestampSchema = v.pipe(v.string(), v.isoTimestamp());

export function toIsoTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
