import { localDateAt, newCard, replayReviews, type Card, type ReviewInput, type Zone } from '@sle/core';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Member } from '../../platform/caller';
import { utcOffsetIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { recordActions } from '../practice/record';
import { changeCollection, updateRow, type Change } from './collection';
import { cardColumns, requireRow, unlessDeleted, type ExpressionRow } from './rows';
import { reviews, reviewUndos } from './tables';

type ReviewRow = typeof reviews.$inferSelect;

function zoneNamed(timezone: string): Zone {
  return (time) => Math.round(utcOffsetIn(timezone, time));
}

function dayOf({ reviewedAt, utcOffsetMinutes }: ReviewRow): string {
  return localDateAt(reviewedAt, utcOffsetMinutes);
}

/**
 * The applied grades that are still owed a practice action. A counted grade can be undone, or
 * displaced by one that syncs late, and another from the same day then takes over its action.
 */
function owedAnAction(log: ReviewRow[], applied: ReviewRow[]): ReviewRow[] {
  const displacedDays = new Set(log.filter((entry) => entry.counted && !applied.includes(entry)).map(dayOf));
  return applied.filter((entry) => !entry.counted && !displacedDays.has(dayOf(entry)));
}

/** Brings a card, and the practice actions that it earns, in line with its log. A deleted one waits. */
export async function replayCard(change: Change, stored: ExpressionRow): Promise<ExpressionRow> {
  if (stored.deletedAt) return stored;
  const { tx, userId, now } = change;
  const ofThisCard = eq(reviews.expressionId, stored.id);
  const rows = await tx.select().from(reviews).where(ofThisCard);
  const log = rows.map((row) => ({ ...row, zone: row.timezone ? zoneNamed(row.timezone) : undefined }));
  const undos = await tx.select().from(reviewUndos).where(eq(reviewUndos.expressionId, stored.id));
  const undone = undos.map(({ clientId }) => clientId);
  const { card, applied } = replayReviews(newCard(stored.id, stored.createdAt), log, undone);

  const owed = owedAnAction(log, applied);
  const [isApplied, isOwed] = [applied, owed].map((entries) =>
    inArray(
      reviews.clientId,
      entries.map(({ clientId }) => clientId),
    ),
  );
  await tx
    .update(reviews)
    .set({
      appliedFor: sql`case when ${isApplied} then ${userId}::uuid end`,
      counted: sql`${reviews.counted} or ${isOwed}`,
    })
    .where(ofThisCard);
  const actions = owed.map(({ reviewedAt, utcOffsetMinutes }) => ({
    userId,
    at: reviewedAt,
    utcOffsetMinutes,
  }));
  await recordActions(tx, actions, now);
  return updateRow(change, stored, cardColumns(card));
}

/** An entry is logged even if the card is not due or is deleted, since an earlier grade or an undo may yet arrive. */
async function addToLog(
  { db, clock }: Context,
  userId: string,
  id: string,
  add: (change: Change, expressionId: string) => Promise<unknown>,
): Promise<Card> {
  const row = await changeCollection(db, userId, clock.now(), async (change) => {
    const stored = await requireRow(change.tx, userId, id);
    await add(change, stored.id);
    return replayCard(change, stored);
  });
  return unlessDeleted(row).card;
}

export function gradeCard(
  context: Context,
  { userId, membership: { timezone } }: Member,
  id: string,
  { clientId, grade, ...given }: ReviewInput,
): Promise<Card> {
  return addToLog(context, userId, id, ({ tx, now }, expressionId) => {
    const reviewedAt =
      given.reviewedAt && new Date(given.reviewedAt) < now ? new Date(given.reviewedAt) : now;
    const utcOffsetMinutes = given.utcOffsetMinutes ?? zoneNamed(timezone)(reviewedAt);
    return tx
      .insert(reviews)
      .values({ expressionId, clientId, grade, reviewedAt, utcOffsetMinutes, timezone })
      .onConflictDoNothing();
  });
}

export function undoGrade(context: Context, userId: string, id: string, clientId: string): Promise<Card> {
  return addToLog(context, userId, id, ({ tx }, expressionId) =>
    tx.insert(reviewUndos).values({ expressionId, clientId }).onConflictDoNothing(),
  );
}
