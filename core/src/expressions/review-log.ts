import { addDays, localDateAt, MINUTE_MS } from '../practice/days';
import type { Card } from './expression';
import { applyGrade, newSchedule, type Grade } from './sm2';

/** One entry in a card's log of grades. */
export interface Review {
  clientId: string;
  grade: Grade;
  reviewedAt: Date;
  utcOffsetMinutes: number;
}

export function newCard(id: string, createdAt: Date): Card {
  return { id, ...newSchedule, dueAt: createdAt.toISOString() };
}

/** A card that was never graded is always due, whatever a device's clock says. */
export function isDue(card: Card, at: Date): boolean {
  return card.intervalDays === 0 || Date.parse(card.dueAt) <= at.getTime();
}

/** The card after a grade, or the same card if it was not due then. */
export function reviewCard(card: Card, review: Omit<Review, 'clientId'>): Card {
  const { grade, reviewedAt, utcOffsetMinutes } = review;
  if (!isDue(card, reviewedAt)) return card;
  const schedule = applyGrade(card, grade);
  const dueDate = addDays(localDateAt(reviewedAt, utcOffsetMinutes), schedule.intervalDays);
  const dueAt = new Date(Date.parse(dueDate) - utcOffsetMinutes * MINUTE_MS).toISOString();
  return { id: card.id, ...schedule, dueAt };
}

function inOrderGiven(a: Review, b: Review): number {
  return a.reviewedAt.getTime() - b.reviewedAt.getTime() || (a.clientId < b.clientId ? -1 : 1);
}

/** Replays a log, given in any order, on a new card. `applied` holds the grades that found the card due. */
export function replayReviews<Entry extends Review>(
  ungraded: Card,
  log: readonly Entry[],
): { card: Card; applied: Entry[] } {
  let card = ungraded;
  const applied: Entry[] = [];
  for (const review of [...log].sort(inOrderGiven)) {
    if (isDue(card, review.reviewedAt)) applied.push(review);
    card = reviewCard(card, review);
  }
  return { card, applied };
}
