import {
  ageIn,
  birthdayMatters,
  MINIMUM_AGE,
  profileInputSchema,
  type OwnProfile,
  type ProfileInput,
  type Rule,
} from '@sle/core';
import type { UseFormReturn } from 'react-hook-form';
import { i18n } from '../lib/i18n';
import { deviceTimeZone } from '../services/time-zone';
import { useSchemaForm } from './forms';

export type ProfileForm = UseFormReturn<ProfileInput, unknown, ProfileInput>;

export const thisYear = (): number => new Date().getUTCFullYear();

/** Empty for onboarding, or filled from a profile for editing. */
export function useProfileForm(profile?: OwnProfile): ProfileForm {
  const { displayName = '', birthYear = 0, hadBirthday, bio, interests = [], languages = [] } = profile ?? {};
  return useSchemaForm(profileInputSchema, {
    displayName,
    birthYear,
    hadBirthday,
    bio: bio ?? '',
    interests,
    languages,
    // No field shows it, so a zone that the phone's `Intl` does not know must not stop the form.
    timezone: profileInputSchema.shape.timezone.catch('UTC').parse(deviceTimeZone()),
  });
}

/** The first thing wrong with these fields, in the user's words. */
export function firstProblem(
  values: ProfileInput,
  fields: readonly (keyof ProfileInput)[],
): string | undefined {
  for (const field of fields) {
    const message = profileInputSchema.shape[field].safeParse(values[field]).error?.issues[0]?.message;
    if (message) return message;
  }
  return undefined;
}

/** What stops someone with these answers from joining. */
export function ageProblem(values: ProfileInput): string | undefined {
  const say = (rule: Extract<Rule, 'birthday' | 'tooYoung'>): string => i18n.t(`rules.${rule}`);
  if (birthdayMatters(values.birthYear, thisYear()) && typeof values.hadBirthday !== 'boolean')
    return say('birthday');
  return ageIn(thisYear(), values) < MINIMUM_AGE ? say('tooYoung') : undefined;
}
