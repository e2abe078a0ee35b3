import { once } from 'node:events';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { startChatting } from '../testing/chat';
import { startTestServer } from '../testing/server';
import { PING } from './socket-packets';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const address = () => `${server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`;

/** A link on which the test writes Socket.IO's packets itself. */
async function openLink() {
  const link = new WebSocket(address());
  onTestFinished(() => link.terminate());
  const packets = [];
  link.on('message', (data) => packets.push(String(data)));
  async function next(start) {
    await expect.poll(() => packets.some((packet) => packet.startsWith(start))).toBe(true);
    const place = packets.findIndex((packet) => packet.startsWith(start));
    return JSON.parse(packets.splice(place, 1)[0].slice(start.length));
  }
  const { sid } = await next('0');
  return Object.assign(link, {
    sid,
    packets,
    next,
    closed: once(link, 'close'),
    signIn({ token }) {
      link.send(`40${JSON.stringify({ token })}`);
      return next('40');
    },
  });
}

const sendPacket = (ackId, conversationId, text) =>
  `42${ackId}${JSON.stringify(['message:send', { clientId: text, conversationId, text }])}`;

const textsIn = async (chat) => (await chat.history()).map(({ text }) => text).reverse();

test('an event is acknowledged under its id, and not at all without one', async () => {
  const { a, id } = await startChatting(server);
  const link = await openLink();
  await link.signIn(a);
  link.send(sendPacket('', id, 'no id'));
  link.send(sendPacket(0, id, 'zero'));
  link.send(`4212345[ "presence", {"state": "foreground"} ]`);
  expect(await link.next('430')).toMatchObject([{ state: 'sent', seq: 2 }]);
  expect(await link.next('4312345')).toEqual([{}]);
  expect(link.packets.filter((packet) => packet.startsWith('43'))).toEqual([]);
  expect(await textsIn(a)).toEqual(['no id', 'zero']);
});

test('events with binary parts are answered in their turn', async () => {
  const { a } = await startChatting(server);
  const bytes = Buffer.from('42["presence"]');
  const acks = await Promise.all([a.send(bytes), a.send('First', { extra: bytes }), a.send('Second')]);
  expect(acks.map(({ seq, error }) => seq ?? error.code)).toEqual(['invalid', 1, 2]);
});

test('the event after a ping shows Engine.IO that the link is alive, and keeps its turn', async () => {
  const { a, id } = await startChatting(server);
  const link = await openLink();
  await link.signIn(a);
  const device = server.context.sockets.devicesOf(a.id).at(-1);
  const heard = [];
  device.socket.conn.on('packet', ({ data }) => heard.push(`4${data}`));
  device.link.send(PING);
  const packets = [sendPacket(1, id, 'First'), sendPacket(2, id, 'Second')];
  for (const packet of packets) link.send(packet);
  await link.next('432');
  expect(heard).toEqual([packets[0]]);
  expect(await textsIn(a)).toEqual(['First', 'Second']);
});

test('a session cannot move to another link', async () => {
  const { sid } = await openLink();
  const [error] = await once(new WebSocket(`${address()}&sid=${sid}`), 'error');
  expect(error.message).toMatch(/400/);
});

test('a packet that is cut short closes the link', async () => {
  const { a, id } = await startChatting(server);
  const link = await openLink();
  await link.signIn(a);
  link.send(sendPacket(1, id, 'Hi').slice(0, -1));
  await link.closed;
  expect(await textsIn(a)).toEqual([]);
});

test('a link that has not signed in, or has left, cannot send', async () => {
  const { a, id } = await startChatting(server);
  const [stranger, leaver] = [await openLink(), await openLink()];
  await leaver.signIn(a);
  leaver.send('41');
  await expect.poll(() => server.context.sockets.devicesOf(a.id)).toHaveLength(1);
  for (const link of [stranger, leaver]) {
    link.send(sendPacket(1, id, 'Hi'));
    await link.closed;
  }
  expect(await textsIn(a)).toEqual([]);
});

test('a link that signs in again as someone else acts and hears only as them', async () => {
  const [first, second] = [await startChatting(server), await startChatting(server)];
  const link = await openLink();
  await link.signIn(first.a);
  link.send('41');
  await expect.poll(() => server.context.sockets.devicesOf(first.a.id)).toHaveLength(1);
  await link.signIn(second.a);
  await first.b.send('For the first');
  link.send(sendPacket(1, first.id, 'As the first'));
  link.send(sendPacket(2, second.id, 'As the second'));
  expect(await link.next('431')).toMatchObject([{ error: { code: 'not_found' } }]);
  expect(await link.next('432')).toMatchObject([{ message: { senderId: second.a.id } }]);
  expect(link.packets.join()).not.toContain('For the first');
});

test('a link whose token was revoked cannot send while it closes', async () => {
  const { a, b, id } = await startChatting(server);
  const link = await openLink();
  await link.signIn(a);
  // It does not read the server's goodbye, so the link stays half open.
  link.pause();
  await a.post('/auth/logout');
  await expect.poll(() => server.context.sockets.devicesOf(a.id)).toEqual([]);
  link.send(sendPacket(1, id, 'Too late'));
  link.resume();
  await link.closed;
  await b.send('After');
  expect(await textsIn(b)).toEqual(['After']);
});
