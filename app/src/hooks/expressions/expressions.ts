import { languagesOfKind, routes, type Expression, type Page } from '@sle/core';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { collectionOf } from '../../lib/expressions/collection';
import { isInLanguage } from '../../lib/expressions/due';
import { expressionKeys } from '../../lib/expressions/keys';
import { searchExpressions } from '../../lib/expressions/search';
import { useOwnProfile, useSession } from '../account';
import { useSettled } from '../settled';
import { useCollection, type Synced } from './collection';

const PAGE_SIZE = 50;

interface ExpressionList extends Synced<Expression[]> {
  /** There are more expressions than the device holds, and the server could not be asked. */
  isPartial: boolean;
  loadMore: () => void;
}

/** Searches on the device, and on the server too when the user has more than the device holds. */
export function useExpressions(typed: string, lang: string | undefined): ExpressionList {
  const { api } = useSession();
  const { data: view, ...sync } = useCollection();
  const q = useSettled(typed.trim());
  const needsServer =
    view?.elsewhere.some(({ language }) => isInLanguage({ langCode: language }, lang)) ?? false;
  const server = useInfiniteQuery({
    queryKey: [...expressionKeys.lists, q, lang],
    queryFn: ({ pageParam: cursor, signal }): Promise<Page<Expression>> =>
      api(routes.expressions.list, { query: { q: q || undefined, lang, cursor, limit: PAGE_SIZE }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: needsServer,
  });
  const isCurrent = q === typed.trim();
  const isPartial = needsServer && server.isError;
  const pages = needsServer ? server.data?.pages : undefined;
  const hasMore = server.hasNextPage && isCurrent && !isPartial;
  const matches = useMemo(
    () =>
      view &&
      searchExpressions(view, typed, lang, pages && { items: pages.flatMap(({ items }) => items), hasMore }),
    [view, typed, lang, pages, hasMore],
  );
  const mayYetMatch = needsServer && !isPartial && (server.isPending || !isCurrent);
  return {
    data: mayYetMatch && matches?.length === 0 ? undefined : matches,
    error: view ? null : sync.error,
    isFetching: sync.isFetching,
    isPartial,
    refetch: () => Promise.all([sync.refetch(), needsServer && server.refetch()]),
    loadMore: () => void (needsServer && hasMore && !server.isFetching && server.fetchNextPage()),
  };
}

/** An expression as it is when its editor opens. */
export function useExpression(id: string): UseQueryResult<Expression> {
  const session = useSession();
  return useQuery({
    queryKey: [...expressionKeys.one, id],
    async queryFn({ signal }) {
      const collection = collectionOf(session);
      await collection.loaded;
      const listed = session.queries
        .getQueriesData<{ pages: Page<Expression>[] }>({ queryKey: expressionKeys.lists, type: 'active' })
        .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? []);
      return (
        collection.view()?.find(id) ??
        listed.find((expression) => expression.id === id) ??
        session.api(routes.expressions.get, { params: { id }, signal })
      );
    },
    staleTime: 'static',
    gcTime: 0,
  });
}

/** The profile's languages, those being learned first. */
export function useLikelyLanguages(): string[] {
  const { languages } = useOwnProfile();
  const learning = languagesOfKind(languages, 'learning');
  return [...new Set([...learning, ...languages].map(({ langCode }) => langCode))];
}
