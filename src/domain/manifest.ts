import * as v from 'valibot';
import {FoulContentSchema, MAX_FOULS_PER_GAME} from './foul';
import {GameContentSchema, MAX_TITLE_CHARACTERS} from './game';
import {CountSchema} from './numbers';
import {countCharacters} from './text';

const ManifestFoulSchema = v.object({
  ...FoulContentSchema.entries,
  /** Null when the audio file no longer exists on the watch. */
  audioChecksum: v.nullable(CountSchema),
});

/** The Game JSON of a sync: a game and the list of its fouls. */
export const ManifestSchema = v.pipe(
  v.object({
    game: GameContentSchema,
    fouls: v.pipe(v.array(ManifestFoulSchema), v.maxLength(MAX_FOULS_PER_GAME)),
  }),
  v.check(
    ({game}) => countCharacters(game.title) <= MAX_TITLE_CHARACTERS,
    `game.title must have at most ${MAX_TITLE_CHARACTERS} characters`,
  ),
  v.check(
    ({game, fouls}) => fouls.every(foul => foul.gameId === game.id),
    'fouls[].gameId must equal game.id',
  ),
  v.check(
    ({fouls}) => new Set(fouls.map(foul => foul.id)).size === fouls.length,
    'fouls[].id must be unique',
  ),
);

export type ManifestFoul = v.InferOutput<typeof ManifestFoulSchema>;
export type Manifest = v.InferOutput<typeof ManifestSchema>;
