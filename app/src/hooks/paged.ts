import type { Page } from '@sle/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** A cursor-paged route as one growing list. */
export function usePaged<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: allItems<Item>,
  });
}

/** Takes items out of the loaded lists at once, ahead of the refetch that confirms it. */
export function dropFromPages<Item>(
  queries: QueryClient,
  queryKey: QueryKey,
  gone: (item: Item) => boolean,
): void {
  queries.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.filter((item) => !gone(item)) })),
      },
  );
}
