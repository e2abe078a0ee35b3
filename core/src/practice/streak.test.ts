import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, localDateAt } from './days';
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
