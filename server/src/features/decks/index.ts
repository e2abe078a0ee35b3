import { languagesOfKind, primaryLanguage, routes } from '@sle/core';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { decodeCursor, pageFrom } from '../../platform/cursor';
import { readOwnProfile } from '../people/own-profile';
import { answerCard, answerData, answeredCardIds } from './answers';
import { deckLanguages, decks } from './content';

async function languagesLearned(context: Context, userId: string): Promise<string[]> {
  const profile = await readOwnProfile(context, userId);
  return languagesOfKind(profile?.languages ?? [], 'learning').map(({ langCode }) => langCode);
}

export function startDecks(context: Context): void {
  context.router.serve(routes.decks.list, async ({ caller: { userId }, query: { lang, cursor, limit } }) => {
    const wanted = (lang ? [lang] : await languagesLearned(context, userId)).map(primaryLanguage);
    const lastId = decodeCursor(z.string(), cursor);
    const rest = decks.slice(decks.findIndex(({ id }) => id === lastId) + 1);
    const matching = rest.filter(({ langCode }) => wanted.includes(langCode));
    const { items, nextCursor } = pageFrom(matching, limit, ({ id }) => id);
    const answered = await answeredCardIds(context, userId);
    return {
      items: items.map((deck) => ({
        ...deck,
        cards: deck.cards.map((card) => ({ ...card, answered: answered.has(card.id) })),
      })),
      nextCursor,
      languages: deckLanguages,
    };
  });
  context.router.serve(routes.decks.answer, ({ caller, body }) => answerCard(context, caller, body));
  context.personalData.push(answerData(context));
}
