import { chatLimits, countCharacters, routes, type Message } from '@sle/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { chatCacheOf } from '../../lib/chat/cache';
import { chatKeys } from '../../lib/chat/list';
import { searchHeld } from '../../lib/chat/search';
import { useSession } from '../account';
import { useSettled } from '../settled';

interface ChatSearch {
  /** What the results are for; empty while there is nothing to look for. */
  sought: string;
  tooLong: boolean;
  /** Undefined while the first ones load. */
  results?: Message[];
  /** The server could not be asked, so the results are from this device alone. */
  partial: boolean;
  retry: () => void;
  loadMore: () => void;
}

export function useChatSearch(id: string, typed: string): ChatSearch {
  const session = useSession();
  const tooLong = countCharacters(typed) > chatLimits.search;
  const sought = useSettled(tooLong ? '' : typed.trim());

  const query = useInfiniteQuery({
    queryKey: chatKeys.search(id, sought),
    queryFn: ({ pageParam, signal }) =>
      session.api(routes.chat.searchMessages, {
        params: { id },
        query: { q: sought, cursor: pageParam || undefined },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: sought !== '',
    placeholderData: keepPreviousData,
    // A result that has since been hidden must not come back from the cache.
    gcTime: 0,
    retry: false,
  });
  const found = query.data?.pages.flatMap(({ items }) => items);
  const held = (): Message[] => searchHeld(chatCacheOf(session).thread(id)?.messages ?? [], sought);
  return {
    sought,
    tooLong,
    results: sought === '' ? [] : (found ?? (query.isError ? held() : undefined)),
    partial: query.isError,
    retry: () => void query.refetch(),
    loadMore: () => query.hasNextPage && !query.isFetching && !query.isError && void query.fetchNextPage(),
  };
}
