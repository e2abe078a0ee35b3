import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { addSampleProfiles } from '../../server/src/features/discover/samples';
import { startTestServer } from '../../server/src/testing/server';
import { button, screenshot, shown, startBrowser } from '../support/browser';

const EMPTY = 'No partners yet — widen your filters';

let server;
let browser;
let alex;
let bea;
beforeAll(async () => {
  [server, browser] = await Promise.all([startTestServer(), startBrowser()]);
  alex = await server.signUp({ displayName: 'Alex', interests: ['travel', 'music'] });
  bea = await server.signUp({
    displayName: 'Beatriz',
    speaks: ['es', 'ca'],
    learning: ['en'],
    interests: ['travel', 'music', 'cooking'],
    bio: 'Happy to trade Spanish for English. Please correct my mistakes.',
  });
  await server.signUp({ displayName: 'Chris', speaks: ['en'], learning: ['ja'], interests: ['chess'] });
});
afterEach(() => browser.closePages());
afterAll(() => Promise.all([browser.stop(), server.stop()]));

const card = (page, name: string) => button(page, new RegExp(name));

test('acceptance check 2', async () => {
  const page = await browser.open(server, { user: alex });
  const top = async (name) => (await card(page, name).boundingBox()).y;
  await expect.poll(async () => (await top('Chris')) - (await top('Beatriz'))).toBeGreaterThan(0);
  const why = (await card(page, 'Beatriz').innerText()).replace(/\p{Cf}/gu, '');
  expect(why).toContain('Speaks Spanish · Learns English · 2 shared interests');
  await screenshot(page, 'discover');

  await page.getByRole('checkbox', { name: /Spanish/ }).click();
  await card(page, 'Chris').waitFor({ state: 'hidden' });
  await card(page, 'Beatriz').waitFor();
  await page.getByRole('checkbox', { name: 'Online now' }).click();
  await shown(page, EMPTY).waitFor();
  await screenshot(page, 'discover-empty');
  await button(page, 'Clear filters').click();
  await card(page, 'Chris').waitFor();
});

test('acceptance check 11', async () => {
  const teen = await server.signUp({ displayName: 'Tam', birthYear: new Date().getUTCFullYear() - 15 });
  const [teenPage, adultPage] = await Promise.all([teen, alex].map((user) => browser.open(server, { user })));
  await shown(teenPage, EMPTY).waitFor();
  await card(adultPage, 'Chris').waitFor();
  expect(await card(teenPage, 'Alex').count()).toBe(0);
  expect(await card(adultPage, 'Tam').count()).toBe(0);

  await adultPage.goto(`${server.url}/app/users/${teen.id}`);
  await shown(adultPage, 'This profile is not available').waitFor();
});

test('blocking takes someone out of Discover, and unblocking brings them back', async () => {
  const page = await browser.open(server, { user: alex });
  await card(page, 'Beatriz').click();
  await button(page, 'Say hi').waitFor();
  await screenshot(page, 'profile');
  await button(page, 'Block').click();
  await button(page.locator('[aria-modal]'), 'Block').click();
  await card(page, 'Chris').waitFor();
  expect(await card(page, 'Beatriz').count()).toBe(0);
  expect((await bea.get(`/users/${alex.id}`)).status).toBe(404);

  await page.goto(`${server.url}/app/settings/blocked`);
  await button(page, /Unblock/).waitFor();
  await screenshot(page, 'blocked-users');
  await button(page, /Unblock/).click();
  await shown(page, 'You have not blocked anyone').waitFor();
  await page.getByLabel(/back/i).click();
  await card(page, 'Beatriz').waitFor();
});

test('filters are remembered', async () => {
  const page = await browser.open(server, { user: alex });
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Chess' }).click();
  await screenshot(page, 'discover-filters');
  await card(page, 'Beatriz').waitFor({ state: 'hidden' });
  await page.reload();
  await button(page, 'Filters (1)').waitFor();
  await card(page, 'Chris').waitFor();
  expect(await card(page, 'Beatriz').count()).toBe(0);
});

test('Say hi opens a chat, unless the other person takes no new ones', async () => {
  const [settings, page] = await Promise.all([
    browser.open(server, { user: bea, path: 'settings' }),
    browser.open(server, { user: alex, path: `users/${bea.id}` }),
  ]);
  const choose = async (name) => {
    await settings.getByRole('radio', { name }).click();
    await settings.getByRole('radio', { name, checked: true }).waitFor();
  };
  await choose('Nobody');
  await choose('Main mistakes');
  await screenshot(settings, 'chat-preferences');
  await button(page, 'Say hi').click();
  await shown(page, 'This person limits who can start a chat with them.').waitFor();
  await choose('Two-way matches');
  await button(page, 'Say hi').click();
  await page.getByRole('textbox').waitFor();
  expect((await alex.get('/conversations')).body.items).toMatchObject([
    { partner: { userId: bea.id, correctionStyle: 'main' } },
  ]);
});

test('scrolling reaches the last page', async () => {
  const viewer = await server.signUp({ displayName: 'Dana', speaks: ['de'], learning: ['fr'] });
  await addSampleProfiles(server.context.db, { count: 22, ageGroup: 'adult' }, server.clock.now());
  const last = await server.signUp({ displayName: 'Last in line', speaks: ['de'], interests: ['chess'] });
  await last.patch('/me/preferences', { hidesPresence: true });

  const page = await browser.open(server, { user: viewer, colorScheme: 'dark' });
  await shown(page, 'Sample').first().waitFor();
  await screenshot(page, 'discover-dark');
  await page.mouse.move(200, 400);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 3000);
      return card(page, 'Last in line').count();
    })
    .toBe(1);
});
