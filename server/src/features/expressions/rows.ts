import { createHash } from 'node:crypto';
import {
  duplicateKey,
  idField,
  primaryLanguage,
  searchTextOf,
  type Card,
  type Expression,
  type ExpressionFields,
} from '@sle/core';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/db';
import { notFound } from '../../platform/failures';
import { expressions, expressionSaves } from './tables';

export type ExpressionRow = typeof expressions.$inferSelect;
type CardColumns = Pick<ExpressionRow, 'easeHundredths' | 'intervalDays' | 'repetitions' | 'dueAt'>;
export type ContentColumns = Pick<ExpressionRow, keyof ExpressionFields | 'fingerprint' | 'searchText'>;

export function cardColumns({ ease, intervalDays, repetitions, dueAt }: Card): CardColumns {
  return { easeHundredths: Math.round(ease * 100), intervalDays, repetitions, dueAt: new Date(dueAt) };
}

export function contentColumns(fields: ExpressionFields): ContentColumns {
  const { text, meaning, example, reading, langCode } = fields;
  return {
    text,
    meaning,
    example: example || null,
    reading: reading || null,
    langCode,
    fingerprint: createHash('sha256').update(duplicateKey(fields)).digest('base64url'),
    searchText: searchTextOf(fields),
  };
}

export function toExpression(row: ExpressionRow): Expression {
  const { id, userId, text, meaning, example, reading, langCode, source, position } = row;
  const { easeHundredths, intervalDays, repetitions, dueAt, mistake, note } = row;
  return {
    ...{ id, userId, text, meaning, example, reading, langCode, source, position },
    correction: mistake === null ? null : { original: mistake, note },
    createdAt: row.createdAt.toISOString(),
    card: { id, ease: easeHundredths / 100, intervalDays, repetitions, dueAt: dueAt.toISOString() },
  };
}

/** A deleted expression is kept only so that it can be restored. To every caller it is gone. */
export function unlessDeleted(row: ExpressionRow): Expression {
  if (row.deletedAt) throw notFound('expression');
  return toExpression(row);
}

export const languageOfRow = sql`split_part(${expressions.langCode}, '-', 1)`;

/** A user's expressions, optionally those of one language in any of its variants. */
export function ownedBy(userId: string, lang?: string): SQL | undefined {
  return and(
    eq(expressions.userId, userId),
    isNull(expressions.deletedAt),
    lang ? eq(languageOfRow, primaryLanguage(lang)) : undefined,
  );
}

/** Finds one of the user's expressions, even a deleted one, by its id or by a `clientId` that saved it. */
export async function requireRow(db: Database, userId: string, name: string): Promise<ExpressionRow> {
  const id = idField.safeParse(name).data ?? null;
  const savedAs = db
    .select({ id: expressionSaves.expressionId })
    .from(expressionSaves)
    .where(and(eq(expressionSaves.userId, userId), eq(expressionSaves.clientId, name)));
  // The owner is checked outside the query, whose plan is then the primary key whatever the statistics say.
  const rows = await db
    .select()
    .from(expressions)
    .where(sql`${expressions.id} = any(array[${id}::uuid, (${savedAs})])`);
  const owned = rows.filter((row) => row.userId === userId);
  const row = owned.find((candidate) => candidate.id === id) ?? owned[0];
  if (!row) throw notFound('expression');
  return row;
}

export async function findDuplicate(
  tx: Database,
  userId: string,
  { fingerprint }: ContentColumns,
): Promise<ExpressionRow | undefined> {
  const [row] = await tx
    .select()
    .from(expressions)
    .where(and(eq(expressions.userId, userId), eq(expressions.fingerprint, fingerprint)));
  return row;
}
