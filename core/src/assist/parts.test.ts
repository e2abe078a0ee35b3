import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitCharacters } from '../text/characters';
import { splitIntoParts, splitSentences, withSpacingOf } from './parts';

test.each([
  [['Hola. ', '¿Qué tal? ', 'Bien\n\n', 'Adiós']],
  [['Mr. Lee paid 3.50 at example.com, e.g. for tea. ', 'Then he left.']],
  [['i like dogs. ', 'my sister... likes cats. ', 'what about you']],
  [['今日は晴れ。', '「いいね！」', '行こう']],
  [['كيف حالك؟ ', 'بخير']],
])('sentences: %j', (sentences) => {
  expect(splitSentences(sentences.join(''))).toEqual(sentences);
});

test('a long text is cut between sentences', () => {
  expect(splitIntoParts('One two. Three four. Five.', 18)).toEqual(['One two. ', 'Three four. Five.']);
});

test('parts rebuild the text, keep the limit and never split a character', () => {
  const piece = fc.constantFrom('word', ' ', '. ', 'A', '\n', '。', '字', '👩‍👩‍👧', 'e\u0301');
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 80, size: 'max' }),
      fc.integer({ min: 1, max: 40 }),
      (pieces, max) => {
        const text = pieces.join('');
        const parts = splitIntoParts(text, max).map(splitCharacters);
        expect(parts.flat()).toEqual(splitCharacters(text));
        expect(Math.max(...parts.map(({ length }) => length))).toBeLessThanOrEqual(max);
      },
    ),
  );
});

test('a translated part keeps the line breaks around it', () => {
  expect(withSpacingOf(' Hola\n\n', 'Hello')).toBe(' Hello\n\n');
});
