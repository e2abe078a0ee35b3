import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pickWords, wordsOf } from './words';

test.each([
  ['¡Hola! Te echo de menos, Ana. Adiós', [2, 3, 4], 'echo de menos', 'Te echo de menos, Ana.'],
  ['Ich stehe um 7.30 auf.', [5, 1], 'stehe auf', 'Ich stehe um 7.30 auf.'],
  ["It's a well-known fact", [2, 3], 'well-known', "It's a well-known fact"],
  ['はい。学校に行く。またね', [2, 3], '学校', '学校に行く。'],
  ['One. Two\nThree', [0, 1], 'One. Two', 'One. Two'],
  ['Nothing picked 🙂', [], 'Nothing picked 🙂', ''],
])('from %j, the words at %j', (message, places, text, sentence) => {
  expect(pickWords(message, places)).toEqual({ text, sentence });
});

test('any one word is picked as it stands, with a sentence that holds it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(), (rest, choice) => {
      const message = `${rest} a. b`;
      const words = wordsOf(message);
      const { text, sentence } = pickWords(message, [choice % words.length]);
      expect(text).toBe(words[choice % words.length]?.text);
      expect(sentence).toContain(text);
    }),
  );
});
