import * as v from 'valibot';
import {IdSchema} from './identifiers';
import {CountSchema, createIntegerSchema} from './numbers';
import {IsoTimestampSchema} from './timestamps';

export const MAX_RECORDING_MS = 60_000;
export const MAX_NOTE_CHARACTERS = 500;
export const MAX_FOULS_PER_GAME = 1_000;

/** The fields that the watch sends to the phone. */
export const FoulContentSchema = v.object({
  id: IdSchema,
  gameId: IdSchema,
  quarter: v.picklist([1, 2, 3, 4, 5]),
  overtimeCount: CountSchema,
  gameClockMs: CountSchema,
  recordedAt: IsoTimestampSchema,
  durationMs: createIntegerSchema({min: 0, max: MAX_RECORDING_MS}),
});

export const FoulSchema = v.object({
  ...FoulContentSchema.entries,
  /** A file name in the recordings directory. */
  fileUri: v.pipe(v.string(), v.regex(/^[\da-f-]{36}\.aac$/i)),
  note: v.string(),
  /** True once the phone has stored the audio. */
  synced: v.boolean(),
});

export type FoulContent = v.InferOutput<typeof FoulContentSchema>;
export type Foul = v.InferOutput<typeof FoulSchema>;

export function createFoul(content: FoulContent): Foul {
  return {...content, fileUri: `${content.id}.aac`, note: '', synced: false};
}
