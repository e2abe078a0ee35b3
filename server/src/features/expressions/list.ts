import { foldForSearch, type Expression, type ExpressionQuery, type Page } from '@sle/core';
import { and, desc, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { decodeCursor, pageFrom } from '../../platform/cursor';
import { ownedBy, toExpression } from './rows';
import { expressions } from './tables';

export async function listExpressions(
  { db }: Context,
  userId: string,
  { q, lang, cursor, limit }: ExpressionQuery,
): Promise<Page<Expression>> {
  const before = decodeCursor(z.int(), cursor);
  const rows = await db
    .select()
    .from(expressions)
    .where(
      and(
        ownedBy(userId, lang),
        // Unlike `like`, `strpos` gives %, _ and \ no meaning.
        q ? sql`strpos(${expressions.searchText}, ${foldForSearch(q)}) > 0` : undefined,
        before === undefined ? undefined : lt(expressions.position, before),
      ),
    )
    .orderBy(desc(expressions.position))
    .limit(limit + 1);
  const { items, nextCursor } = pageFrom(rows, limit, (row) => row.position);
  return { items: items.map(toExpression), nextCursor };
}
