import { randomUUID } from 'node:crypto';
import { Refusal } from '@sle/core';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server';
import { messageLimit } from './limits';
import { applySends } from './send-statement';
import { MessageStore, Send } from './store';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2027-03-10T12:00:00Z');
});
afterAll(() => server.stop());

const LIMIT = 4;
const PAIRS = [
  [0, 1],
  [2, 0],
  [1, 2],
];

/** Three users who each have a chat with the others. The last pair has a block. */
async function threeUsers() {
  const users = await Promise.all(PAIRS.map(() => server.signUp({ dailyGoal: 3 })));
  const chats = [];
  for (const [opener, invitee] of PAIRS)
    chats.push((await users[opener].post('/conversations', { userId: users[invitee].id })).body.id);
  await users[1].put(`/conversations/${chats[0]}/mute`, { muted: true });
  await users[2].post('/blocks', { userId: users[1].id });
  return { users, chats };
}

/** All that comes of the sends, when `group` decides which of them are stored together. */
async function outcomeOf(sends, group) {
  const { users, chats } = await threeUsers();
  const heard = [];
  const store = new MessageStore(server.context, messageLimit(LIMIT), ({ message, muted }) =>
    heard.push([message.text, message.seq, message.rev, muted]),
  );
  const all = sends.map(({ user, chat, queuedAt }, index) => ({
    sender: { userId: users[user].id, membership: { timezone: 'UTC' } },
    input: { clientId: `${index}`, conversationId: chats[chat], text: `Número ${index}`, queuedAt },
  }));
  const answers = [];
  // The second time, each is a repeat or is refused again.
  for (const batch of [...group(all), ...group(all)])
    answers.push(
      ...(await store.store(batch.map(({ sender, input }) => new Send(sender, input, server.clock.now())))),
    );
  const seenBy = async (user) => ({
    practice: (await user.get('/practice')).body,
    chats: await Promise.all(
      chats.map(async (id) => {
        const { unread } = (await user.get(`/conversations/${id}`)).body;
        const found = (await user.get(`/conversations/${id}/search?q=numero`)).body.items;
        return { unread, found: found?.map(({ text }) => text) };
      }),
    ),
  });
  return {
    answers: answers.map((answer) =>
      answer instanceof Refusal ? answer.problem : [answer.text, answer.seq],
    ),
    heard,
    seen: await Promise.all(users.map(seenBy)),
  };
}

test('sends come to the same whether they are stored one by one or together', async () => {
  const send = fc.record({
    user: fc.nat(2),
    chat: fc.constantFrom(0, 0, 1, 1, 2),
    queuedAt: fc.constantFrom(undefined, undefined, '2027-03-09T12:00:00Z', '2027-02-01T12:00:00Z'),
  });
  const met = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(send, { minLength: 8, maxLength: 24, size: 'max' }), async (sends) => {
      const alone = await outcomeOf(sends, (all) => all.map((each) => [each]));
      expect(await outcomeOf(sends, (all) => [all])).toEqual(alone);
      for (const answer of alone.answers) met.add(answer.code ?? 'stored');
    }),
    { numRuns: 6 },
  );
  expect([...met].toSorted()).toEqual(['not_found', 'rate_limited', 'stored', 'unreachable']);
});

test('a batch reads only its own users, also before the database has counted a rush of new ones', async () => {
  const { users, chats } = await threeUsers();
  const rows = Array.from({ length: 100 }, (_, index) => ({
    id: randomUUID(),
    senderId: users[0].id,
    conversationId: chats[0],
    clientId: `${index}`,
    text: 'Hi',
    searchText: 'hi',
    day: null,
  }));
  const read = await server.context.hotDb.transaction(async (tx) => {
    const usersRead = async () =>
      (
        await tx.execute(
          sql`select (seq_tup_read + idx_tup_fetch)::int as n from pg_stat_xact_user_tables where relname = 'users'`,
        )
      ).rows[0].n;
    await tx.execute(
      sql`insert into users (id, adult_year, created_at) select gen_random_uuid(), 2000, now() from generate_series(1, 1000)`,
    );
    const before = await usersRead();
    await applySends(tx, rows, messageLimit(rows.length), server.clock.now());
    return (await usersRead()) - before;
  });
  expect(read).toBeLessThanOrEqual(4 * rows.length);
});
