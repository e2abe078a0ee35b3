import { timeField, type DueCards, type DueQuery } from '@sle/core';
import { and, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { decodeCursor, pageFrom } from '../../platform/cursor';
import type { Database } from '../../platform/db';
import { ownedBy, toExpression } from './rows';
import { expressions } from './tables';

const isNew = sql`(${expressions.intervalDays} = 0)`;
const reviewOrder = sql`${isNew}, ${expressions.dueAt}, ${expressions.position}`;
const cursorSchema = z.tuple([z.boolean(), timeField.transform((time) => new Date(time)), z.int()]);

/** `isDue` of `core`, as a condition on rows. */
function dueBy(now: Date): SQL {
  return sql`(${isNew} or ${expressions.dueAt} <= ${now.toISOString()}::timestamptz)`;
}

export async function countDue(
  db: Database,
  userId: string,
  now: Date,
  lang?: string,
): Promise<Pick<DueCards, 'dueCount' | 'nextDueAt'>> {
  const [totals] = await db
    .select({
      dueCount: sql`count(*) filter (where ${dueBy(now)})`.mapWith(Number),
      nextDueAt: sql`min(${expressions.dueAt}) filter (where not ${dueBy(now)})`.mapWith(expressions.dueAt),
    })
    .from(expressions)
    .where(ownedBy(userId, lang));
  return { dueCount: totals?.dueCount ?? 0, nextDueAt: totals?.nextDueAt?.toISOString() ?? null };
}

/** Learned cards come first, longest overdue first, since those are the ones being forgotten. */
export async function listDue(
  { db, clock }: Context,
  userId: string,
  { lang, cursor, limit }: DueQuery,
): Promise<DueCards> {
  const now = clock.now();
  const after = decodeCursor(cursorSchema, cursor);
  const rows = await db
    .select()
    .from(expressions)
    .where(
      and(
        ownedBy(userId, lang),
        dueBy(now),
        after &&
          sql`(${reviewOrder}) > (${after[0]}::boolean, ${after[1].toISOString()}::timestamptz, ${after[2]}::bigint)`,
      ),
    )
    .orderBy(reviewOrder)
    .limit(limit + 1);
  const { items, nextCursor } = pageFrom(rows, limit, (row) => [
    row.intervalDays === 0,
    row.dueAt,
    row.position,
  ]);
  return { items: items.map(toExpression), nextCursor, ...(await countDue(db, userId, now, lang)) };
}
