import { randomUUID } from 'node:crypto';
import { DAY_MS, streakFrom, addDays } from '@sle/core';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { everyItem } from '../../testing/chat';
import { profileInput } from '../../testing/clients';
import { gradeCard, saveExpression } from '../../testing/expressions';
import { startTestServer } from '../../testing/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.clock.set('2027-03-20T12:00:00Z'));
afterAll(() => server.stop());

const summary = async (user) => (await user.get('/practice')).body;
const daysAgo = (days) => ({ reviewedAt: new Date(server.clock.now().getTime() - days * DAY_MS) });

async function practise(user, fields = {}) {
  await gradeCard(user, await saveExpression(user), 'good', fields);
  return summary(user);
}

test('saving makes a card due but is no action', async () => {
  const user = await server.signUp({ timezone: 'Pacific/Kiritimati', dailyGoal: 5 });
  await saveExpression(user);
  expect(await summary(user)).toMatchObject({
    localDate: '2027-03-21',
    actions: 0,
    dailyGoal: 5,
    goalMet: false,
    streak: { current: 0, longest: 0 },
    dueCount: 1,
  });
});

test('the streak grows day by day, shows 0 after a missed day and restarts at 1', async () => {
  const user = await server.signUp();
  for (const current of [1, 2, 3, 4]) {
    expect((await practise(user)).streak).toEqual({ current, longest: current });
    server.clock.advance(DAY_MS);
  }
  expect(await summary(user)).toMatchObject({ goalMet: false, streak: { current: 4 } });
  server.clock.advance(DAY_MS);
  expect((await summary(user)).streak).toEqual({ current: 0, longest: 4 });
  expect((await practise(user)).streak).toEqual({ current: 1, longest: 4 });
});

test('the streak runs through the day on which the clocks change', async () => {
  const user = await server.signUp({ timezone: 'Europe/Berlin' });
  const streaks = [];
  for (const time of [
    '2027-03-27T23:59:00+01:00',
    '2027-03-28T00:01:00+01:00',
    '2027-03-29T00:01:00+02:00',
  ]) {
    server.clock.set(time);
    streaks.push((await practise(user)).streak.current);
  }
  expect(streaks).toEqual([1, 2, 3]);
});

test('flying west into yesterday keeps the streak', async () => {
  const user = await server.signUp({ timezone: 'Asia/Tokyo' });
  server.clock.set('2027-05-01T08:00:00+09:00');
  await practise(user);
  server.clock.set('2027-05-02T08:00:00+09:00');
  expect((await practise(user)).streak.current).toBe(2);
  server.clock.set('2027-05-01T22:00:00-10:00');
  await user.put('/me/profile', profileInput({ timezone: 'Pacific/Honolulu' }));
  expect(await practise(user)).toMatchObject({ localDate: '2027-05-01', streak: { current: 2 } });
});

test('30 actions at once just after midnight raise the streak by 1', async () => {
  const user = await server.signUp({ timezone: 'Europe/Bucharest' });
  await practise(user);
  server.clock.set('2027-03-21T00:28:00+02:00');
  await Promise.all(Array.from({ length: 30 }, () => practise(user)));
  expect(await summary(user)).toMatchObject({ localDate: '2027-03-21', actions: 30, streak: { current: 2 } });
});

test('work that syncs late fills its own day, up to 7 days back, and older work only schedules', async () => {
  const user = await server.signUp();
  for (const days of [0, 1, 2, 4, 5, 6]) await practise(user, daysAgo(days));
  expect(await summary(user)).toMatchObject({ actions: 1, streak: { current: 3 } });
  expect((await practise(user, daysAgo(3))).streak.current).toBe(7);
  expect((await practise(user, daysAgo(7))).streak.current).toBe(8);
  expect((await gradeCard(user, await saveExpression(user), 'good', daysAgo(8))).body.repetitions).toBe(1);
  expect((await summary(user)).streak.current).toBe(8);
});

test('a met day stays met when the goal is raised', async () => {
  const user = await server.signUp({ dailyGoal: 2 });
  expect((await practise(user)).goalMet).toBe(false);
  expect((await practise(user)).goalMet).toBe(true);
  await user.put('/me/profile', profileInput({ dailyGoal: 10 }));
  expect(await practise(user)).toMatchObject({
    actions: 3,
    dailyGoal: 10,
    goalMet: true,
    streak: { current: 1 },
  });
});

test('lowering the goal to what is done meets today, but no earlier day', async () => {
  const user = await server.signUp({ dailyGoal: 3 });
  await practise(user, daysAgo(1));
  await practise(user);
  await user.put('/me/profile', profileInput({ dailyGoal: 1 }));
  expect(await summary(user)).toMatchObject({ goalMet: true, streak: { current: 1, longest: 1 } });
});

test('the week has the last seven days, and the latest run outlasts the streak', async () => {
  const user = await server.signUp({ dailyGoal: 2 });
  for (const days of [7, 6, 3, 3, 2, 2, 0]) await practise(user, daysAgo(days));
  const { week, latestRun, streak } = await summary(user);
  expect(week.map(({ actions }) => actions)).toEqual([1, 0, 0, 2, 2, 0, 1]);
  expect(week[3]).toEqual({ localDate: '2027-03-17', actions: 2, goalMet: true });
  expect([latestRun, streak.current]).toEqual([{ length: 2, endsOn: '2027-03-18' }, 0]);
});

test('the streak does not depend on the order in which actions sync, or on repeats', async () => {
  const actions = fc.array(fc.nat(6), { minLength: 1, maxLength: 14, size: 'max' });
  await fc.assert(
    fc.asyncProperty(
      actions,
      fc.integer({ min: 1, max: 2 }),
      fc.boolean(),
      async (ages, dailyGoal, atOnce) => {
        const user = await server.signUp({ dailyGoal });
        const answers = ages.map((age) => ({
          clientId: randomUUID(),
          cardId: 'es-culture-1',
          queuedAt: daysAgo(age).reviewedAt,
        }));
        const sends = [...answers, answers[0]].map((answer) => () => user.post('/decks/answers', answer));
        if (atOnce) await Promise.all(sends.map((send) => send()));
        else for (const send of sends) await send();

        const met = ages.filter((age) => ages.filter((other) => other === age).length >= dailyGoal);
        const { current, longest, lastGoalDate } = streakFrom(met.map((age) => addDays('2027-03-20', -age)));
        expect(await summary(user)).toMatchObject({
          streak: { longest },
          latestRun: lastGoalDate && { length: current, endsOn: lastGoalDate },
        });
      },
    ),
    { numRuns: 12 },
  );
});

test('an answered practice card counts once, and is marked for that user alone', async () => {
  const [user, other] = await Promise.all([server.signUp({ dailyGoal: 5 }), server.signUp()]);
  const answer = { clientId: 'one', cardId: 'es-vocabulary-2' };
  const answeredBy = async (who) =>
    (await who.get('/decks')).body.items.flatMap(({ cards }) =>
      cards.filter((card) => card.answered).map(({ id }) => id),
    );
  const repeats = await Promise.all([1, 2, 3, 4].map(() => user.post('/decks/answers', answer)));
  expect(repeats.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
  expect((await user.post('/decks/answers', { clientId: 'two', cardId: 'none' })).status).toBe(404);
  expect((await summary(user)).actions).toBe(1);
  expect([await answeredBy(user), await answeredBy(other)]).toEqual([['es-vocabulary-2'], []]);
});

test('decks are listed by primary language, a page at a time, and not at all for a language without any', async () => {
  const user = await server.signUp();
  const decks = await everyItem(user, '/decks?lang=PT-br&limit=3');
  expect(decks.map(({ id }) => id)).toEqual([
    'pt-vocabulary',
    'pt-pronunciation',
    'pt-sentence',
    'pt-culture',
  ]);
  expect((await user.get('/decks?lang=fi')).body).toMatchObject({ items: [], nextCursor: null });
});
