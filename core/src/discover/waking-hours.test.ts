import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sharedWakingHours } from './waking-hours';

test('shared waking hours agree with counting the quarter hours between 07:00 and 23:00', () => {
  const offsetInQuarters = fc.integer({ min: -48, max: 56 });
  const isUp = (quarter) => (quarter + 96) % 96 >= 28 && (quarter + 96) % 96 < 92;
  fc.assert(
    fc.property(offsetInQuarters, offsetInQuarters, (a, b) => {
      const both = Array.from({ length: 96 }, (_, utc) => isUp(utc + a) && isUp(utc + b)).filter(Boolean);
      expect(sharedWakingHours(a * 15, b * 15)).toBe(Math.floor(both.length / 4));
    }),
  );
});
