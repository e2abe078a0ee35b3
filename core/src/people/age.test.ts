import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageGroupAt, ageIn, birthdayMatters, firstAdultYear, mayConfirmAdulthood, MINIMUM_AGE } from './age';

const years = fc.integer({ min: 2020, max: 2100 });
const differences = fc.integer({ min: 10, max: 22 });
const midYear = (year: number) => new Date(Date.UTC(year, 6));

test('age is one less until the birthday has passed', () => {
  expect(ageIn(2027, { birthYear: 2014, hadBirthday: true })).toBe(13);
  expect(ageIn(2027, { birthYear: 2014, hadBirthday: false })).toBe(12);
  expect(ageIn(2027, { birthYear: 2014 })).toBe(12);
});

test('the birthday is asked about exactly when the answer decides something', () => {
  fc.assert(
    fc.property(years, differences, (year, difference) => {
      const birthYear = year - difference;
      const outcome = (hadBirthday: boolean) =>
        ageIn(year, { birthYear, hadBirthday }) < MINIMUM_AGE
          ? 'refused'
          : ageGroupAt(midYear(year), firstAdultYear({ birthYear, hadBirthday }, year));
      expect(birthdayMatters(birthYear, year)).toBe(outcome(true) !== outcome(false));
    }),
  );
});

test('someone joins as an adult exactly when they are 18 or older', () => {
  fc.assert(
    fc.property(years, differences, fc.boolean(), (year, difference, hadBirthday) => {
      const birth = { birthYear: year - difference, hadBirthday };
      expect(ageGroupAt(midYear(year), firstAdultYear(birth, year))).toBe(
        ageIn(year, birth) >= 18 ? 'adult' : 'teen',
      );
    }),
  );
});

test('a teen moves up on 1 January (UTC) of birth year + 19, and may confirm only in the year before', () => {
  const adultYear = firstAdultYear({ birthYear: 2012 }, 2027);
  expect(ageGroupAt(new Date('2030-12-31T23:59:59Z'), adultYear)).toBe('teen');
  expect(ageGroupAt(new Date('2031-01-01T00:00:00Z'), adultYear)).toBe('adult');
  expect([2029, 2030, 2031].filter((year) => mayConfirmAdulthood(midYear(year), adultYear))).toEqual([2030]);
});
