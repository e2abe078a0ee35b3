import type { ColumnRole, PreviewQuery } from '@sle/core';
import { languageNamed } from './language-names';
import { countFilled, type TableRow } from './records';

const NAMES = {
  text: ['text', 'expression', 'front', 'word', 'term'],
  meaning: ['meaning', 'back', 'translation', 'definition'],
  example: ['example', 'examplesentence'],
  reading: ['reading', 'kana', 'furigana', 'pinyin'],
  language: ['language', 'lang', 'langcode', 'languagecode'],
} satisfies Record<Exclude<ColumnRole, 'unused'>, string[]>;

const ROLES = new Map(
  Object.entries(NAMES).flatMap(([role, names]) => names.map((name) => [name, role as ColumnRole])),
);

const BOOKKEEPING = /^(#|no\.?|id|guid|tags?|deck|note ?type|level|date)$/i;

const MAX_TITLE_ROWS = 20;

/** Reads `Meaning`, `MEANINGS:` and `meaning (English)` alike. */
function roleNamed(name: string): ColumnRole | undefined {
  const word = name
    .slice(0, 60)
    .toLowerCase()
    .replace(/\(.*|[\s_:*#"-]/g, '');
  return ROLES.get(word) ?? ROLES.get(word.replace(/s$/, ''));
}

/** One known name is not enough: `word,palabra` is a card. */
export function namesColumns(cells: readonly string[]): boolean {
  return new Set(cells.map(roleNamed).filter(Boolean)).size >= 2;
}

/** `Spanish,Translation` or `Hanzi,Pinyin,English`, which no card would hold. */
function namesColumnAndLanguage({ cells }: TableRow): boolean {
  return cells.some(roleNamed) && cells.some(languageNamed);
}

/** The index of the header among the rows, or -1. */
export function findHeader(rows: readonly TableRow[], wish: PreviewQuery['header']): number {
  if (wish === 'no') return -1;
  const index = rows.slice(0, MAX_TITLE_ROWS).findIndex(({ cells }) => namesColumns(cells));
  const header = rows[index];
  if (!header) {
    const first = rows.find(({ cells }) => countFilled(cells) >= 2);
    return first && (wish === 'yes' || namesColumnAndLanguage(first)) ? rows.indexOf(first) : -1;
  }

  // `front,back` below `up,down` and `left,right` is one more card.
  const followsCards =
    index >= 2 &&
    rows[index - 1]?.row === header.row - 1 &&
    rows.slice(0, index).every(({ cells }) => countFilled(cells) === countFilled(header.cells));
  return followsCards && wish !== 'yes' ? -1 : index;
}

/** Without a header, only an empty row below them tells titles from expressions that lack a meaning. */
export function countTitles(rows: readonly TableRow[]): number {
  const first = rows.slice(0, MAX_TITLE_ROWS).findIndex(({ cells }) => countFilled(cells) >= 2);
  const [above, below] = [rows[first - 1], rows[first]];
  return above && below && below.row - above.row > 1 ? first : 0;
}

/** Roles by name. Text and meaning that no name gives take the first columns that are `free`. */
export function guessRoles(names: readonly string[], free: readonly number[], width: number): ColumnRole[] {
  const roles = new Array<ColumnRole>(width).fill('unused');
  for (const [index, name] of names.slice(0, width).entries()) {
    const role = roleNamed(name);
    if (role && !roles.includes(role)) roles[index] = role;
  }
  for (const role of ['text', 'meaning'] as const) {
    const index = free.find((at) => roles[at] === 'unused' && !BOOKKEEPING.test(names[at] ?? ''));
    if (index !== undefined && !roles.includes(role)) roles[index] = role;
  }
  return roles;
}
