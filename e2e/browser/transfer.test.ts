import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../server/src/testing/server';
import { button, screenshot, shown, startBrowser } from '../support/browser';

let server;
let browser;

beforeAll(async () => {
  [server, browser] = await Promise.all([startTestServer(), startBrowser()]);
});
afterEach(() => browser.closePages());
afterAll(() => Promise.all([browser.stop(), server.stop()]));

const savedBy = async (user) => (await user.get('/expressions')).body.items;
const tile = (page, name) => page.getByRole('group', { name, exact: true });

async function chooseFile(page, name: string, content) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('pasted text is previewed, reassigned, imported with a report, and exported', async () => {
  const user = await server.signUp();
  const page = await browser.open(server, { user, path: 'transfer' });
  const rows = [
    'Term\tDefinition\tNotes\tTags',
    'cat\tgato\tMi gato duerme.\tpets',
    'dog\tperro',
    'cat\tgato',
    'bird',
  ];
  await page.getByRole('textbox', { name: 'Or paste your list' }).fill(rows.join('\n'));
  await screenshot(page, 'transfer-start');
  await button(page, 'Preview').click();
  await shown(page, /^Not imported: \W?Notes, Tags/).waitFor();

  await button(page, /Term.*Expression/).click();
  await screenshot(page, 'transfer-role');
  await page.getByRole('radio', { name: 'Meaning' }).click();
  await button(page, /Notes.*Not imported/).click();
  await page.getByRole('radio', { name: 'Example' }).click();
  await shown(page, /^Not imported: \W?Tags/).waitFor();
  await screenshot(page, 'transfer-preview');
  await button(page, /^Import \W?4\W? rows$/).click();
  for (const name of ['Added: 2', 'Duplicates: 1', 'Skipped: 1']) await tile(page, name).waitFor();
  await shown(page, 'No expression').waitFor();
  await shown(page, /^Row \W?5/).waitFor();
  await screenshot(page, 'transfer-report');

  await button(page, 'Import more').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export as CSV').click(),
  ]);
  expect(download.suggestedFilename()).toBe('expressions.csv');
  expect(await readFile(await download.path(), 'utf8')).toBe(
    '\ufefftext,meaning,example,reading,language\ngato,cat,Mi gato duerme.,,es\nperro,dog,,,es\n',
  );
});

test('a file that is too large is refused, and one in a legacy encoding is read once that is chosen', async () => {
  const user = await server.signUp({ learning: ['ru'] });
  const page = await browser.open(server, { user, path: 'transfer', colorScheme: 'dark' });
  await chooseFile(page, 'huge.csv', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));
  await shown(page, /larger than 10 MB/).waitFor();
  await chooseFile(page, 'слова.csv', iconv.encode('собака;dog\r\n', 'windows-1251'));
  await shown(page, /older encoding/).waitFor();
  await screenshot(page, 'transfer-encoding');
  await button(page, /^Encoding/).click();
  await page.getByRole('radio', { name: 'Cyrillic' }).click();
  await shown(page, 'собака').waitFor();
  await button(page, /^Import \W?1\W? row$/).click();
  await tile(page, 'Added: 1').waitFor();
  expect(await savedBy(user)).toMatchObject([{ text: 'собака', meaning: 'dog', langCode: 'ru' }]);
  await button(page, 'Start review').click();
  await button(page, 'Show answer').waitFor();
});

test('the bar follows the rows saved, and a stopped import is finished by running it again', async () => {
  const user = await server.signUp();
  const page = await browser.open(server, { user, path: 'transfer' });
  let release;
  const held = new Promise<void>((resolve) => (release = resolve));
  server.context.bus.subscribe('import:progress', () => held);
  await chooseFile(
    page,
    'many.csv',
    Array.from({ length: 1000 }, (_, n) => `frase ${n},phrase ${n}`).join('\n'),
  );
  await button(page, /^Import \W?1,000\W? rows$/).click();
  await shown(page, /^Rows done: \W?250\W? of \W?1,000/).waitFor();
  expect(await page.getByRole('progressbar', { name: 'Importing' }).getAttribute('aria-valuenow')).toBe('40');
  await screenshot(page, 'transfer-progress');
  const dropped = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await button(page, 'Stop').click();
  await dropped;
  await shown(page, /^The import did not finish/).waitFor();
  release();

  await button(page, /^Import \W?1,000\W? rows$/).click();
  await tile(page, 'Added: 750').waitFor();
  expect((await user.get('/cards/due')).body.dueCount).toBe(1000);
});
