import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../testing/server';

test('the log holds no token, address or message text, even when storing a message fails', async () => {
  const server = await startTestServer({ LOG_LEVEL: 'debug' });
  onTestFinished(server.stop);
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const sender = await server.signUp();
  const partner = await server.signUp({ speaks: ['es'], learning: ['en'] });
  const conversationId = (await sender.post('/conversations', { userId: partner.id })).body.id;
  const socket = await sender.connect();
  const text = 'between the two of us';
  const send = (clientId) => socket.emitWithAck('message:send', { clientId, conversationId, text });

  expect(await send('stored')).toMatchObject({ state: 'sent' });
  await server.context.db.execute(sql`alter table messages add constraint broken check (false) not valid`);
  expect(await send('refused')).toMatchObject({ state: 'pending', error: { code: 'internal' } });

  const log = server.logLines.join('');
  expect(log).toContain('violates check constraint');
  for (const secret of [sender.token, sender.email, text]) expect(log).not.toContain(secret);
});
