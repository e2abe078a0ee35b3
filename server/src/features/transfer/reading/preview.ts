import { splitCharacters, type ImportPreview } from '@sle/core';
import type { Sheet } from './sheet';

const SAMPLE_ROWS = 5;
const SAMPLE_LENGTH = 80;

function shorten(text: string): string {
  const start = splitCharacters(text.slice(0, SAMPLE_LENGTH * 10))
    .slice(0, SAMPLE_LENGTH)
    .join('');
  return start.length < text.length ? `${start}…` : text;
}

export function previewOf({ rows, header, encoding, columns, clean }: Sheet): ImportPreview {
  // A wrong legacy encoding shows only in rows with more than ASCII.
  const telling = encoding ? rows.filter(({ cells }) => /[^\0-\x7f]/.test(cells.join(''))) : [];
  const samples = (telling.length > 0 ? telling : rows).slice(0, SAMPLE_ROWS);
  return {
    rows: rows.length,
    headerRow: header?.row ?? null,
    encoding,
    columns: columns.map(({ name, role }, index) => ({
      name: name && shorten(name),
      role,
      samples: samples.map(({ cells }) => shorten(clean(cells[index] ?? ''))),
    })),
  };
}
