import { randomUUID } from 'node:crypto';
import { chatLimits } from '@sle/core';
import { QueryObserver } from '@tanstack/react-query';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../server/src/testing/server';
import { memoryStorage } from '../../testing/memory-storage';
import { openSession } from '../session';
import { chatCacheOf, chatKeys } from './cache';
import { followChats } from './live';
import { queueMessage } from './outbox';
import { timelineOf } from './timeline';

let server;
beforeAll(async () => {
  server = await startTestServer({ MESSAGES_PER_MINUTE: '1000' });
});
afterAll(() => server.stop());

const eventually = (read) => expect.poll(read, { timeout: 10_000 });

async function pair() {
  const [user, partner] = await Promise.all([server.signUp(), server.signUp()]);
  const { id } = (await user.post('/conversations', { userId: partner.id })).body;
  const socket = await partner.connect();
  onTestFinished(() => void socket.close());
  const say = (text) =>
    socket.emitWithAck('message:send', { clientId: randomUUID(), conversationId: id, text });
  const stored = async () =>
    (await user.get(`/conversations/${id}/messages`)).body.items.map(({ text }) => text).reverse();
  return { user, partner, id, say, stored };
}

/** The app with one chat on screen and its link still closed. */
async function openApp({ user, id }, { device = memoryStorage(), now = Date.now } = {}) {
  const session = await openSession({
    serverUrl: server.url,
    token: user.token,
    userId: user.id,
    device: device as never,
    now,
    newId: randomUUID,
    onAccountInDoubt: () => undefined,
  });
  onTestFinished(session.end);
  const cache = chatCacheOf(session);
  const query = { queryKey: chatKeys.thread(id), queryFn: ({ signal }) => cache.catchUp(id, signal) };
  followChats(session);
  await session.queries.fetchQuery(query);
  new QueryObserver(session.queries, { ...query, refetchOnMount: false }).subscribe(() => undefined);
  const items = () => timelineOf(cache.thread(id)!, session.outbox.entries(), user.id).reverse();
  return { session, cache, device, items, texts: () => items().map(({ text }) => text) };
}

test('messages queued before a restart arrive in order with one sent as the link returns', async () => {
  const chat = await pair();
  const first = await openApp(chat);
  await queueMessage(first.session, chat.id, 'one');
  await queueMessage(first.session, chat.id, 'two');
  first.session.end();

  const { session, texts } = await openApp(chat, { device: first.device });
  expect(texts()).toEqual(['one', 'two']);
  session.link.open();
  await queueMessage(session, chat.id, 'three');
  await eventually(session.outbox.entries).toEqual([]);
  expect(await chat.stored()).toEqual(['one', 'two', 'three']);
  expect(texts()).toEqual(['one', 'two', 'three']);
});

test('a message whose acknowledgement was lost is shown and stored once', async () => {
  const chat = await pair();
  const first = await openApp(chat);
  await queueMessage(first.session, chat.id, 'once');
  const [{ id: clientId }] = first.session.outbox.entries() as never as [{ id: string }];
  first.session.end();
  const socket = await chat.user.connect();
  await socket.emitWithAck('message:send', { clientId, conversationId: chat.id, text: 'once' });
  socket.close();

  const { session, items } = await openApp(chat, { device: first.device });
  expect(items()).toMatchObject([{ text: 'once', message: { seq: 1 } }]);
  session.link.open();
  await eventually(session.outbox.entries).toEqual([]);
  expect(await chat.stored()).toEqual(['once']);
});

test('a message fails after 24 hours, and Retry sends it', async () => {
  const chat = await pair();
  let waited = 0;
  const { session } = await openApp(chat, { now: () => Date.now() + waited });
  await queueMessage(session, chat.id, 'late');
  waited = chatLimits.pendingMs;
  session.link.open();
  await eventually(session.outbox.entries).toMatchObject([
    { state: 'failed', problem: { reason: 'expired' } },
  ]);
  await session.outbox.retry(session.outbox.entries()[0]!.id);
  await eventually(chat.stored).toEqual(['late']);
});

test('a live message after three missed ones brings all four', async () => {
  const chat = await pair();
  const { cache, texts } = await openApp(chat);
  for (const text of ['1', '2', '3']) await chat.say(text);
  await cache.receive(chat.id, { messages: [(await chat.say('4')).message] });
  await eventually(texts).toEqual(['1', '2', '3', '4']);
});

test('reconnecting brings a correction that was missed', async () => {
  const chat = await pair();
  const { session, items } = await openApp(chat);
  session.link.open();
  await queueMessage(session, chat.id, 'I goed home');
  await eventually(session.outbox.entries).toEqual([]);
  session.link.close();
  const targetId = items()[0]!.message!.id;
  await chat.partner.post('/corrections', {
    clientId: 'c',
    targetType: 'message',
    targetId,
    corrected: 'I went home',
  });
  session.link.open();
  await eventually(() => items()[0]!.corrections).toMatchObject([{ corrected: 'I went home', own: false }]);
});

test('a history restored from the device pages back to its start', async () => {
  const chat = await pair();
  const all = Array.from({ length: 110 }, (_, index) => String(index));
  const first = await openApp(chat);
  for (const text of all) await chat.say(text);
  await first.cache.catchUp(chat.id);
  await eventually(() => [...first.device.items.values()].join()).toContain('"text":"109"');
  first.session.end();

  const { cache, texts } = await openApp(chat, { device: first.device });
  expect(texts()).toEqual(all.slice(-100));
  await cache.loadOlder(chat.id);
  expect(texts()).toEqual(all);
});
