import { routes, type DueCards, type Grade } from '@sle/core';
import { utcOffsetAt } from '../dates';
import type { Courier, OutboxEntry } from '../outbox';
import { problemOf } from '../problems';
import type { Session } from '../session';
import { withoutCards } from './due';
import { expressionKeys, refreshExpressions } from './keys';

declare module '../outbox/types' {
  interface OutboxPayloads {
    grade: { cardId: string; grade: Grade; reviewedAt: string; utcOffsetMinutes: number };
  }
}

export function gradeEntries(entries: readonly OutboxEntry[]): OutboxEntry<'grade'>[] {
  return entries.filter((entry): entry is OutboxEntry<'grade'> => entry.kind === 'grade');
}

/** The cards whose grade is on its way to the server. */
export function gradedCardIds(entries: readonly OutboxEntry[]): string[] {
  return gradeEntries(entries)
    .filter(({ state }) => state === 'pending')
    .map(({ payload }) => payload.cardId);
}

/** Resolves once the grade is stored on the device, with the time and UTC offset at which it was given. */
export function queueGrade({ outbox, newId, now }: Session, cardId: string, grade: Grade): Promise<void> {
  const time = new Date(now());
  const payload = { cardId, grade, reviewedAt: time.toISOString(), utcOffsetMinutes: utcOffsetAt(time) };
  return outbox.add({ id: newId(), kind: 'grade', lane: 'grades', payload });
}

/** Takes a card out of every copy of the due list, stored ones too, before the outbox stops hiding it. */
async function settleCard(session: Session, cardId: string, dueAt: string | null): Promise<void> {
  const { queries, persister } = session;
  const filter = { queryKey: expressionKeys.due };
  // An answer that is still on its way may hold the card.
  await queries.cancelQueries(filter);
  await persister.restoreQueries(queries, filter);
  for (const [key, due] of queries.getQueriesData<DueCards>(filter)) {
    if (!due) continue;
    const nextDueAt = [due.nextDueAt, dueAt].filter((time) => time !== null).sort()[0] ?? null;
    queries.setQueryData<DueCards>(key, { ...withoutCards(due, [cardId]), nextDueAt });
    await persister.persistQueryByKey(key, queries);
  }
}

export function gradeCourier(session: Session): Courier<'grade'> {
  return {
    async deliver({ id, payload: { cardId, ...given } }) {
      const card = await session
        .api(routes.expressions.review, { params: { id: cardId }, body: { clientId: id, ...given } })
        // The grade of an expression that was deleted meanwhile has nothing left to schedule.
        .catch((error: unknown) => (problemOf(error).code === 'not_found' ? null : Promise.reject(error)));
      await settleCard(session, cardId, card?.dueAt ?? null);
      refreshExpressions(session);
    },
  };
}
