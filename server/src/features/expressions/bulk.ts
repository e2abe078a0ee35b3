import { randomUUID } from 'node:crypto';
import { newCard, tallyOf, type Expression, type ExpressionFields } from '@sle/core';
import { and, gt, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { addToTallies, changeCollection } from './collection';
import { inIndexOrder } from './due';
import { cardColumns, contentColumns, ownedBy, toExpression } from './rows';
import { expressions } from './tables';

const PAGE_SIZE = 500;

/** Saves valid rows in their order, in one statement. Gives for each whether it was added or is a duplicate. */
export function addImported(
  { db, clock }: Context,
  userId: string,
  rows: readonly ExpressionFields[],
): Promise<boolean[]> {
  const batch = rows.map((fields) => ({ id: randomUUID(), ...contentColumns(fields) }));
  return changeCollection(db, userId, clock.now(), async (change) => {
    const card = newCard('', change.now);
    const { easeHundredths, intervalDays, repetitions } = cardColumns(card);
    const { rows: inserted } = await change.tx.execute<{ id: string }>(sql`
      insert into expressions (id, text, meaning, example, reading, lang_code, fingerprint, search_text,
        user_id, source, revision, created_at, due_at, ease_hundredths, interval_days, repetitions)
      select batch.*, ${userId}::uuid, 'import', ${change.revision}::bigint, ${card.dueAt}::timestamptz,
        ${card.dueAt}::timestamptz, ${easeHundredths}::int, ${intervalDays}::int, ${repetitions}::int
      from json_to_recordset(${JSON.stringify(batch)}::text::json) as batch (id uuid, text text, meaning text,
        example text, reading text, "langCode" text, fingerprint text, "searchText" text)
      on conflict (user_id, fingerprint) do nothing
      returning id`);
    const added = new Set(inserted.map(({ id }) => id));
    const tallies = batch
      .filter(({ id }) => added.has(id))
      .map(({ langCode }) => tallyOf({ langCode, card }));
    await addToTallies(change, tallies);
    return batch.map(({ id }) => added.has(id));
  });
}

/** All of a user's expressions, oldest first, in pages small enough not to hold up other requests. */
export async function* pagesOfExpressions(
  { db }: Context,
  userId: string,
  lang?: string,
): AsyncGenerator<Expression[]> {
  for (let after = 0; ;) {
    const rows = await inIndexOrder(db, (tx) =>
      tx
        .select()
        .from(expressions)
        .where(and(ownedBy(userId, lang), gt(expressions.position, after)))
        .orderBy(expressions.position)
        .limit(PAGE_SIZE),
    );
    const last = rows.at(-1);
    if (!last) return;
    yield rows.map(toExpression);
    after = last.position;
  }
}
