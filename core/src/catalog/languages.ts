import { z } from 'zod';
import { breaks } from '../api/validation';
import names from './languages.json';

export const languageSchema = z.object({ code: z.string(), name: z.string(), nativeName: z.string() });
export type Language = z.infer<typeof languageSchema>;

/** Most studied first. The names come from Unicode CLDR. */
export const languages: readonly Language[] = names;

const byCode = new Map(languages.map((language) => [language.code, language]));

/** What languages are matched on: `pt` for `pt-BR`. */
export function primaryLanguage(tag: string): string {
  const end = tag.indexOf('-');
  return (end < 0 ? tag : tag.slice(0, end)).toLowerCase();
}

export function findLanguage(tag: string): Language | undefined {
  return byCode.get(primaryLanguage(tag));
}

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
