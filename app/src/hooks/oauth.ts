import { routes, type ResponseOf } from '@sle/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { createApi } from '../lib/http';
import { signInWith } from '../lib/session/lifecycle';
import { returnAddress, takeReturn, visitProvider, type OAuthReturn } from '../services/oauth-visit';
import { useAccountStore } from '../stores/account';

interface OAuthSignIn extends ResponseOf<typeof routes.oauth.providers> {
  busy: boolean;
  error: Error | null;
  begin(provider: string): void;
}

export function useOAuthSignIn(): OAuthSignIn {
  const serverUrl = useAccountStore((state) => state.serverUrl);
  const api = useMemo(() => createApi({ serverUrl }), [serverUrl]);
  const offered = useQuery({
    queryKey: ['oauth providers', serverUrl],
    queryFn: () => api(routes.oauth.providers),
    enabled: serverUrl !== '',
  });

  async function visit(provider: string): Promise<OAuthReturn | undefined> {
    const { url, attempt } = await api(routes.oauth.start, { body: { provider, returnTo: returnAddress() } });
    return visitProvider(url, attempt);
  }

  const { mutate, isPending, error } = useMutation({
    async mutationFn(from: string | OAuthReturn) {
      const body = typeof from === 'string' ? await visit(from) : from;
      if (body) await signInWith((await api(routes.oauth.finish, { body })).token);
    },
  });

  useEffect(() => {
    const returned = takeReturn();
    if (returned) mutate(returned);
  }, [mutate]);

  return { providers: offered.data?.providers ?? [], busy: isPending, error, begin: mutate };
}
