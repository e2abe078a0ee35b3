import { routes, type Match } from '@sle/core';
import { useSession } from '../account';
import type { MatchFilters } from './filters';
import { peopleKeys } from './keys';
import { useLastList } from './last-list';
import { usePaged, type PagedQuery } from './paged';

const flag = (on?: boolean): 'true' | undefined => (on ? 'true' : undefined);

export function useMatches({ lang, online, learnsMine, levels, interests }: MatchFilters): PagedQuery<Match> {
  const { api } = useSession();
  const filters = {
    lang,
    online: flag(online),
    learnsMine: flag(learnsMine),
    level: levels?.join(),
    interest: interests?.join(),
  };
  const queryKey = [...peopleKeys.matches, filters];
  const query = usePaged(queryKey, (cursor, signal) =>
    api(routes.discover.matches, { query: { ...filters, cursor }, signal }),
  );
  useLastList(queryKey, query.data);
  return query;
}
