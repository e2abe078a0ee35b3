import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/server';

test('a teen who confirms turning 18 leaves the teens once, and their partners are told', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const year = server.clock.now().getUTCFullYear();
  const older = await server.signUp({ birthYear: year - 18, hadBirthday: false });
  const younger = await server.signUp({ birthYear: year - 15 });
  const { body: chat } = await younger.post('/conversations', { userId: older.id });
  const socket = await younger.connect();
  const own = await older.connect();
  const before = (await older.get('/conversations')).body.stamp;

  expect((await younger.post('/me/adulthood')).status).toBe(409);
  expect((await older.post('/me/adulthood')).body.ageGroup).toBe('adult');
  expect((await older.post('/me/adulthood')).status).toBe(409);
  await expect.poll(() => socket.received('conversation:changed')).toEqual([{ conversationId: chat.id }]);
  const { stamp } = (await older.get('/conversations')).body;
  expect(stamp).not.toBe(before);
  await expect.poll(() => own.received('chat:heartbeat')).toContainEqual({ stamp });
  expect((await younger.get(`/conversations/${chat.id}`)).body.readOnly).toBe(true);
  expect((await younger.get(`/users/${older.id}`)).status).toBe(404);
});
