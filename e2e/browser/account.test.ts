import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { profileInput } from '../../server/src/testing/clients';
import { startTestServer } from '../../server/src/testing/server';
import { button, screenshot, shown, startBrowser } from '../support/browser';
import { addLanguage, askForCode, enterCode, giveNameAndYear } from '../support/joining';

let server, browser;
beforeAll(async () => {
  [server, browser] = await Promise.all([startTestServer(), startBrowser()]);
});
afterEach(() => browser.closePages());
afterAll(() => browser.stop().finally(server.stop));

test('acceptance check 1: onboarding needs a learning language, and going back loses nothing', async () => {
  const page = await browser.open(server, { user: await server.signIn() });
  await giveNameAndYear(page, 'Learner', new Date().getUTCFullYear() - 13);
  await page.getByRole('radio', { name: 'Not yet' }).click();
  await shown(page, 'You need to be at least 13 to join').waitFor();
  await screenshot(page, 'onboarding-too-young');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await button(page, 'Next').click();
  await addLanguage(page, 'speak', 'Japanese', '日本');
  await shown(page, "Add at least one language you're learning").waitFor();
  expect(await button(page, 'Next').isDisabled()).toBe(true);
  await screenshot(page, 'onboarding-no-learning');

  await button(page, 'Back').click();
  expect(await page.getByLabel('Display name').inputValue()).toBe('Learner');
  await button(page, 'Next').click();
  await addLanguage(page, 'learn', 'Spanish', 'espanol');
  expect(await button(page, 'Next').isDisabled()).toBe(false);
});

test('a pasted code is six digits, submitted once, in any script or spacing', async () => {
  const page = await browser.open(server);
  await screenshot(page, 'sign-in');
  await askForCode(page, 'paste@example.com');
  const submitted = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/auth/verify') && submitted.push(request.postDataJSON().code),
  );
  for (const pasted of ['012345', '012 345', '٠١٢٣٤٥']) {
    await Promise.all([page.waitForResponse('**/auth/verify'), enterCode(page, pasted)]);
    await shown(page, /That code is not right/).waitFor();
    await expect.poll(() => page.getByLabel('Code', { exact: true }).inputValue()).toBe('');
  }
  await screenshot(page, 'sign-in-code');
  expect(submitted).toEqual(['012345', '012345', '012345']);

  await button(page, 'Resend code').click();
  await shown(page, 'A new code is on its way.').waitFor();
  await enterCode(page, server.codeFor('paste@example.com'));
  await shown(page, 'Step 1 of 3').waitFor();
});

test('an unreachable server shows a banner whose Retry works, and the address can be changed', async () => {
  const page = await browser.open(server);
  await page.getByLabel('E-mail address').fill('retry@example.com');
  await page.context().setOffline(true);
  await button(page, 'Send code').click();
  await shown(page, /Cannot reach the server/).waitFor();
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await button(page, 'Change address').click();
  expect(await page.getByLabel('E-mail address').inputValue()).toBe('retry@example.com');
});

test('the app and the server both take a bio of 300 flags and refuse 301', async () => {
  const flags = (count) => '🏳️‍🌈'.repeat(count);
  const user = await server.signUp();
  const page = await browser.open(server, { user, path: 'settings/profile' });
  await page.getByLabel('Display name').waitFor();
  await screenshot(page, 'edit-profile');
  await page.getByLabel('About you (optional)').fill(flags(301));
  await shown(page, '301/300').waitFor();
  expect(await button(page, 'Save').isDisabled()).toBe(true);
  expect((await user.put('/me/profile', profileInput({ bio: flags(301) }))).status).toBe(400);

  await page.getByLabel('About you (optional)').fill(flags(300));
  await button(page, 'Save').click();
  await expect.poll(async () => (await user.get('/me')).body.profile.bio).toBe(flags(300));
});

test("the profile follows the device's time zone, and a revoked token signs out", async () => {
  const user = await server.signUp();
  const page = await browser.open(server, {
    user,
    path: 'settings',
    timezoneId: 'Asia/Tokyo',
    colorScheme: 'dark',
  });
  await expect.poll(async () => (await user.get('/me')).body.profile.timezone).toBe('Asia/Tokyo');
  await screenshot(page, 'settings-dark');
  await user.post('/auth/logout');
  await button(page, 'Send code').waitFor();
});
