import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { startChatting } from '../../server/src/testing/chat';
import { startLlm } from '../../server/src/testing/llm';
import { startTestServer } from '../../server/src/testing/server';
import { button, screenshot, shown, startBrowser } from '../support/browser';

let llm, server, browser;
beforeAll(async () => {
  llm = await startLlm();
  [server, browser] = await Promise.all([startTestServer(llm.env), startBrowser()]);
});
afterEach(() => browser.closePages());
afterAll(() => browser.stop().finally(server.stop).finally(llm.stop));

const field = (page, name: string) => page.getByRole('textbox', { name, exact: true });

async function chatWith(text: string) {
  const { id, a: reader, b: writer } = await startChatting(server, {}, { speaks: ['es'], learning: ['en'] });
  const message = await writer.send(text);
  return { reader, chat: `chats/${id}`, editor: `chats/${id}/correct/${message.id}` };
}

test('acceptance check 10: a failed translation says so and keeps the original, and Retry translates', async () => {
  const text = '¿Qué hiciste el fin de semana?';
  const { reader, chat } = await chatWith(text);
  const page = await browser.open(server, { user: reader, path: chat });
  llm.reply = 503;
  await page.getByTestId('message').getByText(text).click({ button: 'right' });
  await button(page, 'Translate').click();
  await shown(page, 'Translation unavailable').waitFor();
  await screenshot(page, 'translation-unavailable');
  expect(await page.getByTestId('message').getByText(text).isVisible()).toBe(true);

  llm.reply = 'What did you do at the weekend?';
  await button(page, 'Retry').click();
  await shown(page, llm.reply).waitFor();
  await screenshot(page, 'translation-inline');
  expect(await page.getByTestId('message').getByText(text).isVisible()).toBe(true);
});

test('the Translate screen keeps the text through a failure, and saves the result as an expression', async () => {
  const user = await server.signUp();
  const page = await browser.open(server, { user, path: 'translate' });
  llm.reply = 503;
  await field(page, 'Text to translate').fill('See you tomorrow');
  await shown(page, 'Spanish').click();
  await button(page, 'Translate').click();
  await shown(page, 'Translation unavailable').waitFor();
  await screenshot(page, 'translate-failed');
  expect(await field(page, 'Text to translate').inputValue()).toBe('See you tomorrow');

  llm.reply = 'Hasta mañana';
  await button(page, 'Translate').click();
  await shown(page, 'Hasta mañana').waitFor();
  await screenshot(page, 'translate');
  await button(page, 'Save as expression').click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await user.get('/expressions')).body.items)
    .toMatchObject([
      { text: 'Hasta mañana', meaning: 'See you tomorrow', langCode: 'es', source: 'translate' },
    ]);
});

test('a suggestion that fails costs nothing, and one that finds nothing does not call the text right', async () => {
  const { reader, editor } = await chatWith('I like your photos');
  const page = await browser.open(server, { user: reader, path: editor });
  await field(page, 'Corrected text').fill('I love your photos');
  llm.reply = 503;
  await button(page, 'Suggest correction').click();
  await shown(page, 'Suggestions unavailable').waitFor();
  await shown(page, '30 left today').waitFor();

  llm.reply = (text) => text;
  await button(page, 'Suggest correction').click();
  await shown(page, 'No suggestions').waitFor();
  await shown(page, '29 left today').waitFor();
  await screenshot(page, 'no-suggestions');
  expect(await field(page, 'Corrected text').inputValue()).toBe('I love your photos');
});
