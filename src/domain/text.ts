import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

/** Counts grapheme clusters, so an emoji sequence is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/**
 * Returns `editedText` within `maxCharacterCount`. Only the end of the inserted
 * text is removed: the text that follows the insertion point is kept.
 */
export function limitTextEdit(
  previousText: string,
  editedText: string,
  maxCharacterCount: number,
): string {
  const edited = [...splitGraphemes(editedText)];
  if (edited.length <= maxCharacterCount) {
    return editedText;
  }
  const previous = [...splitGraphemes(previousText)];
  const suffix: string[] = [];
  while (
    suffix.length < maxCharacterCount &&
    previous.at(-1) === edited.at(-1)
  ) {
    previous.pop();
    suffix.unshift(...edited.splice(-1));
  }
  const prefix = edited.slice(0, maxCharacterCount - suffix.length);
  return [...prefix, ...suffix].join('');
}

/** Truncates to `maxLength` UTF-16 code units at a character boundary. */
export function truncateToLength(text: string, maxLength: number): string {
  let truncated = '';
  for (const character of splitGraphemes(text)) {
    if (truncated.length + character.length > maxLength) {
      break;
    }
    truncated += character;
  }
  return truncated;
}
