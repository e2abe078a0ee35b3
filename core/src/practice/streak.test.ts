import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, DAY_MS, localDateAt, weekEnding } from './days';
import { progressOn } from './progress';
import { shownStreak, streakFrom } from './streak';

const day = (number: number) => addDays('2028-02-20', number);
const dayAt = (time: string, hoursAhead: number) => localDateAt(new Date(time), hoursAhead * 60);

test('the streak counts on while the clocks change in Berlin', () => {
  const met = [dayAt('2027-03-27T22:30Z', 1), dayAt('2027-03-28T21:30Z', 2), dayAt('2027-03-28T22:30Z', 2)];
  expect([1, 2, 3].map((count) => streakFrom(met.slice(0, count)).current)).toEqual([1, 2, 3]);
});

test('a flight from Tokyo back into yesterday in Honolulu keeps the streak', () => {
  const [tokyo, honolulu] = [dayAt('2027-05-02T00:00Z', 9), dayAt('2027-05-02T08:00Z', -10)];
  expect([tokyo, honolulu]).toEqual(['2027-05-02', '2027-05-01']);
  expect(shownStreak(streakFrom(['2027-05-01', tokyo]), honolulu)).toBe(2);
});

test('the streak shows until a whole day has been missed', () => {
  const streak = streakFrom([0, 1, 2].map(day));
  expect([2, 3, 4].map((today) => shownStreak(streak, day(today)))).toEqual([3, 3, 0]);
  expect(shownStreak(streakFrom([]), day(0))).toBe(0);
});

test('current is the last run of met days and longest the greatest, in any order and with repeats', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), { minLength: 1, maxLength: 30 }), (met) => {
      const last = Math.max(...met);
      const calendar = Array.from({ length: last + 1 }, (_, number) => (met.includes(number) ? 'x' : ' '));
      const runs = calendar
        .join('')
        .split(' ')
        .map((run) => run.length);
      expect(streakFrom(met.map(day))).toEqual({
        current: runs.at(-1),
        longest: Math.max(...runs),
        lastGoalDate: day(last),
      });
    }),
  );
});

test("the streak is what the specification's rule gives, step by step, for any days in order", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { maxLength: 40 }), (gaps) => {
      const met: string[] = [];
      let [today, current, longest, last] = [0, 0, 0, undefined as number | undefined];
      for (const gap of gaps) {
        today += gap;
        if (last === today - 1) current += 1;
        else if (last !== today) current = 1;
        [longest, last] = [Math.max(longest, current), today];
        met.push(day(today));
        expect(streakFrom(met)).toEqual({ current, longest, lastGoalDate: day(today) });
      }
    }),
  );
});

/** What the server answers on `today` once it has an action for each of these days. */
function summaryOf(actionDays: number[], dailyGoal: number, today: number) {
  const dayOn = (localDate: string) => {
    const actions = actionDays.filter((number) => day(number) === localDate).length;
    return { localDate, actions, goalMet: actions >= dailyGoal };
  };
  const streak = streakFrom(actionDays.map(day).filter((date) => dayOn(date).goalMet));
  return {
    ...dayOn(day(today)),
    dailyGoal,
    dueCount: 0,
    week: weekEnding(day(today)).map(dayOn),
    streak: { current: shownStreak(streak, day(today)), longest: streak.longest },
    latestRun: streak.lastGoalDate ? { length: streak.current, endsOn: streak.lastGoalDate } : null,
  };
}

test('a device shows what the server will, however much of its work has synced', () => {
  const history = fc.array(fc.nat(20), { maxLength: 60, size: 'max' });
  const offline = fc.array(fc.integer({ min: 20, max: 24 }), { maxLength: 12, size: 'max' });
  fc.assert(
    fc.property(
      history,
      offline,
      fc.nat(12),
      fc.integer({ min: 1, max: 3 }),
      (before, done, synced, goal) => {
        const since = {};
        for (const number of done) since[day(number)] = (since[day(number)] ?? 0) + 1;
        const settled = summaryOf(before, goal, 20);
        const newest = synced === 0 ? settled : summaryOf([...before, ...done.slice(0, synced)], goal, 24);
        const { dueCount, latestRun, ...truth } = summaryOf([...before, ...done], goal, 24);
        expect(progressOn(day(24), { newest, settled, since })).toEqual(truth);
      },
    ),
    { numRuns: 150 },
  );
});

test('a local date is right whichever was asked for before it', () => {
  const moment = fc.tuple(
    fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS }),
    fc.integer({ min: -720, max: 840 }),
  );
  fc.assert(
    fc.property(fc.array(moment), (moments) => {
      expect(moments.map(([ms, offset]) => localDateAt(new Date(ms), offset))).toEqual(
        moments.map(([ms, offset]) => new Date(ms + offset * 60_000).toISOString().slice(0, 10)),
      );
    }),
  );
});
