import { importLimits } from '@sle/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { everyItem } from '../../testing/chat';
import { saveExpression } from '../../testing/expressions';
import { startTestServer } from '../../testing/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const importFile = (user, file, query = 'lang=es') =>
  user.post(`/expressions/import?${query}`, Buffer.from(file));
const savedBy = async (user) =>
  (await everyItem(user, '/expressions?limit=100')).map(({ text, meaning, example, reading, langCode }) => ({
    text,
    meaning,
    example,
    reading,
    langCode,
  }));

function request(user, path, options = {}) {
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/octet-stream' };
  return fetch(server.url + path, { headers, ...options });
}

test('an import reports what it added, what was there and what it skipped', async () => {
  const user = await server.signUp();
  await saveExpression(user, { text: 'café', meaning: 'coffee' });
  const { body } = await importFile(user, 'sol,sun\ncafe\u0301,coffee\nluna,\nsol,sun\nsol,sol (coin)');
  expect(body).toEqual({ added: 2, duplicates: 2, skipped: [{ row: 3, reason: 'missing_meaning' }] });
  expect((await user.get('/cards/due')).body.dueCount).toBe(3);
  expect((await user.get('/expressions?q=COIN')).body.items).toHaveLength(1);
});

test('a preview saves nothing, and its columns can be reassigned', async () => {
  const user = await server.signUp();
  const file = 'Animals\nterm,definition,notes\ncat,gato,Mi gato duerme';
  expect((await user.post('/expressions/import/preview', Buffer.from(file))).body).toEqual({
    rows: 1,
    headerRow: 2,
    encoding: null,
    columns: [
      { name: 'term', role: 'text', samples: ['cat'] },
      { name: 'definition', role: 'meaning', samples: ['gato'] },
      { name: 'notes', role: 'unused', samples: ['Mi gato duerme'] },
    ],
  });
  expect(await savedBy(user)).toEqual([]);
  await importFile(user, file, 'lang=es&columns=meaning,text,example');
  expect(await savedBy(user)).toMatchObject([{ text: 'gato', meaning: 'cat', example: 'Mi gato duerme' }]);
});

test('what cannot be imported is refused whole, with its cause', async () => {
  const user = await server.signUp();
  const errorOf = async (file, query = undefined) => (await importFile(user, file, query)).body.error;
  expect(await errorOf('a,b\n'.repeat(importLimits.rows + 1))).toMatchObject({ code: 'too_large' });
  expect(await errorOf(Buffer.from([0x61, 0x2c, 0xe4, 0xe0]))).toMatchObject({ reason: 'unknown_encoding' });
  expect(await errorOf('')).toMatchObject({ code: 'invalid' });
  expect((await errorOf('a,b', '')).message).toContain('lang=');
  expect((await errorOf('a,b', 'lang=es&columns=text,text')).message).toContain('columns');
  expect(await errorOf(Buffer.alloc(importLimits.bytes + 1, 'a'))).toMatchObject({ code: 'too_large' });
  expect(await savedBy(user)).toEqual([]);
});

test('an interrupted import shows its progress to its owner alone, and can be run again', async () => {
  const [user, other] = await Promise.all([server.signUp(), server.signUp()]);
  const total = 3000;
  const file = Array.from({ length: total }, (_, index) => `frase ${index},phrase ${index}`).join('\n');
  const connection = new AbortController();
  const progress = async (asker) => (await asker.get('/expressions/import/progress?clientId=first')).body;
  server.context.bus.subscribe('import:progress', () => connection.abort());
  const options = { method: 'POST', body: file, signal: connection.signal };
  await expect(request(user, '/expressions/import?lang=es&clientId=first', options)).rejects.toThrow();
  const { done } = await progress(user);
  expect(done).toBeGreaterThan(0);
  expect(await progress(other)).toEqual({ done: 0, total: 0 });

  const { added, duplicates } = (await importFile(user, file)).body;
  expect(duplicates).toBeGreaterThanOrEqual(done);
  expect(added + duplicates).toBe(total);
  expect((await user.get('/cards/due')).body.dueCount).toBe(total);
  expect((await user.get('/expressions/export')).body.trim().split('\n')).toHaveLength(total + 1);
});

test.each(['csv', 'anki'])('a %s export is safe in a spreadsheet and imports unchanged', async (format) => {
  const [user, other] = await Promise.all([server.signUp(), server.signUp()]);
  await saveExpression(user, { text: '-ing', meaning: '@home', langCode: 'en' });
  await saveExpression(user, { text: '=1+1', meaning: "'+dos", example: 'Dijo "<b>sí</b>",\n\ty se fue.' });
  await saveExpression(user, { text: '猫', reading: 'ねこ', meaning: 'cat', langCode: 'ja' });
  const response = await request(user, `/expressions/export?format=${format}`);
  expect(response.headers.get('content-disposition')).toMatch(/^attachment; filename="expressions/);
  const file = Buffer.from(await response.arrayBuffer());
  expect(file.toString()).not.toMatch(/(^|[,\t])"?[=+\-@]/m);

  expect((await importFile(other, file, 'lang=de')).body).toEqual({ added: 3, duplicates: 0, skipped: [] });
  expect(await savedBy(other)).toEqual(await savedBy(user));
  expect((await importFile(user, file, '')).body).toEqual({ added: 0, duplicates: 3, skipped: [] });
  const japanese = (await user.get(`/expressions/export?format=${format}&lang=ja`)).body;
  expect(japanese).toContain('猫');
  expect(japanese).not.toContain('home');
});
