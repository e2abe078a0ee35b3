import type { ExportFormat, ExpressionFields } from '@sle/core';
import { stringify } from 'csv-stringify/sync';

export const CSV_COLUMNS = ['text', 'meaning', 'example', 'reading', 'language'];
/** Anki fills a note's fields from the columns of the same name. */
export const ANKI_COLUMNS = ['Front', 'Back', 'Example', 'Reading', 'Language'];

// What a spreadsheet would calculate. Apostrophes before it are included, so that the guard can be undone.
const FORMULA = /^'*[=+\-@＝＋－＠]/;

const guardFormula = (cell: string): string => (FORMULA.test(cell) ? `'${cell}` : cell);

export const unguardFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

const NAMED_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };
// HTML's own characters, white space that it would collapse, and the starts of sounds, clozes, comments and formulas.
const UNSAFE_IN_ANKI = /[&<>"\n\r\t]|(?<=\s) | (?=\n)|\[(?=sound:|\/?anki:)|\{(?=\{)|^[#=+\-@＝＋－＠]/gi;

const toHtml = (cell: string): string =>
  cell.replace(UNSAFE_IN_ANKI, (unsafe) => NAMED_ENTITIES[unsafe] ?? `&#${unsafe.charCodeAt(0)};`);

function cellsOf({ text, meaning, example, reading, langCode }: ExpressionFields): string[] {
  return [text, meaning, example ?? '', reading ?? '', langCode];
}

interface Writer {
  start: string;
  rows(expressions: readonly ExpressionFields[]): string;
}

export const writers: Record<ExportFormat, Writer> = {
  csv: {
    // Without the byte-order mark, Excel reads the file in a legacy encoding.
    start: `\ufeff${CSV_COLUMNS.join(',')}\n`,
    rows: (expressions) =>
      stringify(
        expressions.map((expression) => cellsOf(expression).map(guardFormula)),
        { quoted_match: /[;\t\r]/ },
      ),
  },
  anki: {
    // Unless a tags column is named, Anki takes the first spare one, and would make tags of the example.
    start: [
      '#separator:tab',
      '#html:true',
      '#notetype:Basic',
      `#columns:${ANKI_COLUMNS.join('\t')}`,
      `#tags column:${ANKI_COLUMNS.indexOf('Language') + 1}\n`,
    ].join('\n'),
    rows: (expressions) =>
      stringify(
        expressions.map((expression) => cellsOf(expression).map(toHtml)),
        { delimiter: '\t' },
      ),
  },
};
