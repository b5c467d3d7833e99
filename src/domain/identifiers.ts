import * as v from 'valibot';

/** Ids become file names, so nothing but a UUID is accepted. */
export const IdSchema = v.pipe(v.string(), v.uuid());
