import { tokenise } from '../corrections/tokens';

/** A word, or one character of a script without spaces, and where it stands in its text. */
export interface Word {
  text: string;
  start: number;
  end: number;
}

const WORD = /^[\p{L}\p{N}]/u;
// A full stop ends a sentence only before a space, so that 3.5 and example.com stay whole.
const SENTENCE_END = /[.!?…؟।]+["'”’»)]*\s+|[。！？]+[」』）]*|\n/g;

export function wordsOf(text: string): Word[] {
  let end = 0;
  return tokenise(text)
    .map((token) => ({ text: token, start: end, end: (end += token.length) }))
    .filter((word) => WORD.test(word.text));
}

/**
 * The words at some places of `wordsOf(text)`, with the sentence that they stand in. Neighbours
 * keep what lies between them, and words apart, such as a separable verb's, are joined by a space.
 */
export function pickWords(text: string, places: readonly number[]): { text: string; sentence: string } {
  const words = wordsOf(text);
  const picked = words.filter((_, place) => places.includes(place));
  const [first, last] = [picked[0], picked.at(-1)];
  if (!first || !last) return { text, sentence: '' };
  const pieces = words.map((word, place) => {
    if (!places.includes(place)) return '';
    return places.includes(place - 1) ? text.slice(words[place - 1]?.end, word.end) : ` ${word.text}`;
  });
  const ends = [...text.matchAll(SENTENCE_END)].map((match) => match.index + match[0].length);
  const start = ends.filter((end) => end <= first.start).at(-1);
  const sentence = text.slice(
    start,
    ends.find((end) => end >= last.end),
  );
  return { text: pieces.join('').trim(), sentence: sentence.trim() };
}
