import { routes, type Policies } from '@sle/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createApi } from '../lib/http';
import { useAccountStore } from '../stores/account';

/** It needs no sign-in. */
export function usePolicies(): UseQueryResult<Policies> {
  const serverUrl = useAccountStore((state) => state.serverUrl);
  return useQuery({
    queryKey: ['policies', serverUrl],
    queryFn: () => createApi({ serverUrl })(routes.accounts.policies),
  });
}
