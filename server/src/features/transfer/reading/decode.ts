import { isUtf8 } from 'node:buffer';
import { primaryLanguage, Refusal, type LegacyEncoding, type PreviewQuery } from '@sle/core';
import iconv from 'iconv-lite';
import { MISDECODED } from './garbled';

// Zip (.xlsx, .ods, .apkg), Excel 97, PDF and RTF.
const OTHER_FORMAT = /^(PK\x03\x04|\xd0\xcf\x11\xe0|%PDF-|\{\\rtf)/;
const UNICODE_SIGNS = [
  ['utf-8', /^\xef\xbb\xbf/],
  ['utf-32', /^(\xff\xfe\0\0|\0\0\xfe\xff)/],
  ['utf-16', /^(\xff\xfe|\xfe\xff)/],
  // Without a byte-order mark, UTF-16 shows by the zero bytes in its separators and line ends.
  ['utf-16le', /^(?:[^]{2})*?[\t,;]\0(?:[^]{2})*?[\r\n]\0|^(?:[^\0]\0){3}/],
  ['utf-16be', /^(?:[^]{2})*?\0[\t,;](?:[^]{2})*?\0[\r\n]|^(?:\0[^\0]){3}/],
] as const;
const CONTROLS = /[\0-\x08\x0e-\x19]/g;

const WESTERN_LANGUAGES = new Set(
  'af br ca da de en es et eu fi fo fr ga gd gl id is it la lb ms nb nl nn no oc pt sv sw tl fil'.split(' '),
);

// Any bytes decode as Windows-1252. These are what other encodings look like when they do.
const NOT_WESTERN = [
  MISDECODED,
  /[^\0-\x7fÀ-ÿŒœ\xa0¡¿«»‘’“”„–—…€£¥¢°ºª§©®™•·´½¼¾²³±µ]/,
  /\p{L}[¡¿£¥¢°º§©®™•½¼¾²³±«»€]\p{L}|[¥³¾]\p{L}|\p{L}{3}[³¿]/u,
  /[À-ÿ]{4}|(?<!\p{L})(?!çà)[À-ÿ]{2,}(?!\p{L})/u,
  /[ýþðÝÞÐ]|[ìù]\p{L}|(?<!\p{L})è\p{L}[aeiou]|õ(?![ei])/u,
];

function isSurelyWestern(text: string, lang: string | undefined): boolean {
  const fitsLanguage = lang === undefined || WESTERN_LANGUAGES.has(primaryLanguage(lang));
  return fitsLanguage && !NOT_WESTERN.some((sign) => sign.test(text));
}

function unicodeEncodingOf(bytes: Buffer, start: string): string | undefined {
  return UNICODE_SIGNS.find(([, sign]) => sign.test(start))?.[0] ?? (isUtf8(bytes) ? 'utf-8' : undefined);
}

function notText(): Refusal {
  return new Refusal(
    'invalid',
    'This is not a text file. Save a spreadsheet as "CSV UTF-8", or export from Anki as "Notes in Plain Text".',
    { reason: 'not_text' },
  );
}

export interface Decoded {
  text: string;
  /** Null for Unicode. */
  encoding: LegacyEncoding | null;
}

export function decode(bytes: Buffer, { lang, encoding: named }: PreviewQuery): Decoded {
  const start = bytes.toString('latin1', 0, 4096);
  if (OTHER_FORMAT.test(start)) throw notText();

  const unicode = unicodeEncodingOf(bytes, start);
  const legacy = named ?? 'windows-1252';
  const text = iconv.decode(bytes, unicode ?? legacy);
  if ((text.slice(0, 4096).match(CONTROLS)?.length ?? 0) > 8) throw notText();
  if (unicode) return { text, encoding: null };

  if (named ? text.includes('\ufffd') : !isSurelyWestern(text, lang)) {
    const cause = named
      ? `is not in the encoding ${named}`
      : 'is not Unicode, and its encoding cannot be told';
    throw new Refusal(
      'invalid',
      `The file ${cause}. Save it as "CSV UTF-8", or name its encoding, as in encoding=windows-1251.`,
      { reason: 'unknown_encoding' },
    );
  }
  return { text, encoding: legacy };
}
