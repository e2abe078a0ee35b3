import names from './languages.json';

export type Language = (typeof names)[number];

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
