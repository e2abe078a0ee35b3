import { foldForSearch } from '@sle/core';

const CHAT_WORDS =
  /^(?:lol|lmao|omg|btw|idk|tbh|imo|pls|plz|thx|ok|okey|xd|mdr|ptdr|tqm|porfa|finde|vlw|wow|(?:rs)+|a?(?:[hjх][aeiаеи]){2,}[hjх]?)$|(\p{L})\1\1/iu;

/** Laughter, drawn-out words, numbers, acronyms and chat shorthand, which are spelt that way on purpose. */
export function isDeliberate(word: string): boolean {
  return CHAT_WORDS.test(word) || /\p{N}|.\p{Lu}/u.test(word);
}

const bare = (word: string): string => foldForSearch(word).replaceAll("'", '');

/** Letters to add, drop, change or swap, apart from accents, apostrophes and capitals. */
export function distance(word: string, other: string): number {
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

/** 2 for the same letters in any order, 1 if only their doubling differs, and otherwise 0. */
function sameLetters(word: string, other: string): number {
  const [a = '', b = ''] = [word, other].map((text) => [...bare(text)].sort().join(''));
  const undoubled = (letters: string): string => [...new Set(letters)].join('');
  return Number(a === b) + Number(undoubled(a) === undoubled(b));
}

/**
 * The candidate that a misspelt word was meant to be, if one is near enough to be likely.
 * A capitalised word may be a name, so it may only gain accents or have a slip of the fingers undone.
 */
export function likeliestSpelling(word: string, candidates: readonly string[]): string | undefined {
  const mayBeName = /^\p{Lu}/u.test(word);
  const allowed = word.length < (mayBeName ? 6 : 4) ? 0 : word.length < 9 || mayBeName ? 1 : 2;
  return candidates
    .filter((candidate) => candidate !== word && !/[ -]/.test(candidate))
    .map((candidate) => ({
      candidate,
      steps: distance(word, candidate),
      slip: sameLetters(word, candidate),
    }))
    .filter(({ steps, slip }) => steps <= allowed && (slip > 0 || !mayBeName))
    .filter(({ candidate, steps }) => mayBeName || steps === 0 || !/^\p{Lu}/u.test(candidate))
    .sort((a, b) => a.steps - b.steps || b.slip - a.slip)[0]?.candidate;
}
