export const MINIMUM_AGE = 13;
const ADULT_AGE = 18;

export type AgeGroup = 'teen' | 'adult';

export interface Birth {
  birthYear: number;
  hadBirthday?: boolean | null;
}

/** Whether this year's birthday decides if someone may join, or which group they are in. */
export function birthdayMatters(birthYear: number, year: number): boolean {
  return year - birthYear === MINIMUM_AGE || year - birthYear === ADULT_AGE;
}

export function ageIn(year: number, { birthYear, hadBirthday }: Birth): number {
  return year - birthYear - (hadBirthday ? 0 : 1);
}

/** The UTC year from which someone who gave these answers in `year` counts as an adult. */
export function firstAdultYear(birth: Birth, year: number): number {
  const turnedAdultThisYear = year - birth.birthYear === ADULT_AGE && birth.hadBirthday;
  return birth.birthYear + ADULT_AGE + (turnedAdultThisYear ? 0 : 1);
}

export function ageGroupAt(now: Date, adultYear: number): AgeGroup {
  return now.getUTCFullYear() >= adultYear ? 'adult' : 'teen';
}

/** A teen may confirm that they have turned 18 during the year before they would move up anyway. */
export function mayConfirmAdulthood(now: Date, adultYear: number): boolean {
  return now.getUTCFullYear() === adultYear - 1;
}
