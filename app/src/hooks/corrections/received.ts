import { routes, type ReceivedCorrection } from '@sle/core';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../account';

/** Every correction that the user was given, newest first. The last answer also shows offline. */
export function useReceivedCorrections(): UseInfiniteQueryResult<ReceivedCorrection[]> {
  const { api, link, persister } = useSession();
  const query = useInfiniteQuery({
    queryKey: ['corrections', 'received'],
    queryFn: ({ pageParam }) =>
      api(routes.chat.receivedCorrections, { query: { cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    // The persister handles paged queries, but its type only describes plain ones.
    persister: persister.persisterFn as never,
  });
  const { refetch } = query;
  useEffect(() => link.on('message:changed', () => void refetch()), [link, refetch]);
  return query;
}
