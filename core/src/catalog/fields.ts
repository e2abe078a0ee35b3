import { z } from 'zod';
import { breaks } from '../api/validation';
import { findLanguage } from './languages';

function conventionalCase(tag: string): string {
  return tag
    .toLowerCase()
    .replace(/-([a-z])([a-z]{3})\b/, (_, first: string, rest: string) => `-${first.toUpperCase()}${rest}`)
    .replace(/-[a-z]{2}\b/, (region) => region.toUpperCase());
}

/** A BCP 47 tag, in any letter case, for a language in the catalogue. */
export const languageField = z
  .string()
  .trim()
  .overwrite(conventionalCase)
  .refine(
    (tag) => /^[a-z]{2,3}(-[a-z0-9]{2,8}){0,3}$/i.test(tag) && findLanguage(tag) !== undefined,
    breaks('language'),
  );

/** A filter that is left empty, as in `?lang=`, keeps every language. */
export const languageFilterField = z.union([languageField, z.literal('')]).optional();
