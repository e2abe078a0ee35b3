import { expect, test } from 'vitest';
import { chatAs, startChatting } from '../../server/src/testing/chat';
import { startServerProcess } from '../support/server-process';

test('acknowledged messages survive a kill, and resending the whole queue stores each once', async ({
  onTestFinished,
}) => {
  const server = await startServerProcess();
  onTestFinished(() => server.stop());
  const { a, b, id } = await startChatting(server);
  const queue = Array.from({ length: 30 }, (_, index) => `message ${index + 1}`);

  const sends = queue.map((text) => a.send(text, { clientId: text }).catch(() => undefined));
  await sends[4];
  await server.kill();
  const acknowledged = (await Promise.all(sends)).flatMap((ack) => ack?.message ?? []);
  expect(acknowledged.length).toBeGreaterThanOrEqual(5);
  await server.resume();
  expect(await b.history()).toEqual(expect.arrayContaining(acknowledged));

  const again = await chatAs(a, id);
  await Promise.all(queue.map((text) => again.send(text, { clientId: text })));
  expect((await b.history()).reverse()).toMatchObject(queue.map((text, index) => ({ text, seq: index + 1 })));
  expect(await a.actions()).toBe(30);
});
