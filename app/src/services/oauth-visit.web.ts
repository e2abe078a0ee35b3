import type { OAuthAttempt } from '@sle/core';
import type { OAuthReturn } from './oauth-visit';

const KEY = 'oauth';

export const returnAddress = (): string => `${location.origin}/app/`;

/** Leaves the app for the provider's page. `takeReturn` carries on when the app loads again. */
export async function visitProvider(url: string, attempt: OAuthAttempt): Promise<undefined> {
  sessionStorage.setItem(KEY, JSON.stringify(attempt));
  location.assign(url);
}

export function takeReturn(): OAuthReturn | undefined {
  const [kept, answer] = [sessionStorage.getItem(KEY), location.search];
  if (!kept || !answer) return undefined;
  sessionStorage.removeItem(KEY);
  history.replaceState(null, '', returnAddress());
  return { ...(JSON.parse(kept) as OAuthAttempt), answer };
}
