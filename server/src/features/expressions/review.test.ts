import { DAY_MS, grades, HOUR_MS, newCard, replayReviews } from '@sle/core';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { gradeCard, saveExpression } from '../../testing/expressions';
import { startTestServer } from '../../testing/server';

const NOW = '2027-03-10T12:00:00.000Z';

let server;
let user;
let expression;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set(NOW);
  user = await server.signUp({ timezone: 'Asia/Tokyo' });
  expression = await saveExpression(user, { text: 'first' });
});
afterAll(() => server.stop());

const grade = async (name, fields = {}) => (await gradeCard(user, expression, name, fields)).body;
const actions = async () => (await user.get('/practice')).body.actions;
const due = async (query = '') => (await user.get(`/cards/due?${query}`)).body;

test('Good on two days gives 1 and then 6 days, each due when the local day starts', async () => {
  const dueAt = '2027-03-10T15:00:00.000Z';
  expect(await grade('good')).toMatchObject({ intervalDays: 1, repetitions: 1, dueAt });
  server.clock.advance(3 * HOUR_MS - 1);
  expect(await due()).toMatchObject({ items: [], dueCount: 0, nextDueAt: dueAt });
  server.clock.advance(1);
  expect(await due()).toMatchObject({ items: [{ id: expression.id }], dueCount: 1, nextDueAt: null });
  expect(await grade('good')).toMatchObject({
    intervalDays: 6,
    repetitions: 2,
    dueAt: '2027-03-16T15:00:00.000Z',
  });
});

test("a grade's own offset comes before the profile's zone", async () => {
  expect((await grade('good', { utcOffsetMinutes: -210 })).dueAt).toBe('2027-03-11T03:30:00.000Z');
});

test('a grade on a card that is not due changes nothing and is no action', async () => {
  const card = await grade('good');
  server.clock.advance(1);
  expect(await grade('again')).toEqual(card);
  expect(await actions()).toBe(1);
});

test('devices that grade at once advance the card once', async () => {
  const cards = await Promise.all(Array.from({ length: 5 }, () => grade('good')));
  expect(cards.map(({ repetitions }) => repetitions)).toEqual([1, 1, 1, 1, 1]);
  expect(await actions()).toBe(1);
});

test('an earlier grade that syncs late takes the place of the later one, and its action', async () => {
  await grade('easy');
  expect(await grade('hard', { reviewedAt: '2027-03-10T11:00:00Z' })).toMatchObject({
    ease: 2.35,
    repetitions: 0,
  });
  expect(await actions()).toBe(1);
});

test('a time in the future becomes now, once, so a retry on a later day changes nothing', async () => {
  const fields = { clientId: 'ahead', reviewedAt: '2030-01-01T00:00:00Z' };
  const card = await grade('good', fields);
  expect(card.dueAt).toBe('2027-03-10T15:00:00.000Z');
  server.clock.advance(2 * DAY_MS);
  expect(await grade('good', fields)).toEqual(card);
  expect(await actions()).toBe(0);
});

test('grades give the same stored card in whatever order they arrive, repeats included', async () => {
  const entry = fc.record({
    grade: fc.constantFrom(...grades),
    reviewedAt: fc.nat(40).map((steps) => new Date(Date.parse(NOW) - steps * 12 * HOUR_MS)),
    utcOffsetMinutes: fc.constantFrom(-600, 0, 345, 840),
  });
  const arrivals = fc.array(entry, { minLength: 2, maxLength: 6 }).chain((entries) => {
    const log = entries.map((fields, index) => ({ ...fields, clientId: `grade ${index}` }));
    return fc.tuple(fc.constant(log), fc.shuffledSubarray([...log, log[0]], { minLength: log.length + 1 }));
  });
  await fc.assert(
    fc.asyncProperty(arrivals, async ([log, arriving]) => {
      const saved = await saveExpression(user);
      for (const review of arriving) await gradeCard(user, saved, review.grade, review);
      const { card } = replayReviews(newCard(saved.id, new Date(NOW)), log);
      expect((await user.get(`/expressions/${saved.id}`)).body.card).toEqual(card);
    }),
    { numRuns: 12 },
  );
});

test('the due list pages through learned cards, most overdue first, and then new ones', async () => {
  await saveExpression(user, { text: 'second', langCode: 'fr' });
  for (const [text, reviewedAt] of [
    ['overdue', '2027-03-08T00:00:00Z'],
    ['long overdue', '2027-03-01T00:00:00Z'],
    ['waiting', NOW],
  ]) {
    await gradeCard(user, await saveExpression(user, { text }), 'good', { reviewedAt });
  }
  const seen = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await due(`limit=1&cursor=${cursor}`);
    expect(page).toMatchObject({ dueCount: 4, nextDueAt: '2027-03-10T15:00:00.000Z' });
    seen.push(...page.items.map(({ text }) => text));
    cursor = page.nextCursor;
  }
  expect(seen).toEqual(['long overdue', 'overdue', 'first', 'second']);
  expect(await due('lang=fr')).toMatchObject({ items: [{ text: 'second' }], dueCount: 1, nextDueAt: null });
});

test('a device whose clock was reset to 1970 can still grade', async () => {
  const card = await grade('good', { reviewedAt: '1970-01-01T00:00:00Z' });
  expect(card).toMatchObject({ intervalDays: 1, dueAt: '1970-01-01T15:00:00.000Z' });
});

test.each([
  { grade: 'perfect' },
  { clientId: undefined },
  { reviewedAt: 'today' },
  { utcOffsetMinutes: 900 },
])('a grade with %o is refused and leaves the card due', async (fields) => {
  expect((await grade('good', fields)).error.code).toBe('invalid');
  expect((await due()).dueCount).toBe(1);
});
