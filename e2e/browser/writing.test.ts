import { afterAll, expect, test } from 'vitest';
import { startChatting } from '../../server/src/testing/chat';
import { startLlm } from '../../server/src/testing/llm';
import { startTestServer } from '../../server/src/testing/server';
import { button, screenshot, shown, startBrowser } from '../support/browser';

const llm = await startLlm('Yo tomo un café cada mañana.');
const [server, browser] = await Promise.all([startTestServer(llm.env), startBrowser()]);
afterAll(() => browser.stop().finally(() => server.stop().then(llm.stop)));

test('a draft survives a refusal and a restart, and is corrected by AI and by a partner', async () => {
  const { a, b } = await startChatting(server);
  await Promise.all([a.send('Hola'), b.send('Hello')]);
  const writer = await browser.open(server, { user: a, path: 'writing' });
  const field = writer.getByRole('textbox', { name: 'Your entry' });
  await field.fill('Yo tomar');
  await button(writer, 'Submit entry').click();
  await writer.getByRole('alert').filter({ hasText: '20' }).waitFor();
  await writer.reload();
  expect(await field.inputValue()).toBe('Yo tomar');
  await field.fill('Yo tomar un café cada mañana.');
  await writer.getByRole('switch', { name: /Publish/ }).click();
  await screenshot(writer, 'writing-compose');
  await button(writer, 'Submit entry').click();
  await shown(writer, 'AI correction').waitFor();

  const partner = await browser.open(server, { user: b, path: 'writing/partners' });
  await button(partner, /Yo tomar/).click();
  await button(partner, 'Correct entry').click();
  await partner.getByRole('textbox', { name: 'Corrected text' }).fill('Tomo un café cada mañana.');
  await button(partner, 'Post correction').click();
  await shown(writer, 'A partner corrected your entry.').waitFor();
  await shown(partner, 'Your correction').waitFor();
  await shown(writer, /Correction by/).waitFor();
  await screenshot(partner, 'writing-partner');
  await screenshot(writer, 'writing-entry');
  await button(writer, 'Add to review').last().click();
  await expect
    .poll(async () => (await a.get('/expressions')).body.items, { timeout: 15_000 })
    .toHaveLength(1);
});
