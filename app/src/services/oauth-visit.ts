import type { OAuthAttempt } from '@sle/core';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

export type OAuthReturn = OAuthAttempt & { answer: string };

export const returnAddress = (): string => createURL('oauth');

/** Shows the provider's page. Gives nothing if the user closes it. */
export async function visitProvider(url: string, attempt: OAuthAttempt): Promise<OAuthReturn | undefined> {
  // An ephemeral session keeps iOS from signing the next user of a shared phone in as this one.
  const result = await openAuthSessionAsync(url, returnAddress(), { preferEphemeralSession: true });
  return result.type === 'success' ? { ...attempt, answer: new URL(result.url).search } : undefined;
}

/** On a phone a visit ends where it began, so the app never starts with one under way. */
export const takeReturn = (): OAuthReturn | undefined => undefined;
