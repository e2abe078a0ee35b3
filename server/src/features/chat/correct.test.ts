import { MINUTE_MS } from '@sle/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { everyItem, startChatting } from '../../testing/chat';
import { startTestServer } from '../../testing/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2027-03-10T12:00:00Z');
});
afterAll(() => server.stop());

test('a correction quotes the stored message and reaches both members once', async () => {
  const { a, b, id } = await startChatting(server);
  const sent = await b.send('I goed home');
  const more = { clientId: 'fix', note: 'Irregular', original: 'Something else' };
  const [{ body }, repeat] = await Promise.all([
    a.correct(sent.id, 'I went home', more),
    a.correct(sent.id, 'I went home', more),
  ]);
  expect(body).toMatchObject({
    conversationId: id,
    authorId: a.id,
    original: 'I goed home',
    note: 'Irregular',
  });
  expect(body.diff.filter(({ op }) => op !== 'same')).toEqual([
    { op: 'removed', text: 'goed' },
    { op: 'added', text: 'went' },
  ]);
  expect(repeat.body).toEqual(body);
  for (const user of [a, b]) {
    await user.caughtUp();
    expect(user.socket.received('correction:new')).toEqual([body]);
    expect(await user.history()).toMatchObject([{ seq: 1, corrections: [body] }]);
  }
  expect(await a.actions()).toBe(1);
});

test('it is unread until the newest message is read, and takes no seq', async () => {
  const { a, b } = await startChatting(server);
  const sent = await b.send('I goed');
  await b.send('home');
  await b.read(2);
  await a.correct(sent.id, 'I went');
  expect(await b.read(1)).toMatchObject({ unread: 1 });
  expect(await a.conversation()).toMatchObject({ unread: 2 });
  expect(await b.read(2)).toMatchObject({ unread: 0 });
  expect(await b.send('Thanks')).toMatchObject({ seq: 3 });
});

test('a device catches up on new and corrected messages from the revision it knows', async () => {
  const { a, b, id } = await startChatting(server);
  const old = await b.send('one');
  await b.send('two');
  const { rev } = await b.conversation();
  await a.send('three');
  await a.correct(old.id, 'One');
  await a.correct(old.id, 'One.');
  await a.send('four');
  expect(await everyItem(b, `/conversations/${id}/changes?since=${rev}&limit=2`)).toMatchObject([
    { text: 'three', rev: 3 },
    { text: 'one', rev: 5, corrections: [{ corrected: 'One' }, { corrected: 'One.' }] },
    { text: 'four', rev: 6 },
  ]);
});

test('your own message, an unchanged text and an overlong one are refused', async () => {
  const { a, b } = await startChatting(server);
  const { id } = await b.send('café');
  expect((await b.correct(id, 'Café')).body.error.code).toBe('forbidden');
  expect((await a.correct(id, ' cafe\u0301 ')).body.error.reason).toBe('unchanged');
  expect((await a.correct(id, 'a'.repeat(2501))).status).toBe(400);
  expect((await a.correct(id, 'Café', { note: 'a'.repeat(501) })).status).toBe(400);
  expect((await a.correct(id, 'Café', { targetType: 'writing' })).status).toBe(404);
  expect(await a.actions()).toBe(0);
  expect((await a.correct(id, 'a'.repeat(2500), { note: 'a'.repeat(500) })).status).toBe(200);
});

test('a block stops corrections both ways', async () => {
  const { a, b } = await startChatting(server);
  const [ofA, ofB] = [await a.send('one'), await b.send('two')];
  await a.post('/blocks', { userId: b.id });
  expect((await a.correct(ofB.id, 'Two')).body.error.code).toBe('unreachable');
  expect((await b.correct(ofA.id, 'One')).body.error.code).toBe('unreachable');
});

test('corrections have their own 30 a minute', async () => {
  const { a, b } = await startChatting(server);
  const { id } = await b.send('zero');
  const answers = await Promise.all(Array.from({ length: 32 }, (_, n) => a.correct(id, `${n}`)));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(30);
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
  expect(await a.send('Still talking')).toMatchObject({ state: 'sent' });
  server.clock.advance(MINUTE_MS);
  expect((await a.correct(id, 'Zero')).status).toBe(200);
});
