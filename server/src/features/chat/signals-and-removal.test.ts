import { eq, gt, and, sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { chatAs, everyItem, startChatting } from '../../testing/chat';
import { startTestServer } from '../../testing/server';
import { users } from '../accounts/tables';
import { HEARTBEAT_JOB } from './heartbeat';
import { arePartners } from './partners';
import { chatData } from './personal-data';
import { conversations, messages } from './tables';

let server, db;
beforeAll(async () => {
  server = await startTestServer();
  db = server.context.db;
});
afterAll(() => server.stop());

async function received(user, name) {
  await user.caughtUp();
  return user.socket.received(name);
}

describe('typing and seen', () => {
  test('a stranger gets neither until you reply', async () => {
    const { a, b, id } = await startChatting(server);
    await a.send('Hi');
    const { stamp } = await a.list();
    await b.type();
    await b.read(1);
    expect(await a.list()).toMatchObject({ stamp, items: [{ seenSeq: 0 }] });
    expect([await received(a, 'chat:typing'), await received(a, 'conversation:seen')]).toEqual([[], []]);

    await b.send('Hello');
    expect(await a.conversation()).toMatchObject({ seenSeq: 1 });
    await a.send('How are you?');
    await b.type();
    await b.read(3);
    expect(await received(a, 'chat:typing')).toEqual([{ conversationId: id, typing: true }]);
    expect(await received(a, 'conversation:seen')).toEqual([{ conversationId: id, seenSeq: 3 }]);
  });

  test.for([
    ['they block you', (a, b) => b.post('/blocks', { userId: a.id })],
    ['you block them', (a, b) => a.post('/blocks', { userId: b.id })],
    ['they hide when they are online', (_, b) => b.patch('/me/preferences', { hidesPresence: true })],
  ])('neither arrives once %s', async ([, withdraw]) => {
    const { a, b } = await startChatting(server);
    await b.send('Hi');
    await a.send('Hello');
    await withdraw(a, b);
    await b.type();
    await b.read(2);
    expect(await a.conversation()).toMatchObject({ seenSeq: 0 });
    expect([await received(a, 'chat:typing'), await received(a, 'conversation:seen')]).toEqual([[], []]);
  });
});

test('partners are people within reach with whom both sides have written', async () => {
  const { a, b } = await startChatting(server);
  const partners = async () =>
    (await db.execute(sql`select ${arePartners(a.id, b.id, server.clock.now())} as both`)).rows[0].both;
  await a.send('Hi');
  expect(await partners()).toBe(false);
  await b.send('Hello');
  expect(await partners()).toBe(true);
  await b.post('/blocks', { userId: a.id });
  expect(await partners()).toBe(false);
});

test('a muted chat keeps its count but leaves the badge, for the one who muted it', async () => {
  const { a, b } = await startChatting(server);
  await a.send('Hi');
  expect(await b.mute(true)).toMatchObject({ muted: true, unread: 1 });
  expect(await b.list()).toMatchObject({ totalUnread: 0 });
  expect(await a.conversation()).toMatchObject({ muted: false });
  await b.mute(false);
  expect(await b.list()).toMatchObject({ totalUnread: 1 });
});

test('the chat with someone you blocked is found, read-only', async () => {
  const { a, b, id } = await startChatting(server);
  expect((await b.get(`/conversations/with/${a.id}`)).status).toBe(404);
  await a.send('Hi');
  await b.post('/blocks', { userId: a.id });
  for (const path of [`with/${a.id}`, id])
    expect((await b.get(`/conversations/${path}`)).body).toMatchObject({
      id,
      readOnly: true,
      partner: { userId: a.id },
    });
  expect((await (await server.signUp()).get(`/conversations/with/${a.id}`)).status).toBe(404);
});

test.for(['with', 'without'])('search folds messages stored %s their searched form', async (form) => {
  const { a, b, id } = await startChatting(server);
  for (const text of ['Łódź', 'Straße', 'un café', 'かっこう', 'कम', '100%', 'CAFE']) await a.send(text);
  if (form === 'without')
    await db.update(messages).set({ searchText: null }).where(eq(messages.conversationId, id));
  const found = await Promise.all(['lodz', 'STRASSE', 'がっこう', 'काम', '%', '\u0301'].map(b.search));
  expect(found).toEqual([['Łódź'], ['Straße'], [], [], ['100%'], []]);
  expect(await everyItem(b, `/conversations/${id}/search?q=cafe&limit=1`)).toMatchObject([
    { seq: 7 },
    { seq: 3 },
  ]);
  expect((await b.get(`/conversations/${id}/messages?before=3`)).body.items).toMatchObject([
    { seq: 2 },
    { seq: 1 },
  ]);
  expect((await (await server.signUp()).get(`/conversations/${id}/search?q=cafe`)).status).toBe(404);
});

test('corrections received are listed, and unread ones name their message', async () => {
  const { a, b } = await startChatting(server, {}, { displayName: 'Teacher' });
  const [old, other] = [await a.send('I goed home'), await b.send('Yo fue')];
  await a.read(2);
  await a.correct(other.id, 'Yo fui');
  for (const corrected of ['I went home', 'I came home']) {
    server.clock.advance(1000);
    await b.correct(old.id, corrected);
  }
  expect(await a.conversation()).toMatchObject({
    unread: 2,
    correctedSeqs: [1],
  });
  expect((await received(a, 'message:changed')).at(-1)).toEqual((await a.get(`/messages/${old.id}`)).body);
  expect(await everyItem(a, '/corrections/received?limit=1')).toMatchObject([
    { corrected: 'I came home', seq: 1, author: { displayName: 'Teacher' } },
    { corrected: 'I went home' },
  ]);
  expect(await a.read(2)).toMatchObject({ unread: 0, correctedSeqs: [] });
  expect((await (await server.signUp()).get(`/messages/${old.id}`)).status).toBe(404);
});

describe('catch-up', () => {
  test('the heartbeat tells a device of every kind of change, and is silent otherwise', async () => {
    const { a, b, id } = await startChatting(server);
    const tablet = await chatAs(a, id);
    const first = await a.send('I goed');
    const changes = [
      () => b.send('Hi'),
      () => b.correct(first.id, 'I went'),
      () => a.read(2),
      () => b.read(2),
      () => a.mute(true),
      () => server.context.reportables.get('message').hide(first.id, a.id),
      () => b.post('/blocks', { userId: a.id }),
    ];
    const stamps = [];
    for (const change of changes) {
      await change();
      for (let beat = 0; beat < 2; beat++) await server.context.jobs.run(HEARTBEAT_JOB);
      stamps.push({ stamp: (await a.list()).stamp });
    }
    expect((await received(tablet, 'chat:heartbeat')).slice(-changes.length)).toEqual(stamps);
  });

  test('a device that is ahead of a restored backup is told to reload', async () => {
    const { a, b, id } = await startChatting(server);
    const [kept, lost] = [await a.send('In the backup'), await a.send('After it')];
    await db.delete(messages).where(and(eq(messages.conversationId, id), gt(messages.seq, 1)));
    await db.update(conversations).set({ lastSeq: 1, rev: 1 }).where(eq(conversations.id, id));
    expect(await b.changes({ since: 2 })).toMatchObject({ reset: true });
    await a.send('Takes the same revision');
    expect(await b.changes({ since: 2, anchor: lost.id })).toMatchObject({ reset: true });
    expect(await b.changes({ since: 2, anchor: kept.id })).toMatchObject({ reset: true });
    expect(await b.changes({ since: 1, anchor: kept.id })).toMatchObject({
      reset: false,
      items: [{ seq: 2 }],
    });
    const elsewhere = await (await startChatting(server)).a.send('In another chat');
    for (const { id: anchor } of [lost, elsewhere])
      expect(await b.changes({ since: 1, anchor })).toMatchObject({ reset: true, items: [] });

    await b.correct(kept.id, 'In the backup!');
    expect(await b.changes({ since: 1, anchor: kept.id })).toMatchObject({ reset: false });
    expect(await b.changes({ since: 2, anchor: kept.id })).toMatchObject({ reset: true });
  });
});

describe('removal', () => {
  const reportable = () => server.context.reportables.get('message');

  test('a message can be reported after a block, and hiding it leaves no copy', async () => {
    const { a, b } = await startChatting(server);
    const sent = await a.send('Rude words');
    await b.correct(sent.id, 'Rude words!');
    await b.post('/blocks', { userId: a.id });
    expect(await reportable().find({ userId: b.id }, sent.id)).toEqual({
      userId: a.id,
      texts: ['Rude words'],
    });
    expect(await reportable().find({ userId: (await server.signUp()).id }, sent.id)).toBeUndefined();

    for (let time = 0; time < 2; time++) await reportable().hide(sent.id, a.id);
    const hidden = { id: sent.id, rev: 3, state: 'hidden', text: '', corrections: [] };
    for (const user of [a, b]) {
      expect((await received(user, 'message:changed')).slice(1)).toMatchObject([hidden]);
      expect(await user.changes({ since: 2 })).toMatchObject({ items: [hidden] });
      expect(await user.conversation()).toMatchObject({ lastMessage: hidden, unread: 0 });
      expect([await user.search('rude'), await user.corrections()]).toEqual([[], []]);
    }
  });

  test('a correction is reported through its message, and hiding it keeps the message', async () => {
    const { a, b } = await startChatting(server);
    const sent = await a.send('I goed');
    expect(await reportable().find({ userId: a.id }, sent.id)).toBeUndefined();
    const correct = () => b.correct(sent.id, 'I went', { note: 'Rude note', clientId: 'once' });
    const { id } = (await correct()).body;
    expect(await reportable().find({ userId: a.id }, sent.id, id)).toEqual({
      userId: b.id,
      texts: ['I went', 'Rude note'],
    });
    expect(await reportable().find({ userId: b.id }, sent.id, id)).toBeUndefined();

    await reportable().hide(sent.id, b.id);
    await correct();
    expect(await a.changes({ since: 2 })).toMatchObject({ items: [{ text: 'I goed', corrections: [] }] });
    expect(await a.conversation()).toMatchObject({ unread: 0, correctedSeqs: [] });
    expect(await a.corrections()).toEqual([]);
  });

  test('erasure takes their text and every correction of or by them, through catch-up', async () => {
    const { a, b, id } = await startChatting(server);
    const [theirs, own] = [await a.send('Secret one'), await b.send('I goed')];
    await a.send('Secret two');
    await a.correct(own.id, 'I went', { note: 'Secret note' });
    await b.correct(theirs.id, 'Secret one!');
    expect(await chatData(server.context).export(a.id)).toMatchObject({
      conversations: [{ id, partnerId: b.id }],
      messages: [{ text: 'Secret one' }, { text: 'Secret two' }],
      corrections: { length: 2 },
    });

    await db.update(users).set({ status: 'deleting' }).where(eq(users.id, a.id));
    expect(await b.list()).toMatchObject({ totalUnread: 0, items: [{ partner: null, unread: 0 }] });
    for (let time = 0; time < 2; time++) await chatData(server.context).erase(a.id);
    expect((await b.changes({ since: 5 })).items).toMatchObject([
      { rev: 6, text: '', corrections: [] },
      { rev: 7, text: 'I goed', corrections: [] },
      { rev: 8, text: '', corrections: [] },
    ]);
    expect(await received(b, 'conversation:changed')).toContainEqual({ conversationId: id });
    const { rows } = await db.execute(
      sql`select m::text from messages m union all select c::text from corrections c`,
    );
    expect(JSON.stringify(rows)).not.toMatch(/secret/i);
  });
});
