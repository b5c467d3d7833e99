import {countCharacters, limitTextEdit, truncateToLength} from './text';

test.each(['👨‍👩‍👧', '🇺🇸', 'e\u0301', '👍🏽'])(
  'countCharacters counts %s as one character',
  character => {
    expect(countCharacters(character)).toBe(1);
  },
);

test('limitTextEdit keeps an edit within the limit', () => {
  expect(limitTextEdit('hold', 'holding', 7)).toBe('holding');
});

test('limitTextEdit cuts appended text at a character boundary', () => {
  expect(limitTextEdit('ab', 'ab🇺🇸🇲🇽', 3)).toBe('ab🇺🇸');
});

test('limitTextEdit keeps the text that follows an insertion', () => {
  expect(limitTextEdit('abcd', 'ab123cd', 5)).toBe('ab1cd');
});

test('limitTextEdit ignores an insertion into full text', () => {
  expect(limitTextEdit('abcd', 'Xabcd', 4)).toBe('abcd');
});

test('truncateToLength drops a character that does not fit whole', () => {
  expect(truncateToLength('a🇺🇸', 4)).toBe('a');
});
