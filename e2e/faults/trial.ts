import { asc } from 'drizzle-orm';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import { conversationMembers, corrections, messages } from '../../server/src/features/chat/tables';
import { openEmbedded } from '../../server/src/platform/db/embedded';
import { openPostgres } from '../../server/src/platform/db/postgres';
import { startNetwork } from './network';
import { Phone } from '../../app/src/testing/phone';
import { play, type Outages } from './play';
import { form } from './script';

export const nodeSettings = { MESSAGES_PER_MINUTE: '1000000' };

/** Long enough for the outbox's longest wait and a heartbeat. */
const SETTLING = { timeout: 120_000, interval: 250 };

/** Users in a ring, each with two phones and a chat with both neighbours. */
async function launchPhones(nodes) {
  const users = await Promise.all(Array.from({ length: form.users }, () => nodes[0].signUp()));
  const chatIds: string[] = [];
  for (const [index, user] of users.entries()) {
    chatIds.push((await user.post('/conversations', { userId: users.at(index - 1).id })).body.id);
  }
  const phones: Phone[] = [];
  for (const [index, user] of users.entries()) {
    for (const turn of [0, 1]) {
      const network = await startNetwork(nodes, turn);
      const own = [chatIds[index], chatIds[(index + 1) % chatIds.length]];
      const phone = new Phone(`phone ${index}${'ab'[turn]}`, user, own, network);
      onTestFinished(() => {
        phone.kill();
        network.stop();
      });
      await phone.launch();
      phones.push(phone);
    }
  }
  return phones;
}

const counters = (chat) => chat && [chat.rev, chat.unread, chat.readSeq, chat.seenSeq, chat.lastMessage];

/** Nothing prompts the phones here: they must send and catch up by themselves. */
async function settle(phones: Phone[]) {
  const unsent = () => phones.flatMap((phone) => phone.unsent());
  await expect.poll(() => unsent().filter(({ state }) => state === 'pending'), SETTLING).toEqual([]);
  expect(unsent()).toEqual([]);
  for (const phone of phones) {
    for (const id of phone.chatIds) {
      const held = async () => {
        const { body: chat } = await phone.user.get(`/conversations/${id}`);
        expect(counters(phone.listed(id)), `the chats list of ${phone.name}`).toEqual(counters(chat));
        expect(phone.thread(id)?.syncedRev, `a chat on ${phone.name}`).toBe(chat.rev);
        return true;
      };
      await expect.poll(held, SETTLING).toBe(true);
    }
  }
}

/** What is on disk once every node has been killed. */
async function readDatabase(nodes) {
  await Promise.all(nodes.map((node) => node.kill()));
  const { DATABASE_URL, DATA_DIR } = nodes[0].env;
  const { db, close } = await (DATABASE_URL
    ? openPostgres(DATABASE_URL, pino({ level: 'silent' }))
    : openEmbedded(DATA_DIR));
  const rows = {
    messages: await db.select().from(messages).orderBy(asc(messages.seq)),
    corrections: await db.select().from(corrections).orderBy(asc(corrections.rev)),
    members: await db.select().from(conversationMembers),
  };
  await close();
  return rows;
}

function tally(done, stored) {
  const texts = [...stored.messages.map(({ text }) => text), ...stored.corrections.map((c) => c.corrected)];
  const distinct = new Set(texts);
  const seqOf = new Map<string, number>(stored.messages.map(({ text, seq }) => [text, seq]));
  const newest = new Map<string, number>();
  const overtaken = done.messages.filter(({ text, chatId, phone }) => {
    const before = newest.get(phone + chatId) ?? 0;
    newest.set(phone + chatId, seqOf.get(text) ?? before);
    return seqOf.get(text)! < before;
  });
  const written = [...done.messages.map(({ text }) => text), ...done.corrections];
  const lostMarks = stored.members.filter(
    ({ userId, conversationId, readSeq }) => readSeq < (done.marks.get(userId + conversationId) ?? 0),
  );
  return {
    lost: written.filter((text) => !distinct.has(text)).length + lostMarks.length,
    doubled: texts.length - distinct.size,
    outOfOrder: overtaken.length,
  };
}

const lineOf = ({ id, seq, rev, senderId, text }, fixes) =>
  [seq, rev, id, senderId, text, ...fixes.map(({ corrected }) => corrected)].join(' | ');
const linesOf = (thread): string[] => thread.messages.map((message) => lineOf(message, message.corrections));

/** Runs the seeded script against these nodes, and holds the phones and the database to what was written. */
export async function runTrial(title: string, nodes, outages: Outages) {
  console.log(`${title}: FAULT_SEED=${form.seed}`);
  const phones = await launchPhones(nodes);
  const done = await play(phones, outages);
  await settle(phones);

  const views = [];
  for (const phone of phones) {
    for (const id of phone.chatIds) {
      // Scrolling back fetches messages again, which would repair a stale one.
      const held = linesOf(phone.thread(id));
      await phone.scrollToStart(id);
      views.push({ phone, id, held, all: linesOf(phone.thread(id)), readSeq: phone.listed(id)!.readSeq });
    }
    phone.kill();
  }

  const stored = await readDatabase(nodes);
  const outcome = tally(done, stored);
  const written = { messages: done.messages.length, corrections: done.corrections.length };
  console.log(title, { seed: form.seed, phones: phones.length, ...written, ...done.struck, ...outcome });
  expect(outcome).toEqual({ lost: 0, doubled: 0, outOfOrder: 0 });

  for (const { phone, id, held, all, readSeq } of views) {
    const rows = stored.messages.filter(({ conversationId }) => conversationId === id);
    const fixesOf = (row) => stored.corrections.filter(({ targetId }) => targetId === row.id);
    const lines = rows.map((row) => lineOf(row, fixesOf(row)));
    expect(rows.map(({ seq }) => seq)).toEqual(rows.map((_, index) => index + 1));
    expect(all, phone.name).toEqual(lines);
    expect(lines, phone.name).toEqual(expect.arrayContaining(held));
    const member = { userId: phone.user.id, conversationId: id, readSeq };
    expect(stored.members).toContainEqual(expect.objectContaining(member));
  }
  for (const fault of ['dropped links', 'lost acknowledgements', 'app restarts', ...Object.keys(outages)]) {
    expect(done.struck[fault], fault).toBeGreaterThan(0);
  }
  expect(written.corrections).toBeGreaterThan(0);
  for (const node of nodes) expect(node.output()).not.toContain('Unexpected error');
}

/** Stops the node with the signal and starts it again. SIGTERM must end in a clean exit. */
export async function restart(node, signal: 'SIGKILL' | 'SIGTERM') {
  await node.kill(signal);
  expect(node.child().exitCode).toBe(signal === 'SIGTERM' ? 0 : null);
  await node.resume();
}
