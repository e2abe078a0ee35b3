import type { InterfaceLanguage } from '../../lib/interface-languages';

export interface Translation {
  strings: object;
  /** By language code, from Unicode CLDR. */
  languageNames: Record<string, string>;
}

/** English is built in. On the web each other language is a file of its own, fetched when it is first used. */
export const translations: Record<Exclude<InterfaceLanguage, 'en'>, () => Promise<Translation>> = {
  es: () => import('./es'),
  pt: () => import('./pt'),
  zh: () => import('./zh'),
  ja: () => import('./ja'),
  ar: () => import('./ar'),
};
