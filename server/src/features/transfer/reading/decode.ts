import { isUtf8 } from 'node:buffer';
import { Refusal, type LegacyEncoding, type PreviewQuery } from '@sle/core';
import iconv from 'iconv-lite';
import { readsAsWestern } from './garbled';

// Zip (.xlsx, .ods, .apkg), Excel 97, PDF and RTF.
const OTHER_FORMAT = /^(PK\x03\x04|\xd0\xcf\x11\xe0|%PDF-|\{\\rtf)/;
const BYTE_ORDER_MARKS = { 'utf-8': '\xef\xbb\xbf', 'utf-16le': '\xff\xfe', 'utf-16be': '\xfe\xff' };
const CONTROLS = /[\0-\x08\x0e-\x19]/g;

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

  const marked = Object.entries(BYTE_ORDER_MARKS).find(([, mark]) => start.startsWith(mark))?.[0];
  const unicode = marked ?? (isUtf8(bytes) ? 'utf-8' : undefined);
  const legacy = named ?? 'windows-1252';
  const text = iconv.decode(bytes, unicode ?? legacy);
  if ((text.slice(0, 4096).match(CONTROLS)?.length ?? 0) > 8) throw notText();
  if (unicode) return { text, encoding: null };

  if (named ? text.includes('\ufffd') : !readsAsWestern(text, lang)) {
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
