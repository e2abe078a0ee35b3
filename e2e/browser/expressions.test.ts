import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../server/src/testing/server';
import { button, screenshot, shown, startBrowser } from '../support/browser';

const DAY_MS = 24 * 60 * 60 * 1000;

let server;
let browser;

beforeAll(async () => {
  [server, browser] = await Promise.all([startTestServer(), startBrowser()]);
});
afterEach(() => browser.closePages());
afterAll(() => Promise.all([browser.stop(), server.stop()]));

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const savedBy = async (user) => (await user.get('/expressions')).body.items;
const save = (user, text, meaning, langCode = 'es') =>
  user.post('/expressions', { text, meaning, langCode, source: 'manual' });

async function grade(page, name: RegExp) {
  await button(page, 'Show answer').click();
  await button(page, name).click();
}

test('acceptance check 6: Good on two different days gives intervals of 1 and then 6 days', async () => {
  const user = await server.signUp();
  const cardOf = async () => (await savedBy(user))[0].card;
  const page = await browser.open(server, { user, path: 'practice' });

  await button(page, 'Add expression').click();
  await field(page, 'Expression').fill('echar de menos');
  await field(page, 'Meaning').fill('to miss someone');
  await field(page, 'Example (optional)').fill('Echo de menos a mi familia.');
  await screenshot(page, 'expression-editor');
  await button(page, 'Save').click();
  await button(page, 'Start review').waitFor();
  await screenshot(page, 'practice');
  await button(page, 'Start review').click();

  await shown(page, 'echar de menos').waitFor();
  expect(await shown(page, 'to miss someone').count()).toBe(0);
  await screenshot(page, 'review-front');
  await shown(page, 'echar de menos').click();
  await shown(page, 'to miss someone').waitFor();
  await screenshot(page, 'review-back');
  await button(page, /^Good, \W?1\W? day$/).click();
  await shown(page, 'All caught up').waitFor();
  await shown(page, /^Next review: \W?Tomorrow/).waitFor();
  await screenshot(page, 'review-done');
  expect(await cardOf()).toMatchObject({ intervalDays: 1, repetitions: 1 });

  server.clock.advance(DAY_MS);
  await page.clock.setSystemTime(server.clock.now());
  await page.reload();
  await grade(page, /^Good, \W?6\W? days$/);
  await expect.poll(cardOf).toMatchObject({ intervalDays: 6, repetitions: 2 });
  await button(page, 'Done').click();
  await page.goto(`${server.url}/app/practice`);
  await page.getByRole('group', { name: 'Day streak: 2' }).waitFor();
  server.clock.advance(-DAY_MS);
});

test('a grade that cannot be sent survives a reload, and its card is not shown again', async () => {
  const user = await server.signUp();
  await save(user, 'la sobremesa', 'talk after a meal');
  const page = await browser.open(server, { user, path: 'review' });
  await page.route('**/reviews', (route) => route.abort());

  await grade(page, /^Easy/);
  await shown(page, 'All caught up').waitFor();
  await page.reload();
  await shown(page, 'All caught up').waitFor();
  expect((await savedBy(user))[0].card.repetitions).toBe(0);

  await page.unroute('**/reviews');
  await page.reload();
  await expect.poll(async () => (await savedBy(user))[0].card).toMatchObject({ repetitions: 1, ease: 2.65 });
});

test('expressions are spoken, searched, filtered, edited and deleted, and a failed save keeps the text', async () => {
  const user = await server.signUp();
  await save(user, 'el corazón', 'the heart');
  await save(user, 'break a leg', 'good luck', 'en');
  const page = await browser.open(server, { user, path: 'expressions' });
  await shown(page, 'break a leg').waitFor();
  await screenshot(page, 'expressions');

  await page.evaluate(() => {
    speechSynthesis.speak = ({ text, lang }) => void (globalThis.spoken = { text, lang });
  });
  await button(page, /^Play .*corazón/).click();
  await expect.poll(() => page.evaluate(() => globalThis.spoken)).toEqual({ text: 'el corazón', lang: 'es' });

  await page.getByRole('radio', { name: 'English' }).click();
  await shown(page, 'el corazón').waitFor({ state: 'detached' });
  await page.getByRole('radio', { name: 'All' }).click();
  await field(page, 'Search expressions').fill('corazon');
  await shown(page, 'break a leg').waitFor({ state: 'detached' });

  await button(page, /^Edit .*corazón/).click();
  await field(page, 'Meaning').fill('');
  await button(page, 'Save').click();
  await shown(page, 'This cannot be empty').waitFor();
  await field(page, 'Meaning').fill('the core');
  await page.getByRole('link', { name: 'Expressions, back' }).click();
  await button(page, 'Cancel').click();

  await page.route('**/expressions/*', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await shown(page, /^Cannot reach the server/).waitFor();
  expect(await field(page, 'Meaning').inputValue()).toBe('the core');
  await button(page, 'Save').click();
  await field(page, 'Meaning').waitFor({ state: 'detached' });
  await shown(page, 'the core').waitFor();

  await button(page, /^Edit .*corazón/).click();
  await button(page, 'Delete expression').click();
  await button(page, 'Delete').click();
  await shown(page, 'Nothing matches').waitFor();
  expect((await savedBy(user)).map(({ text }) => text)).toEqual(['break a leg']);
});

test('a round of 20 is reviewed offline by keyboard, ends with a second look, and then syncs', async () => {
  const user = await server.signUp();
  for (let index = 0; index < 21; index++) await save(user, `palabra ${index}`, `word ${index}`);
  const page = await browser.open(server, { user, path: 'review', colorScheme: 'dark' });
  const missed = await shown(page, /^palabra/).textContent();
  await page.context().setOffline(true);

  for (let position = 1; position <= 20; position++) {
    await shown(page, new RegExp(`^\\W?${position}\\W? of \\W?20`)).waitFor();
    await page.keyboard.press('Space');
    await button(page, /^Good/).waitFor();
    await page.keyboard.press(position === 1 ? '1' : '3');
  }
  await shown(page, missed).waitFor();
  await screenshot(page, 'review-second-look');
  await button(page, 'Show answer').click();
  await button(page, 'Next').click();
  await shown(page, 'Round complete').waitFor();
  await page.getByRole('group', { name: 'Good: 19' }).waitFor();
  await screenshot(page, 'review-summary');

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await user.get('/practice')).body)
    .toMatchObject({ actions: 20, dueCount: 1 });
  await button(page, 'Keep going').click();
  await grade(page, /^Hard/);
  await shown(page, 'All caught up').waitFor();
});
