import { DAY_MS, languagesOfKind, primaryLanguage, routes } from '@sle/core';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deckKeys, startSendingAnswers, withUnsentAnswers, type DeckList } from '../../lib/decks/answers';
import type { Session } from '../../lib/session';
import { useOutboxEntries, useOwnProfile, useSession } from '../account';
import type { Synced } from '../expressions/collection';

function decksQuery({ api, persister }: Session, lang: string): UseQueryOptions<DeckList> {
  return {
    queryKey: deckKeys.of(lang),
    queryFn: ({ signal }) => api(routes.decks.list, { query: { lang }, signal }),
    persister: persister.persisterFn,
  };
}

export function useLanguagesLearned(): string[] {
  const learning = languagesOfKind(useOwnProfile().languages, 'learning');
  return [...new Set(learning.map(({ langCode }) => primaryLanguage(langCode)))];
}

export function useDecks(lang: string): Synced<DeckList> {
  const { data, error, isFetching, refetch } = useQuery(decksQuery(useSession(), lang));
  const entries = useOutboxEntries();
  return { data: data && withUnsentAnswers(data, entries), error, isFetching, refetch };
}

/** Sends answers from any screen, and keeps the decks of the languages being learned ready for use offline. */
export function useDeckUpkeep(): void {
  const session = useSession();
  const learned = useLanguagesLearned().join();
  useEffect(() => startSendingAnswers(session), [session]);
  useEffect(() => {
    for (const lang of learned.split(','))
      void session.queries.prefetchQuery({ ...decksQuery(session, lang), staleTime: DAY_MS });
  }, [session, learned]);
}
