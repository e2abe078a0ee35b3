import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { freePort } from '../../../../e2e/support/processes';
import { MAX_BACKLOG } from '../../platform/db/backlog';
import { problemFor } from '../../platform/failures';
import { startChatting } from '../../testing/chat';
import { startTestServer } from '../../testing/server';

let server, port;
beforeAll(async () => {
  port = await freePort();
  server = await startTestServer({ METRICS_PORT: String(port) });
});
afterAll(() => server.stop());

test('metrics are on their own port only, and name no user', async () => {
  const user = await server.signUp();
  await user.connect();
  await user.get(`/users/${user.id}`);
  const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  expect(metrics).toMatch(/^connected_users 1$/m);
  expect(metrics).toContain('route="/users/:id"');
  expect(metrics).not.toContain(user.id);
  expect((await user.get('/metrics')).status).toBe(404);
});

test('work past the bound of the queue is shed with a retry hint, and the server recovers', async () => {
  const { db, log } = server.context;
  const queries = Array.from({ length: MAX_BACKLOG + 100 }, () => db.execute(sql`select 1`));
  const outcomes = await Promise.allSettled(queries);
  expect(outcomes[0].status).toBe('fulfilled');
  expect(problemFor(outcomes.at(-1).reason, log)).toMatchObject({
    code: 'unavailable',
    message: /busy/,
    retryAfter: 2,
  });
  expect((await server.anonymous.get('/health')).status).toBe(200);
});

test('a device that stops reading is cut off before its events fill the memory', async () => {
  const { sockets } = server.context;
  const { a, b } = await startChatting(server);
  const { message } = await a.send('𠮷'.repeat(2000));
  b.socket.io.engine.transport.ws.pause();
  for (let repeat = 0; repeat < 5000; repeat++) sockets.send([b.id], 'message:changed', message);
  await expect.poll(() => sockets.devicesOf(b.id).length).toBe(0);
  expect((await a.send('Hola')).state).toBe('sent');
});
