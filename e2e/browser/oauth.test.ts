import { expect, onTestFinished, test } from 'vitest';
import { startOidcProvider } from '../../server/src/testing/oidc';
import { startTestServer } from '../../server/src/testing/server';
import { button, screenshot, shown, startBrowser } from '../support/browser';

test("a provider's button explains a refusal, and signs in with no token in any address", async () => {
  const provider = await startOidcProvider();
  const [server, browser] = await Promise.all([startTestServer(provider.settings), startBrowser()]);
  onTestFinished(() => browser.stop().finally(server.stop).finally(provider.stop));
  const user = await server.signUp();
  await server.signUp({ displayName: 'A partner' });
  const page = await browser.open(server);
  const addresses = [];
  page.on('request', (request) => addresses.push(request.url()));

  await button(page, /School login/).click();
  await shown(page, /did not finish/).waitFor();
  await screenshot(page, 'oauth-refused');

  provider.visitor.email = user.email;
  await button(page, /School login/).click();
  await shown(page, 'A partner').waitFor();
  expect(page.url()).toBe(`${server.url}/app/`);
  expect(addresses.join()).not.toContain(await page.evaluate(() => localStorage.getItem('token')));
});
