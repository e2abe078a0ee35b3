import { routes } from '@sle/core';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { chatKeys, type ConversationPages } from '../../lib/chat/cache';
import { useSession } from '../account';

export function useConversations(): UseInfiniteQueryResult<ConversationPages> {
  const { api, persister } = useSession();
  return useInfiniteQuery({
    queryKey: chatKeys.list,
    queryFn: ({ pageParam }) => api(routes.chat.conversations, { query: { cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // The persister handles paged queries, but its type only describes plain ones.
    persister: persister.persisterFn as never,
  });
}
