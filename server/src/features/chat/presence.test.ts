import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server';
import { UNANNOUNCED_JOB } from './presence';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2027-03-10T12:00:00Z');
});
afterAll(() => server.stop());

const seenBy = (socket, user) =>
  socket
    .received('presence')
    .filter(({ userId }) => userId === user.id)
    .map(({ online }) => online);

async function watcherOf(user) {
  const watcher = await server.signUp();
  await watcher.post('/conversations', { userId: user.id });
  return { ...watcher, socket: await watcher.connect() };
}

test('only chat partners within reach hear of comings and goings', async () => {
  const user = await server.signUp();
  const [partner, blocked] = [await watcherOf(user), await watcherOf(user)];
  const stranger = await (await server.signUp()).connect();
  await user.post('/blocks', { userId: blocked.id });

  const socket = await user.connect();
  await socket.emitWithAck('presence', { state: 'background' });
  await socket.emitWithAck('presence', { state: 'foreground' });
  socket.disconnect();
  await expect.poll(() => seenBy(partner.socket, user)).toEqual([true, false, true, false]);
  expect([seenBy(blocked.socket, user), seenBy(stranger, user)]).toEqual([[], []]);
});

test('someone who hides their presence goes offline and stays silent until they show it again', async () => {
  const user = await server.signUp();
  const partner = await watcherOf(user);
  const socket = await user.connect();
  await expect.poll(() => seenBy(partner.socket, user)).toEqual([true]);
  await user.patch('/me/preferences', { hidesPresence: true });
  await socket.emitWithAck('presence', { state: 'background' });
  await socket.emitWithAck('presence', { state: 'foreground' });
  expect((await partner.get('/conversations')).body.items[0].partner.online).toBe(false);
  await user.patch('/me/preferences', { hidesPresence: false });
  await expect.poll(() => seenBy(partner.socket, user)).toEqual([true, false, true]);
});

test('a change that the database kept from being announced is announced later', async () => {
  const { db, jobs } = server.context;
  const user = await server.signUp();
  const partner = await watcherOf(user);
  const socket = await user.connect();
  await expect.poll(() => seenBy(partner.socket, user)).toEqual([true]);

  await db.execute(sql`alter table blocks rename to away`);
  socket.disconnect();
  await expect.poll(() => server.logLines.join()).toContain('will be announced later');
  await db.execute(sql`alter table away rename to blocks`);
  await jobs.run(UNANNOUNCED_JOB);
  await expect.poll(() => seenBy(partner.socket, user)).toEqual([true, false]);
});
