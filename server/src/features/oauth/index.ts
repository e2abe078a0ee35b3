import { Refusal, routes } from '@sle/core';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/failures';
import { signIn } from '../accounts/sign-in';
import { readSignUpPolicy } from '../accounts/sign-up-policy';
import { Provider, returnIndexIn } from './provider';
import { readOAuthSettings } from './settings';

export function startOAuth(context: Context): void {
  const { router, env } = context;
  const { providers, callbackUrl, returnUrls } = readOAuthSettings(env);
  const maySignUp = readSignUpPolicy(env);
  const byId = new Map(
    providers.map((settings) => [settings.id, new Provider(context, settings, callbackUrl)]),
  );

  function providerNamed(id: string): Provider {
    const provider = byId.get(id);
    if (!provider) throw notFound('provider');
    return provider;
  }

  router.serve(routes.oauth.providers, async () => ({
    providers: providers.map(({ id, name }) => ({ id, name })),
  }));

  router.serve(routes.oauth.start, async ({ body: { provider, returnTo } }) => {
    const returnIndex = returnUrls.indexOf(returnTo);
    if (returnIndex < 0) throw new Refusal('invalid', 'returnTo: This server does not list that address');
    const { url, verifier } = await providerNamed(provider).start(returnIndex);
    return { url, attempt: { provider, verifier } };
  });

  router.serve(routes.oauth.callback, async ({ query, request, reply }) => {
    const returnTo = returnUrls[returnIndexIn(query.state)];
    if (!returnTo) throw new Refusal('invalid', 'state: This sign-in did not begin here');
    return reply.redirect(returnTo + new URL(request.url, callbackUrl).search);
  });

  router.serve(routes.oauth.finish, async ({ body: { provider, verifier, answer } }) =>
    signIn(context, await providerNamed(provider).finish(verifier, answer), maySignUp),
  );
}
