import { DAY_MS, grades, HOUR_MS, newCard, replayReviews } from '@sle/core';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addExpressions, saveExpression as saveOnServer } from '../../../../server/src/testing/expressions';
import { startTestServer } from '../../../../server/src/testing/server';
import { openDevice } from '../../testing/expression-device';
import { memoryStorage } from '../../testing/memory-storage';
import { utcOffsetAt } from '../dates';
import { CARDS_CHARACTERS } from '../storage';
import { queueChange, queueGrade } from './changes';
import { deleteExpression, editExpression, saveExpression } from './edit';

const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
const SAFARI_CHARACTERS = 2_500_000;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.clock.set('2027-02-01T10:00:00Z'));
afterAll(() => server.stop());

const now = () => server.clock.now().getTime();
const input = (text, fields = {}) => ({
  text,
  meaning: 'a meaning',
  langCode: 'es',
  source: 'manual' as const,
  ...fields,
});
const stored = async (user) => (await user.get('/expressions?limit=100')).body.items;

const anyStep = fc.record({
  action: fc.constantFrom(
    ...['grade', 'grade', 'grade', 'undo grade', 'save', 'edit', 'edit', 'delete', 'undo delete'],
    ...['sync', 'sync', 'lose an answer', 'restart', 'sleep'],
  ),
  side: fc.nat(1),
  pick: fc.nat(5),
  grade: fc.constantFrom(...grades),
});

test('two devices that work offline and sync in any order agree, and no grade is lost or applied twice', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 15, maxLength: 40 }),
      fc.boolean(),
      async (steps, reversed) => {
        const user = await server.signUp({ timezone });
        // What was done to each expression, by its text. Each side edits a field of its own.
        const history = new Map();
        const begin = (text) => history.set(text, { log: [], undone: [], deletions: 0, fields: {} });
        for (const text of ['uno', 'dos']) begin((await saveOnServer(user, { text })).text);
        const devices = [await openDevice(server, user), await openDevice(server, user)];
        for (const device of devices) await device.sync();
        const undoable = [0, 1].map(
          () =>
            ({ grade: undefined, deletion: undefined }) as Record<
              string,
              undefined | (() => Promise<unknown>)
            >,
        );

        for (const [index, { action, side, pick, grade }] of steps.entries()) {
          server.clock.advance(action === 'sleep' ? DAY_MS * (pick + 1) : 1000);
          const device = devices[side]!;
          const { session } = device;
          const undos = undoable[side]!;
          const choices = action === 'grade' ? device.workload().items : device.list();
          const expression = choices[pick % choices.length];
          const record = history.get(expression?.text);
          if (action === 'sync') await device.sync();
          else if (action === 'lose an answer') await device.loseAnAnswer();
          else if (action === 'restart') {
            const before = device.list();
            devices[side] = await device.restart();
            expect(devices[side].list()).toEqual(before);
            undoable[side] = {};
          } else if (action === 'save') {
            await saveExpression(session, input(`new ${index}`));
            begin(`new ${index}`);
          } else if (action === 'undo grade' || action === 'undo delete') {
            const kind = action === 'undo grade' ? 'grade' : 'deletion';
            await undos[kind]?.();
            undos[kind] = undefined;
          } else if (action === 'grade' && expression) {
            const clientId = await queueGrade(session, expression.id, grade);
            record.log.push({
              clientId,
              grade,
              reviewedAt: new Date(now()),
              utcOffsetMinutes: utcOffsetAt(now()),
              zone: utcOffsetAt,
            });
            undos.grade = () => {
              record.undone.push(clientId);
              return queueChange(session, 'undoGrade', { card: expression.card, grade, gradeId: clientId });
            };
          } else if (action === 'edit' && expression) {
            const changes = { [side === 0 ? 'meaning' : 'example']: `edit ${index}` };
            await editExpression(session, expression, changes);
            Object.assign(record.fields, changes);
          } else if (action === 'delete' && expression) {
            const restore = await deleteExpression(session, expression);
            record.deletions++;
            undos.deletion = () => {
              record.deletions--;
              return restore();
            };
          }
        }

        const [first, second] = reversed ? [devices[1]!, devices[0]!] : [devices[0]!, devices[1]!];
        for (const device of [first, second, first]) await device.sync();
        const onServer = await stored(user);
        const standing = [...history].filter(([, { deletions }]) => deletions === 0).map(([text]) => text);
        expect(onServer.map(({ text }) => text).sort()).toEqual(standing.sort());
        for (const expression of onServer) {
          const { log, undone, fields } = history.get(expression.text);
          const { card } = replayReviews(newCard(expression.id, new Date(expression.createdAt)), log, undone);
          expect(expression).toMatchObject({ ...fields, card });
        }
        const { dueCount, nextDueAt } = (await user.get('/cards/due')).body;
        for (const device of devices) {
          expect(device.session.outbox.entries()).toEqual([]);
          expect(device.list()).toEqual(onServer);
          expect(device.workload()).toMatchObject({ dueCount, nextDueAt, total: onServer.length });
          device.session.end();
        }
      },
    ),
    { numRuns: 15 },
  );
});

test('an expression saved offline is searched, edited and graded before it syncs, and shows once', async () => {
  const user = await server.signUp({ timezone });
  const device = await openDevice(server, user);
  const { id } = await saveExpression(device.session, input('学校', { langCode: 'ja', reading: 'がっこう' }));
  await editExpression(device.session, device.view().find(id)!, { meaning: 'École' });
  await queueGrade(device.session, id, 'good');
  expect(['ecole', '校', 'がっこう', 'かっこう'].map((typed) => device.list(typed).length)).toEqual([
    1, 1, 1, 0,
  ]);
  expect(device.workload()).toMatchObject({ dueCount: 0, forecast: [0, 1, ...Array(12).fill(0)] });
  expect(device.view().recall).toEqual({ graded: 1, remembered: 1 });

  await device.loseAnAnswer();
  await device.sync();
  expect(await stored(user)).toMatchObject([{ meaning: 'École', card: { repetitions: 1 } }]);
  expect(device.list()).toEqual([device.view().find(id)]);
  expect(device.view().recall).toEqual({ graded: 1, remembered: 1 });
});

test('of a large collection, 1,000 cards are reviewed offline over three days in a small, busy storage', async () => {
  const user = await server.signUp({ timezone });
  const example = 'Una frase de ejemplo bastante larga, como las que se guardan de una conversación.';
  await addExpressions(server, user, 1500, (index) => ({ example, langCode: index === 1250 ? 'fr' : 'es' }));
  const storage = memoryStorage(SAFARI_CHARACTERS);
  let device = await openDevice(server, user, storage);
  await device.sync();
  expect(device.workload('fr').items).toMatchObject([{ text: 'palabra 1250' }]);
  for (let chat = 0; chat < 40; chat++)
    await device.session.storage.cache.set(`chat ${chat}`, 'x'.repeat(50_000));

  const graded: string[] = [];
  for (const cards of [334, 333, 333]) {
    device = await device.restart();
    const { items, dueCount } = device.workload();
    expect(dueCount).toBe(1500);
    expect(items.slice(0, graded.length).every(({ card }) => card.intervalDays === 1)).toBe(true);
    for (const { id, text } of items.slice(graded.length, graded.length + cards)) {
      await queueGrade(device.session, id, 'good');
      graded.push(text);
    }
    server.clock.advance(DAY_MS + HOUR_MS);
  }
  expect(graded).toEqual(Array.from({ length: 1000 }, (_, index) => `palabra ${index}`));
  expect((await device.restart()).session.outbox.entries()).toHaveLength(1000);
});

test('1,000 long cards are all held, and take their room from chats', async () => {
  const user = await server.signUp({ timezone });
  await addExpressions(server, user, 1000, () => ({ example: 'x'.repeat(1250) }));
  const device = await openDevice(server, user, memoryStorage(SAFARI_CHARACTERS));
  const { cache } = device.session.storage;
  for (let chat = 0; chat < 30; chat++) await cache.set(`chat ${chat}`, 'x'.repeat(50_000));
  await device.sync();
  await cache.set('chat 30', 'x'.repeat(50_000));
  expect(await cache.keys('chat')).toEqual(expect.arrayContaining(['chat 29', 'chat 30']));
  expect([...device.storage.items.values()].join('').length).toBeLessThan(2_000_000);
  expect((await device.restart()).workload().items).toHaveLength(1000);
});

test('a grade that the first released app queued is sent, and hides nothing meanwhile', async () => {
  const user = await server.signUp({ timezone });
  const { id } = await saveOnServer(user, { text: 'uno' });
  const storage = memoryStorage();
  const payload = { cardId: id, grade: 'easy', reviewedAt: new Date(now()), utcOffsetMinutes: 0 };
  const entry = {
    id: 'old',
    kind: 'grade',
    lane: 'grades',
    payload,
    queuedAt: now(),
    order: now(),
    state: 'pending',
  };
  await storage.setItem(`${user.id}/kept/outbox/old`, JSON.stringify(entry));
  const device = await openDevice(server, user, storage);
  expect(device.view().deleted.size).toBe(0);
  await device.sync();
  expect(device.list()).toMatchObject([{ id, card: { repetitions: 1, ease: 2.65 } }]);
  expect(device.session.outbox.entries()).toEqual([]);
});

test('very long cards are held only as far as there is room, the next ones due first', async () => {
  const user = await server.signUp({ timezone });
  await addExpressions(server, user, 400, () => ({ example: 'x'.repeat(2000), meaning: 'y'.repeat(2000) }));
  const device = await openDevice(server, user);
  await device.sync();
  const { items, dueCount } = device.workload();
  expect(dueCount).toBe(400);
  expect(items.at(-1)?.text).toBe(`palabra ${items.length - 1}`);
  const characters = [...device.storage.items.values()].join('').length;
  expect(characters / CARDS_CHARACTERS).toBeCloseTo(1, 1);
});

test('an edit that the server refuses is kept as failed, and holds up nothing', async () => {
  const user = await server.signUp({ timezone });
  const saved = await saveOnServer(user, { text: 'uno' });
  const device = await openDevice(server, user);
  await device.sync();
  await saveOnServer(user, { text: 'dos' });
  await editExpression(device.session, saved, { text: 'dos' });
  await queueGrade(device.session, saved.id, 'easy');
  await device.sync();
  expect(device.session.outbox.entries()).toMatchObject([
    { state: 'failed', problem: { reason: 'duplicate' } },
  ]);
  expect(device.view().find(saved.id)).toMatchObject({ text: 'uno', card: { ease: 2.65 } });
});
