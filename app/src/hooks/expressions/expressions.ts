import { routes, type Expression, type ExpressionChanges, type ExpressionInput, type Page } from '@sle/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { expressionKeys, refreshExpressions } from '../../lib/expressions/keys';
import { useOwnProfile, useSession } from '../account';

const TYPING_PAUSE_MS = 250;
const PAGE_SIZE = 50;

export function useExpressions(
  typed: string,
  lang: string | undefined,
): UseInfiniteQueryResult<Expression[]> {
  const { api } = useSession();
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return useInfiniteQuery({
    queryKey: [...expressionKeys.lists, q, lang],
    queryFn: ({ pageParam: cursor, signal }): Promise<Page<Expression>> =>
      api(routes.expressions.list, { query: { q: q || undefined, lang, cursor, limit: PAGE_SIZE }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
  });
}

/** Never kept, so that an edit starts from what the server has. */
export function useExpression(id: string): UseQueryResult<Expression> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...expressionKeys.one, id],
    queryFn: ({ signal }) => api(routes.expressions.get, { params: { id }, signal }),
    gcTime: 0,
  });
}

/** The profile's languages, those being learned first. */
export function useLikelyLanguages(): string[] {
  const { languages } = useOwnProfile();
  const learning = languages.filter(({ kind }) => kind === 'learning');
  return [...new Set([...learning, ...languages].map(({ langCode }) => langCode))];
}

type Save = { id: string; changes: ExpressionChanges } | { input: ExpressionInput };

/** Repeating a save whose answer was lost is safe: the server returns the expression that it duplicates. */
export function useSaveExpression(): UseMutationResult<Expression, Error, Save> {
  const session = useSession();
  return useMutation({
    mutationFn: (save: Save) =>
      'id' in save
        ? session.api(routes.expressions.update, { params: { id: save.id }, body: save.changes })
        : session.api(routes.expressions.create, { body: save.input }),
    onSuccess: () => refreshExpressions(session),
  });
}

export function useDeleteExpression(): UseMutationResult<void, Error, string> {
  const session = useSession();
  return useMutation({
    mutationFn: (id: string) => session.api(routes.expressions.remove, { params: { id }, query: {} }),
    onSuccess: () => refreshExpressions(session),
  });
}
