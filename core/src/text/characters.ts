import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** The length that limits apply to: grapheme clusters, after trimming. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

export function splitCharacters(text: string): string[] {
  return collectGraphemes(text);
}

const DIGIT = /\p{Nd}/u;

/** Keeps only the digits of any script, as ASCII: `٠١٢ 345` gives `012345`. */
export function asciiDigits(text: string): string {
  let digits = '';
  for (const character of text) {
    if (!DIGIT.test(character)) continue;
    // Unicode encodes every script's digits as a run from 0 to 9.
    const codePoint = character.codePointAt(0) ?? 0;
    let distance = 0;
    while (DIGIT.test(String.fromCodePoint(codePoint - distance - 1))) distance++;
    digits += distance % 10;
  }
  return digits;
}
