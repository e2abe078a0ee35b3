import { z } from 'zod';
import { clientIdField } from '../api/fields';
import { languageField } from '../catalog/fields';

export const importLimits = { bytes: 10 * 1024 * 1024, rows: 50_000, columns: 100 } as const;

export const columnRoles = ['text', 'meaning', 'example', 'reading', 'language', 'unused'] as const;
export type ColumnRole = (typeof columnRoles)[number];

/** What spreadsheets save as plain "CSV", by the computer's region. Unicode files need no naming. */
export const legacyEncodings = [
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-874',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
] as const;
export type LegacyEncoding = (typeof legacyEncodings)[number];

export const skipReasons = [
  'missing_text',
  'missing_meaning',
  'too_long',
  'unknown_language',
  'extra_cells',
  'garbled',
] as const;
export type SkipReason = (typeof skipReasons)[number];

export const exportFormats = ['csv', 'anki'] as const;
export type ExportFormat = (typeof exportFormats)[number];

export const exportFiles = {
  csv: { name: 'expressions.csv', mimeType: 'text/csv' },
  anki: { name: 'expressions-anki.txt', mimeType: 'text/plain' },
} as const satisfies Record<ExportFormat, object>;

/** Text and meaning each need a column, and no field can have two. */
export function areUsableRoles(roles: readonly ColumnRole[]): boolean {
  const used = roles.filter((role) => role !== 'unused');
  return used.includes('text') && used.includes('meaning') && new Set(used).size === used.length;
}

/** Gives a column a role, and takes that role from the column that had it. */
export function assignRole(roles: readonly ColumnRole[], column: number, role: ColumnRole): ColumnRole[] {
  const previous = roles[column] ?? 'unused';
  return roles.map((other, index) =>
    index === column ? role : other === role && role !== 'unused' ? previous : other,
  );
}

export const previewQuery = z.object({
  lang: languageField.optional().describe('The language of rows that name none'),
  encoding: z.enum(legacyEncodings).optional().describe('For a file that is not Unicode'),
  header: z.enum(['yes', 'no']).optional().describe('Whether a row names the columns; detected if missing'),
});
export type PreviewQuery = z.infer<typeof previewQuery>;

export const importQuery = previewQuery.extend({
  columns: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum(columnRoles)).max(importLimits.columns))
    .refine(areUsableRoles, 'Name one column for text, one for meaning, and no field twice')
    .optional()
    .describe(`Each column's role in order, separated by commas: ${columnRoles.join(', ')}`),
  clientId: clientIdField.optional().describe('A name by which to ask for the progress'),
});
export type ImportQuery = z.infer<typeof importQuery>;

export const importPreviewSchema = z.object({
  rows: z.int().describe('Without empty rows, titles and the header'),
  headerRow: z.int().nullable().describe('The row that names the columns; those above it are left out'),
  encoding: z.enum(legacyEncodings).nullable().describe('Null for Unicode'),
  columns: z.array(
    z.object({
      name: z.string().nullable(),
      role: z.enum(columnRoles),
      samples: z.array(z.string()).describe('Its cells in the first rows, as they would be saved, shortened'),
    }),
  ),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importReportSchema = z.object({
  added: z.int(),
  duplicates: z.int().describe('Rows that repeat a saved expression or an earlier row'),
  skipped: z.array(
    z.object({
      row: z.int().describe('As a spreadsheet numbers it, from 1'),
      reason: z.enum(skipReasons),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const importProgressSchema = z.object({
  done: z.int(),
  total: z.int().describe('Rows in the file, or 0 until the first are saved'),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;
