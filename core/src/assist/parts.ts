import { splitCharacters } from '../text/characters';

// A line break, a full stop of an unspaced script, or other end punctuation before a space.
const SENTENCE_END = /\n\s*|[。！？]+[」』”）]*\s*|[.!?…؟।۔።]["'”»)]*\s+/g;
const STARTS_IN_LOWER_CASE = /^\p{Ll}/u;
// Many people chat without capitals, so a sentence goes on only after "..." or a word as short as "etc."
const MAY_GO_ON = /(?:^|[\s.(])[\p{L}\d]{0,3}\.\s+$/u;
const ENDS_IN_TITLE = /(?:^|\s)(?:\p{Lu}|Mrs?|Ms|Dra?|Sra?|St|Prof)\.\s+$/u;

/** The text's sentences, each with the space after it, so that joining them gives the text. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { 0: ending, index } of text.matchAll(SENTENCE_END)) {
    const end = index + ending.length;
    const sentence = text.slice(start, end);
    const isAbbreviation =
      /^\. +$/.test(ending) &&
      (ENDS_IN_TITLE.test(sentence) ||
        (STARTS_IN_LOWER_CASE.test(text.slice(end, end + 1)) && MAY_GO_ON.test(sentence)));
    if (isAbbreviation) continue;
    sentences.push(sentence);
    start = end;
  }
  return start < text.length ? [...sentences, text.slice(start)] : sentences;
}

const FINER_SPLITS = [splitSentences, (text: string) => text.match(/\S+\s*|\s+/g) ?? [], splitCharacters];

/** Parts of at most `max` characters that join to the text, cut between sentences, or else between words. */
export function splitIntoParts(text: string, max: number, splits = FINER_SPLITS): string[] {
  const [split, ...finer] = splits;
  if (!split || splitCharacters(text).length <= max) return [text];
  const parts: string[] = [];
  let room = 0;
  for (const piece of split(text).flatMap((whole) => splitIntoParts(whole, max, finer))) {
    const { length } = splitCharacters(piece);
    if (length <= room) {
      parts[parts.length - 1] += piece;
      room -= length;
    } else {
      parts.push(piece);
      room = max - length;
    }
  }
  return parts;
}

/** Gives `replacement` the white space that surrounds `original`. */
export function withSpacingOf(original: string, replacement: string): string {
  const rest = original.trimStart();
  return original.slice(0, original.length - rest.length) + replacement + rest.slice(rest.trimEnd().length);
}
