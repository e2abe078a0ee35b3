import type { DueCards } from '@sle/core';
import { formatDay, formatTime } from '../dates';
import { i18n } from '../i18n';

/** What is left to review once the given cards are done. */
export function withoutCards(due: DueCards, cardIds: readonly string[]): DueCards {
  const items = due.items.filter(({ card }) => !cardIds.includes(card.id));
  return { ...due, items, dueCount: due.dueCount - (due.items.length - items.length) };
}

/** When to come back. Unsent grades may bring that forward, so until they sync it is not known. */
export function describeNextDue(nextDueAt: string | null, unsentGrades: number): string {
  if (unsentGrades > 0) return i18n.t('expressions.review.nextDueUnknown');
  if (nextDueAt === null) return i18n.t('expressions.review.nothingScheduled');
  return i18n.t('expressions.review.nextDue', { day: formatDay(nextDueAt), time: formatTime(nextDueAt) });
}
