import {
  areUsableRoles,
  expressionFieldsSchema,
  Refusal,
  type ColumnRole,
  type ExpressionFields,
  type ImportQuery,
  type ImportReport,
  type SkipReason,
} from '@sle/core';
import { isGarbled } from './garbled';
import { languageNamed } from './language-names';
import { usualWidth } from './records';
import type { Sheet } from './sheet';

export type SkippedRow = ImportReport['skipped'][number];

function checkRoles(roles: readonly ColumnRole[], lang: string | undefined): void {
  if (roles.length < 2) {
    throw new Refusal(
      'invalid',
      'Only one column was found. Put a tab, comma or semicolon between each expression and its meaning.',
      { reason: 'one_column' },
    );
  }
  if (!areUsableRoles(roles)) {
    const missing = roles.includes('text') ? 'meaning' : 'text';
    throw new Refusal('invalid', `No column holds the ${missing}. Name one "${missing}" in the header.`, {
      reason: 'missing_column',
    });
  }
  if (!lang && !roles.includes('language')) {
    throw new Refusal('invalid', 'The file has no language column, so name its language, as in lang=es.');
  }
}

/** For each row of a sheet, its expression or why it gives none. */
export function* entriesOf(
  sheet: Sheet,
  { lang, columns }: ImportQuery,
): Generator<ExpressionFields | SkippedRow> {
  const roles = columns ?? sheet.columns.map(({ role }) => role);
  checkRoles(roles, lang);
  const headerWidth = sheet.header?.cells.length ?? Infinity;
  const rowsFitHeader = usualWidth(sheet.rows.map(({ cells }) => cells)) <= headerWidth;

  function read(cells: readonly string[]): ExpressionFields | SkipReason {
    // A separator that was not quoted has pushed the row's cells under the wrong names.
    if (rowsFitHeader && cells.slice(headerWidth).some(Boolean)) return 'extra_cells';
    const cell = (role: ColumnRole): string => sheet.clean(cells[roles.indexOf(role)] ?? '');
    const typed = {
      text: cell('text'),
      meaning: cell('meaning'),
      example: cell('example') || null,
      reading: cell('reading') || null,
    };
    if (!typed.text) return 'missing_text';
    if (!typed.meaning) return 'missing_meaning';
    if (!sheet.isOwn && Object.values(typed).some((value) => value && isGarbled(value))) return 'garbled';

    const language = cell('language');
    const checked = expressionFieldsSchema.safeParse({
      ...typed,
      langCode: language ? (languageNamed(language) ?? language.replaceAll('_', '-')) : lang,
    });
    if (checked.success) return checked.data;
    const [issue] = checked.error.issues;
    if (issue?.path[0] === 'langCode') return 'unknown_language';
    return issue?.code === 'too_big' ? 'too_long' : 'garbled';
  }

  for (const { row, cells } of sheet.rows) {
    const entry = read(cells);
    yield typeof entry === 'string' ? { row, reason: entry } : entry;
  }
}
