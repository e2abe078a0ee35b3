import { importLimits, Refusal, type ColumnRole, type LegacyEncoding, type PreviewQuery } from '@sle/core';
import { ANKI_COLUMNS, CSV_COLUMNS, unguardFormula } from '../formats';
import { countTitles, findHeader, guessRoles } from './columns';
import { decode } from './decode';
import { htmlToText, looksLikeHtml, withoutAnkiMarkup } from './markup';
import { splitPreamble, type Preamble } from './preamble';
import { readCommaPairs, withCardsOnLines } from './quizlet';
import { countFilled, parseRows, tooManyRows, type TableRow } from './records';
import { chooseSeparator, sampleRows } from './separator';

/** A file as a table, with what could be told about its columns. */
export interface Sheet {
  encoding: LegacyEncoding | null;
  header: TableRow | undefined;
  rows: TableRow[];
  columns: { name: string | null; role: ColumnRole }[];
  /** This app exported it, so whatever it holds is what the user saved. */
  isOwn: boolean;
  /** The text that a cell stands for. */
  clean(cell: string): string;
}

/** Far beyond any field's limit, markup included. Longer cells are not worth converting. */
const MAX_CELL_LENGTH = 100_000;

/** Also the fence around a list that was copied from a chat or from Markdown. */
const COMMENT = /^(#|```)/;

const sameCells = (a: readonly string[], b: readonly string[]): boolean =>
  a.length === b.length && a.every((cell, index) => cell === b[index]);

function readTable(text: string): { preamble: Preamble; rows: TableRow[]; declaredNames?: string[] } {
  // Where rows end in a plain line feed, a carriage return in a cell is the user's own.
  const isConverted = /^[^\r\n]*\r/.test(text);
  const { preamble, body } = splitPreamble(isConverted ? text.replace(/\r\n?/g, '\n') : text);
  const firstRow = preamble.lineCount + 1;
  const mayBeQuizlet = !preamble.isAnki && !preamble.separator;
  const lines = mayBeQuizlet ? withCardsOnLines(body) : body;
  const separator = chooseSeparator(lines, preamble.separator);
  const pairs = mayBeQuizlet && separator === ',' ? readCommaPairs(lines, firstRow) : undefined;
  return {
    preamble,
    rows: pairs ?? parseRows(lines, separator, firstRow),
    declaredNames: sampleRows(preamble.columns ?? '', separator)[0]?.map((name) => name.trim()),
  };
}

function cleanerFor({ html, isAnki }: Preamble, names: readonly string[]): Sheet['clean'] {
  if (sameCells(names, CSV_COLUMNS) && !isAnki) return unguardFormula;
  // Older versions of Anki write HTML without saying so. They write no header either, or else Front and Back.
  const mayBeHtml = isAnki || names.length === 0 || names.some((name) => /^front$/i.test(name));
  return (cell) => {
    if (cell.length > MAX_CELL_LENGTH) return cell;
    const text = withoutAnkiMarkup(isAnki ? cell : unguardFormula(cell));
    return ((html ?? (mayBeHtml && looksLikeHtml(text))) ? htmlToText(text) : text).trim();
  };
}

export function readSheet(bytes: Buffer, options: PreviewQuery): Sheet {
  const { text, encoding } = decode(bytes, options);
  const { preamble, rows: all, declaredNames } = readTable(text);
  const headerIndex = findHeader(all, options.header ?? (declaredNames && 'no'));
  const header = all[headerIndex];
  const rows = all.slice(header ? headerIndex + 1 : countTitles(all)).filter(({ cells }) => {
    const isComment = countFilled(cells) === 1 && COMMENT.test(cells[0] ?? '');
    return !isComment && !(header && sameCells(cells, header.cells));
  });
  if (rows.length > importLimits.rows) throw tooManyRows();
  if (all.length === 0 && !declaredNames) {
    throw new Refusal('invalid', 'The file is empty.', { reason: 'empty_file' });
  }

  const names = (declaredNames ?? header?.cells ?? []).slice(0, importLimits.columns);
  const filled = new Set<number>();
  for (const cells of [names, ...rows.map((row) => row.cells)]) {
    for (const [index, cell] of cells.entries()) if (cell) filled.add(index);
  }
  const free = [...filled].filter((index) => !preamble.reserved.has(index)).sort((a, b) => a - b);
  const columns = guessRoles(names, free, Math.max(-1, ...filled) + 1).map((role, index) => ({
    name: names[index] || (preamble.reserved.get(index) ?? null),
    role,
  }));
  // Saving the CSV in a legacy encoding, which can lose letters, also drops its byte-order mark.
  const isOwn = preamble.isAnki
    ? sameCells(names, ANKI_COLUMNS)
    : sameCells(names, CSV_COLUMNS) && bytes[0] === 0xef;
  return { encoding, header, rows, columns, isOwn, clean: cleanerFor(preamble, names) };
}
