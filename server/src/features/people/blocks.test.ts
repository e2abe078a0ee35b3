import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a block hides both from each other until it is lifted', async () => {
  const [a, b] = await Promise.all([server.signUp(), server.signUp()]);
  const statuses = async () => [
    (await a.get(`/users/${b.id}`)).status,
    (await b.get(`/users/${a.id}`)).status,
  ];
  await a.post('/blocks', { userId: b.id });
  await b.delete(`/blocks/${a.id}`);
  expect(await statuses()).toEqual([404, 404]);
  expect((await b.get('/blocks')).body.items).toEqual([]);
  await a.delete(`/blocks/${b.id}`);
  expect(await statuses()).toEqual([200, 200]);
});

test('blocks are listed once each, newest first, in pages', async () => {
  const [blocker, ...others] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  for (const { id } of [...others, others[0]]) {
    server.clock.advance(1000);
    await blocker.post('/blocks', { userId: id });
  }
  const first = (await blocker.get('/blocks?limit=2')).body;
  const second = (await blocker.get(`/blocks?cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map(({ userId }) => userId)).toEqual(
    others.map(({ id }) => id).reverse(),
  );
  expect((await blocker.post('/blocks', { userId: blocker.id })).status).toBe(400);
});

test('someone out of reach can be blocked only by a chat partner', async () => {
  const [adult, partner, stranger] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const teen = await server.signUp({ birthYear: server.clock.now().getUTCFullYear() - 15 });
  await partner.post('/conversations', { userId: adult.id });
  for (const other of [partner, stranger]) await other.post('/blocks', { userId: adult.id });

  const tryToBlock = async ({ id }) => (await adult.post('/blocks', { userId: id })).status;
  expect(await Promise.all([teen, stranger, partner, partner].map(tryToBlock))).toEqual([404, 404, 204, 204]);
  expect((await adult.get('/blocks')).body.items).toMatchObject([{ userId: partner.id }]);
});
