import { routes, type Match } from '@sle/core';
import { useSession } from '../account';
import { peopleKeys } from './keys';
import { usePaged, type PagedQuery } from './paged';

export interface MatchFilters {
  lang?: string;
  online?: boolean;
}

export function useMatches({ lang, online }: MatchFilters): PagedQuery<Match> {
  const { api } = useSession();
  const filters = { lang, online: online ? ('true' as const) : undefined };
  return usePaged([...peopleKeys.matches, filters], (cursor, signal) =>
    api(routes.discover.matches, { query: { ...filters, cursor }, signal }),
  );
}
