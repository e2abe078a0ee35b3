import { routes, type PracticeSummary } from '@sle/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { expressionKeys } from '../../lib/expressions/keys';
import { useSession } from '../account';
import { useRefetchOnReturn } from './refetch-on-return';

export function usePracticeSummary(): UseQueryResult<PracticeSummary> {
  const session = useSession();
  useRefetchOnReturn(expressionKeys.practice);
  return useQuery<PracticeSummary>({
    queryKey: expressionKeys.practice,
    queryFn: ({ signal }) => session.api(routes.practice.summary, { signal }),
    persister: session.persister.persisterFn,
  });
}
