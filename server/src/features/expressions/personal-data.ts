import type { Expression } from '@sle/core';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { arrayOf } from '../../platform/db';
import type { PersonalData } from '../../platform/user-content';
import { pagesOfExpressions } from './bulk';
import { toExpression } from './rows';
import { cardTallies, collections, expressions, expressionSaves, reviews, reviewUndos } from './tables';

const ERASED_AT_ONCE = 500;

export function expressionsData(context: Context): PersonalData {
  const { db } = context;

  function gradesOf(page: Expression[]): Promise<object[]> {
    const { expressionId, clientId, grade, reviewedAt, utcOffsetMinutes } = reviews;
    const undone = sql<boolean>`${reviewUndos.clientId} is not null`;
    return db
      .select({ expressionId, grade, reviewedAt, utcOffsetMinutes, undone })
      .from(reviews)
      .leftJoin(
        reviewUndos,
        and(eq(reviewUndos.expressionId, expressionId), eq(reviewUndos.clientId, clientId)),
      )
      .where(
        sql`${expressionId} = any(${arrayOf(
          'uuid',
          page.map(({ id }) => id),
        )})`,
      )
      .orderBy(reviewedAt);
  }

  return {
    async export(userId) {
      const pages: Expression[][] = [];
      for await (const page of pagesOfExpressions(context, userId)) pages.push(page);
      const deletedRows = await db
        .select()
        .from(expressions)
        .where(and(eq(expressions.userId, userId), isNotNull(expressions.deletedAt)));
      const deletedExpressions = deletedRows.map(toExpression);
      const grades: object[][] = [];
      for (const page of [...pages, deletedExpressions]) grades.push(await gradesOf(page));
      return { expressions: pages.flat(), deletedExpressions, reviews: grades.flat() };
    },

    async erase(userId) {
      const some = db
        .select({ id: expressions.id })
        .from(expressions)
        .where(eq(expressions.userId, userId))
        .limit(ERASED_AT_ONCE);
      for (let erased = ERASED_AT_ONCE; erased === ERASED_AT_ONCE;) {
        const rows = await db
          .delete(expressions)
          .where(inArray(expressions.id, some))
          .returning({ id: expressions.id });
        erased = rows.length;
      }
      for (const table of [expressionSaves, cardTallies, collections])
        await db.delete(table).where(eq(table.userId, userId));
    },
  };
}
