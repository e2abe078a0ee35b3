import { localDateAt, newCard, replayReviews, type Card, type ReviewInput } from '@sle/core';
import { and, eq, inArray } from 'drizzle-orm';
import type { Member } from '../../platform/caller';
import { utcOffsetIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { recordActions } from '../practice/record';
import { cardColumns, changeExpressions, requireExpression } from './rows';
import { expressions, reviews } from './tables';

type ReviewRow = typeof reviews.$inferSelect;

function dayOf({ reviewedAt, utcOffsetMinutes }: ReviewRow): string {
  return localDateAt(reviewedAt, utcOffsetMinutes);
}

/**
 * The applied grades that are still owed a practice action. A grade that syncs late can displace
 * one that was counted, and if both are from the same day it takes over that one's action.
 */
function owedAnAction(log: ReviewRow[], applied: ReviewRow[]): ReviewRow[] {
  const displacedDays = new Set(log.filter((entry) => entry.counted && !applied.includes(entry)).map(dayOf));
  return applied.filter((entry) => !entry.counted && !displacedDays.has(dayOf(entry)));
}

/** Adds the grade to the card's log, even if the card was not due: an earlier grade may yet arrive. */
export function gradeCard(
  context: Context,
  { userId, membership }: Member,
  id: string,
  input: ReviewInput,
): Promise<Card> {
  return changeExpressions(context, userId, async (tx) => {
    const now = context.clock.now();
    const { id: expressionId, createdAt } = await requireExpression(tx, userId, id);
    const reviewedAt =
      input.reviewedAt && new Date(input.reviewedAt) < now ? new Date(input.reviewedAt) : now;
    const utcOffsetMinutes =
      input.utcOffsetMinutes ?? Math.round(utcOffsetIn(membership.timezone, reviewedAt));
    await tx
      .insert(reviews)
      .values({ expressionId, clientId: input.clientId, grade: input.grade, reviewedAt, utcOffsetMinutes })
      .onConflictDoNothing();

    const ofThisCard = eq(reviews.expressionId, expressionId);
    const log = await tx.select().from(reviews).where(ofThisCard);
    const { card, applied } = replayReviews(newCard(expressionId, createdAt), log);
    await tx.update(expressions).set(cardColumns(card)).where(eq(expressions.id, expressionId));

    const owed = owedAnAction(log, applied);
    if (owed.length === 0) return card;
    const clientIds = owed.map((entry) => entry.clientId);
    await tx
      .update(reviews)
      .set({ counted: true })
      .where(and(ofThisCard, inArray(reviews.clientId, clientIds)));
    const actions = owed.map((entry) => ({
      userId,
      at: entry.reviewedAt,
      utcOffsetMinutes: entry.utcOffsetMinutes,
    }));
    await recordActions(tx, actions, now);
    return card;
  });
}
