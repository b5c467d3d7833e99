// One ADTS frame (AAC, mono, 22,050 Hz) of a 431 Hz sine. The frame holds a whole
// number of cycles, so repeating it gives a continuous, playable tone.
const TONE_FRAME = atob(
  '//FcQBhf/ADyN5DWcju8RuYxKFEla9f3/+lf/w/32vNJzvz44rONc6yVO6cRUZmgDAwMDM1GqIsU2jQhlwTN6/udMdGxWemE8QZB9Pol76fT6c/0eWAvACwL8vAgFSBYFeThgWBfl0AV5NMFeTTBfr6AK/u4YFgLAAG8B0wJAAoKCgAv16BfloFeSwX00BYF/byBXrYgboA3yBvkAAsB05AWA3yB0QBvkDfIHRsAqAkJjvQJQJxJAJQCpA8+QHHkADg=',
);
const FRAME_DURATION_MS = (1_024 / 22_050) * 1_000;

/** Returns an AAC file of the whole frames that fit in `durationMs`. */
export function createToneBase64(durationMs: number): string {
  return btoa(TONE_FRAME.repeat(Math.floor(durationMs / FRAME_DURATION_MS)));
}
