import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyGrade, grades, newSchedule, type Grade } from './sm2';

function roundHalfUp(numerator: bigint, denominator: bigint) {
  return numerator / denominator + (2n * (numerator % denominator) >= denominator ? 1n : 0n);
}

/** The rules in exact fractions, with the ease in hundredths. */
function exactly({ ease, days, repetitions }, grade: Grade) {
  const good = repetitions === 0 ? 1n : repetitions === 1 ? 6n : roundHalfUp(days * ease, 100n);
  const next = {
    again: { ease, days: 1n, repetitions: 0 },
    hard: { ease: ease < 145n ? 130n : ease - 15n, days: roundHalfUp(days * 6n, 5n) || 1n, repetitions },
    good: { ease, days: good, repetitions: repetitions + 1 },
    easy: { ease: ease + 15n, days: roundHalfUp(good * 13n, 10n), repetitions: repetitions + 1 },
  }[grade];
  return { ...next, days: next.days > 36_500n ? 36_500n : next.days };
}

const asSchedule = ({ ease, days, repetitions }) => ({
  ease: Number(ease) / 100,
  intervalDays: Number(days),
  repetitions,
});
const anyGrade = fc.constantFrom(...grades);

test.each([
  ['good good good good', 2.5, 38, 4],
  ['again', 2.5, 1, 0],
  ['hard', 2.35, 1, 0],
  ['easy', 2.65, 1, 1],
  ['good easy', 2.65, 8, 2],
  ['good good hard', 2.35, 7, 2],
  ['good good easy', 2.65, 20, 3],
  ['easy good good again good', 2.65, 1, 1],
  ['hard '.repeat(9).trim(), 1.3, 1, 0],
  ['good '.repeat(15).trim(), 2.5, 36_500, 15],
])('%s gives ease %d and %i days', (history, ease, intervalDays, repetitions) => {
  const schedule = (history.split(' ') as Grade[]).reduce(applyGrade, newSchedule);
  expect(schedule).toEqual({ ease, intervalDays, repetitions });
});

test('30 days at ease 2.05 rounds up to 62, where floating point gives 61', () => {
  expect(applyGrade({ ease: 2.05, intervalDays: 30, repetitions: 3 }, 'good').intervalDays).toBe(62);
});

test('one step from any schedule agrees with exact arithmetic', () => {
  const states = fc.record({
    ease: fc.bigInt(130n, 1000n),
    days: fc.bigInt(1n, 36_500n),
    repetitions: fc.nat(5),
  });
  fc.assert(
    fc.property(states, anyGrade, (state, grade) => {
      expect(applyGrade(asSchedule(state), grade)).toEqual(asSchedule(exactly(state, grade)));
    }),
    { numRuns: 2000 },
  );
});

test('long histories never drift from exact arithmetic', () => {
  fc.assert(
    fc.property(fc.array(anyGrade, { maxLength: 200, size: 'max' }), (history) => {
      const exact = history.reduce(exactly, { ease: 250n, days: 0n, repetitions: 0 });
      expect(history.reduce(applyGrade, newSchedule)).toEqual(asSchedule(exact));
    }),
  );
});
