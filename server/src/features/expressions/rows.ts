import { idField, primaryLanguage, type Card, type Expression } from '@sle/core';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { takeTurns, type Database } from '../../platform/db';
import { notFound } from '../../platform/failures';
import { expressions, expressionSaves } from './tables';

export type ExpressionRow = typeof expressions.$inferSelect;
type CardColumns = Pick<ExpressionRow, 'easeHundredths' | 'intervalDays' | 'repetitions' | 'dueAt'>;

export function cardColumns({ ease, intervalDays, repetitions, dueAt }: Card): CardColumns {
  return { easeHundredths: Math.round(ease * 100), intervalDays, repetitions, dueAt: new Date(dueAt) };
}

export function toExpression(row: ExpressionRow): Expression {
  const { id, userId, text, meaning, example, reading, langCode, source, intervalDays, repetitions } = row;
  const card = {
    id,
    ease: row.easeHundredths / 100,
    intervalDays,
    repetitions,
    dueAt: row.dueAt.toISOString(),
  };
  const createdAt = row.createdAt.toISOString();
  return { id, userId, text, meaning, example, reading, langCode, source, createdAt, card };
}

/** A user's expressions, optionally those of one language in any of its variants. */
export function ownedBy(userId: string, lang?: string): SQL | undefined {
  return and(
    eq(expressions.userId, userId),
    lang ? sql`split_part(${expressions.langCode}, '-', 1) = ${primaryLanguage(lang)}` : undefined,
  );
}

/** Finds one of the user's expressions by its id or by a `clientId` that saved it. */
export async function requireExpression(db: Database, userId: string, name: string): Promise<ExpressionRow> {
  const id = idField.safeParse(name).data;
  const savedAs = db
    .select({ id: expressionSaves.expressionId })
    .from(expressionSaves)
    .where(and(eq(expressionSaves.userId, userId), eq(expressionSaves.clientId, name)));
  const rows = await db
    .select()
    .from(expressions)
    .where(
      and(
        ownedBy(userId),
        or(id ? eq(expressions.id, id) : undefined, eq(expressions.id, sql`(${savedAs})`)),
      ),
    );
  const row = rows.find((candidate) => candidate.id === id) ?? rows[0];
  if (!row) throw notFound('expression');
  return row;
}

/** A transaction in which none of the user's other devices changes their expressions. */
export function changeExpressions<Result>(
  { db }: Context,
  userId: string,
  change: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await takeTurns(tx, `expressions ${userId}`);
    return change(tx);
  });
}
