import { foldForSearch } from '@sle/core';

export const CAPITALISED = /^\p{Lu}/u;
const CHAT_WORDS =
  /^(?:lol|lmao|omg|btw|idk|tbh|imo|pls|plz|thx|ok|okey|xd|mdr|ptdr|tqm|porfa|finde|vlw|wow|(?:rs)+|a?(?:[hjх][aeiаеи]){2,}[hjх]?)$|(\p{L})\1\1/iu;

/** Laughter, drawn-out words, numbers, acronyms, stress marks, "amig@s" and chat shorthand are on purpose. */
export function isDeliberate(word: string): boolean {
  return CHAT_WORDS.test(word) || /[\p{N}@\u0301]|.\p{Lu}/u.test(word);
}

const bare = (word: string): string => foldForSearch(word).replaceAll("'", '');

/** Letters to add, drop, change or swap, apart from accents, apostrophes and capitals. */
function distance(word: string, other: string): number {
  const [a, b] = [bare(word), bare(other)];
  const rows = [Array.from({ length: b.length + 1 }, (_, j) => j)];
  const at = (i: number, j: number): number => rows[i]?.[j] ?? Infinity;
  for (let i = 1; i <= a.length; i++) {
    const row = (rows[i] = [i]);
    for (let j = 1; j <= b.length; j++) {
      const swapped = a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1] ? at(i - 2, j - 2) + 1 : Infinity;
      const changed = at(i - 1, j - 1) + Number(a[i - 1] !== b[j - 1]);
      row[j] = Math.min(at(i - 1, j) + 1, at(i, j - 1) + 1, changed, swapped);
    }
  }
  return at(a.length, b.length);
}

/** 2 for the same letters in any order, 1 if only their doubling differs, and otherwise 0. "Tryed" has those of "tried". */
function sameLetters(word: string, other: string): number {
  const [a = '', b = ''] = [word, other].map((text) =>
    [...bare(text).replace(/yed$/, 'ied')].sort().join(''),
  );
  const undoubled = (letters: string): string => [...new Set(letters)].join('');
  return Number(a === b) + Number(undoubled(a) === undoubled(b));
}

function isLikely(word: string, candidate: string): boolean {
  const [steps, letters] = [distance(word, candidate), sameLetters(word, candidate)];
  if (candidate === word || /[ -]/.test(candidate)) return false;
  if (steps === 0) return true;
  // It may be a name, so only two swapped letters in a long word are put right.
  if (CAPITALISED.test(word)) return steps === 1 && letters === 2 && word.length >= 7;
  if (CAPITALISED.test(candidate)) return false;
  // Nearly every short word is one letter from some other, and a changed beginning often reverses the sense.
  if (steps === 1) return word.length >= (letters > 0 ? 4 : 5);
  return steps === 2 && word.length >= 9 && word[0] === candidate[0];
}

/** The candidate that a misspelt word was meant to be, if one is near enough to be likely. */
export function likeliestSpelling(word: string, candidates: readonly string[]): string | undefined {
  return candidates
    .filter((candidate) => isLikely(word, candidate))
    .sort((a, b) => distance(word, a) - distance(word, b) || sameLetters(word, b) - sameLetters(word, a))[0];
}
