import type { Correction, Message } from '@sle/core';
import { inArray } from 'drizzle-orm';
import type { Database } from '../../platform/db';
import { corrections, type messages } from './tables';

type MessageRow = typeof messages.$inferSelect;
type CorrectionRow = typeof corrections.$inferSelect;

export function showCorrection({ rev: _rev, createdAt, ...row }: CorrectionRow): Correction {
  return { ...row, createdAt: createdAt.toISOString() };
}

/** A hidden message keeps its place but shows neither its text nor corrections, which quote it. */
export function showMessage(row: MessageRow, ofMessage: readonly CorrectionRow[] = []): Message {
  const hidden = row.state === 'hidden';
  return {
    ...row,
    text: hidden ? '' : row.text,
    createdAt: row.createdAt.toISOString(),
    corrections: hidden ? [] : ofMessage.map(showCorrection),
  };
}

/** Reads the corrections of all the rows at once, and gives the function that shows any one of them. */
export async function withCorrections(
  db: Database,
  rows: readonly MessageRow[],
): Promise<(row: MessageRow) => Message> {
  const ids = rows.map(({ id }) => id);
  const found = await db
    .select()
    .from(corrections)
    .where(inArray(corrections.targetId, ids))
    .orderBy(corrections.rev);
  return (row) =>
    showMessage(
      row,
      found.filter(({ targetId }) => targetId === row.id),
    );
}
