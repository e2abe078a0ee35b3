// Letters whose accent or ligature Unicode does not decompose.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  œ: 'oe',
  æ: 'ae',
  ς: 'σ',
  '’': "'",
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

// Only Latin, Greek and Cyrillic use this block; Indic, Thai and kana marks tell words apart and stay.
const ACCENTS = /[\u0300-\u036f]/g;

/** The form in which text is searched: without case, width or European accents. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNDECOMPOSED, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .normalize('NFC');
}
