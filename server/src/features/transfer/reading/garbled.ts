import { primaryLanguage } from '@sle/core';

/** UTF-8 that some program read as Windows-1252: `cafÃ©`, `donâ€™t`, and the like in Cyrillic and kana. */
const MISDECODED = /Ã[¡-ª¬-º¼Ÿ]|â€|Â[¡¿]|ã[\x81‚ƒ]|(?:[ÐÑ][\x80-¿Œ-™]){2}/;

// Control codes, and the sign for a byte that could not be decoded.
const NOT_WRITING = /[\0-\x08\x0e-\x1f\ufffd]/;

// What is left of a word whose letters the file's encoding did not have: `???` or `n? h?o`, but no web address.
const LOST_LETTERS = /^\?[? ]*\?$|(?<![^\s\p{L}])\?+\p{Ll}(?![\w-]*=)/u;

/** Whether a cell was damaged before it got here. */
export function isGarbled(cell: string): boolean {
  return NOT_WRITING.test(cell) || MISDECODED.test(cell) || LOST_LETTERS.test(cell);
}

const WESTERN_LANGUAGES = new Set(
  'af br ca da de en es et eu fi fo fr ga gd gl id is it la lb ms nb nl nn no oc pt sv sw tl fil'.split(' '),
);

// Any bytes decode as Windows-1252. These are what other encodings look like when they do.
const NOT_WESTERN = [
  MISDECODED,
  /[^\0-\x7fÀ-ÿŒœ\xa0¡¿«»‘’“”„–—…€£¥¢°ºª§©®™•·´½¼¾²³±µ]/,
  /\p{L}[¡¿£¥¢°º§©®™•½¼¾²³±«»€]\p{L}|[¥³¾]\p{L}|\p{L}{3}[³¿]/u,
  /[À-ÿ]{4}|(?<!\p{L})(?!çà)[À-ÿ]{2,}(?!\p{L})/u,
  /[ýþðÝÞÐ]|[ìù]\p{L}|(?<!\p{L})è(?![mr]es?$)\p{L}[aeiou]|õ(?![ei])/u,
];
/** Western writing has a few such words too: a name, a typing slip, a rare sign. */
const ODD_WORDS_ALLOWED = 1 / 20;

/** Whether text that was read as Windows-1252 came out as writing. */
export function readsAsWestern(text: string, lang: string | undefined): boolean {
  if (lang !== undefined && !WESTERN_LANGUAGES.has(primaryLanguage(lang))) return false;
  const accented = text.split(/[^A-Za-z\x80-\uffff]+/).filter((word) => /[^A-Za-z]/.test(word));
  const odd = accented.filter((word) => NOT_WESTERN.some((sign) => sign.test(word)));
  return odd.length <= accented.length * ODD_WORDS_ALLOWED;
}
