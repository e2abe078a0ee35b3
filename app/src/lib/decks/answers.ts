import { routes, type Deck, type ResponseOf } from '@sle/core';
import { utcOffsetAt } from '../dates';
import type { OutboxEntry } from '../outbox';
import { problemOf } from '../problems';
import type { Session } from '../session';

declare module '../outbox/types' {
  interface OutboxPayloads {
    cardAnswer: { cardId: string; utcOffsetMinutes: number };
  }
}

export type DeckList = ResponseOf<typeof routes.decks.list>;

export const deckKeys = { all: ['decks'], of: (lang: string) => ['decks', lang] } as const;

/** Resolves once the answer is noted on the device. One `id` counts once. */
export function queueAnswer({ outbox, now }: Session, id: string, cardId: string): Promise<void> {
  const payload = { cardId, utcOffsetMinutes: utcOffsetAt(now()) };
  return outbox.add({ id, kind: 'cardAnswer', lane: 'decks', payload });
}

function markAnswered(list: DeckList, cardIds: string[]): DeckList {
  const mark = (deck: Deck): Deck => ({
    ...deck,
    cards: deck.cards.map((card) => (cardIds.includes(card.id) ? { ...card, answered: true } : card)),
  });
  return { ...list, items: list.items.map(mark) };
}

export function withUnsentAnswers(list: DeckList, entries: readonly OutboxEntry[]): DeckList {
  const unsent = entries.filter((entry): entry is OutboxEntry<'cardAnswer'> => entry.kind === 'cardAnswer');
  return markAnswered(
    list,
    unsent.map(({ payload }) => payload.cardId),
  );
}

export function startSendingAnswers({ outbox, api, queries }: Session): void {
  outbox.register('cardAnswer', {
    async deliver({ id, queuedAt, payload }) {
      const body = { ...payload, clientId: id, queuedAt: new Date(queuedAt).toISOString() };
      // A card that the server has since dropped leaves nothing to count.
      await api(routes.decks.answer, { body }).catch((error: unknown) => {
        if (problemOf(error).code !== 'not_found') throw error;
      });
      queries.setQueriesData<DeckList>(
        { queryKey: deckKeys.all },
        (list) => list && markAnswered(list, [payload.cardId]),
      );
    },
  });
}
