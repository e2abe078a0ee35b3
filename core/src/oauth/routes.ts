import { z } from 'zod';
import { signedInSchema } from '../accounts/routes';
import type { Route } from '../api/contract';
import { textField } from '../api/fields';

/** What the device keeps while the user is with the provider. Without it, the provider's answer is useless. */
const attemptSchema = z.object({ provider: textField(1, 64), verifier: textField(1, 128) });

export type OAuthAttempt = z.infer<typeof attemptSchema>;

export const oauthRoutes = {
  providers: {
    method: 'GET',
    path: '/auth/oauth/providers',
    summary: 'The OpenID Connect providers that this server offers',
    access: 'public',
    response: z.object({ providers: z.array(z.object({ id: z.string(), name: z.string() })) }),
  },
  start: {
    method: 'POST',
    path: '/auth/oauth/start',
    summary: 'Begin signing in with a provider: keep `attempt`, and open `url` in a browser',
    access: 'public',
    body: z.object({ provider: attemptSchema.shape.provider, returnTo: textField(1, 500) }),
    response: z.object({ url: z.string(), attempt: attemptSchema }),
  },
  callback: {
    method: 'GET',
    path: '/auth/oauth/callback',
    summary: "The provider's redirect address, which passes its answer on to `returnTo`",
    access: 'public',
    query: z.object({ state: textField(1, 200) }),
  },
  finish: {
    method: 'POST',
    path: '/auth/oauth/finish',
    summary: 'Exchange the attempt and the query that came back for a token',
    access: 'public',
    body: attemptSchema.extend({ answer: textField(1, 8000) }),
    response: signedInSchema,
  },
} satisfies Record<string, Route>;
