import { primaryLanguage, timeField, type DueCards, type DueQuery } from '@sle/core';
import { and, eq, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { decodeCursor, pageFrom } from '../../platform/cursor';
import type { Database } from '../../platform/db';
import { openCollection } from './collection';
import { ownedBy, toExpression, type ExpressionRow } from './rows';
import { cardTallies, expressions } from './tables';

/** The two halves of `inRoundOrder` of `core`, each in the words of its partial indexes. */
export const learnedCards = {
  where: sql`${expressions.intervalDays} > 0`,
  order: sql`${expressions.dueAt}, ${expressions.position}`,
};
export const newCards = {
  where: sql`${expressions.intervalDays} = 0`,
  order: sql`(${expressions.source} = 'import'), ${expressions.position}`,
};

const cursorSchema = z.tuple([z.enum(['learned', 'new', 'imported']), timeField, z.int()]);

function cursorAt({ intervalDays, source, dueAt, position }: ExpressionRow): z.infer<typeof cursorSchema> {
  return [
    intervalDays > 0 ? 'learned' : source === 'import' ? 'imported' : 'new',
    dueAt.toISOString(),
    position,
  ];
}

/**
 * Runs queries that must walk an index and stop early. Just after an import the statistics are
 * stale, and the planner would rather read and sort all of a user's cards.
 */
export function inIndexOrder<Result>(db: Database, read: (tx: Database) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select set_config('enable_sort', 'off', true), set_config('jit', 'off', true)`);
    return read(tx);
  });
}

export async function countDue(
  db: Database,
  userId: string,
  now: Date,
  lang?: string,
): Promise<Pick<DueCards, 'dueCount' | 'nextDueAt'>> {
  await openCollection(db, userId, now);
  const isDue = lte(cardTallies.dueTime, now.getTime());
  const [totals] = await db
    .select({
      dueCount: sql`coalesce(sum(${cardTallies.cards}) filter (where ${isDue}), 0)`.mapWith(Number),
      next: sql`min(${cardTallies.dueTime}) filter (where not ${isDue})`.mapWith(Number),
    })
    .from(cardTallies)
    .where(
      and(eq(cardTallies.userId, userId), lang ? eq(cardTallies.language, primaryLanguage(lang)) : undefined),
    );
  return {
    dueCount: totals?.dueCount ?? 0,
    nextDueAt: totals?.next ? new Date(totals.next).toISOString() : null,
  };
}

export async function listDue(
  { db, clock }: Context,
  userId: string,
  { lang, cursor, limit }: DueQuery,
): Promise<DueCards> {
  const now = clock.now();
  const [group, dueAt, position] = decodeCursor(cursorSchema, cursor) ?? [];
  const isPastLearned = group === 'new' || group === 'imported';
  const afterLearned = group && sql`(${learnedCards.order}) > (${dueAt}::timestamptz, ${position}::bigint)`;
  const afterNew = sql`(${newCards.order}) > (${group === 'imported'}::boolean, ${position}::bigint)`;
  const rows = await inIndexOrder(db, async (tx) => {
    const learned = isPastLearned
      ? []
      : await tx
          .select()
          .from(expressions)
          .where(and(ownedBy(userId, lang), learnedCards.where, lte(expressions.dueAt, now), afterLearned))
          .orderBy(learnedCards.order)
          .limit(limit + 1);
    if (learned.length > limit) return learned;
    const unseen = await tx
      .select()
      .from(expressions)
      .where(and(ownedBy(userId, lang), newCards.where, isPastLearned ? afterNew : undefined))
      .orderBy(newCards.order)
      .limit(limit + 1 - learned.length);
    return [...learned, ...unseen];
  });
  const { items, nextCursor } = pageFrom(rows, limit, cursorAt);
  return { items: items.map(toExpression), nextCursor, ...(await countDue(db, userId, now, lang)) };
}
