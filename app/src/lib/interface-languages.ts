import { primaryLanguage, type Direction } from '@sle/core';

/** `tag` is for formatting and for the page. It asks for the digits that counts are written in. */
export const interfaceLanguages = {
  en: { name: 'English', tag: 'en', direction: 'ltr' },
  es: { name: 'Español', tag: 'es', direction: 'ltr' },
  pt: { name: 'Português', tag: 'pt', direction: 'ltr' },
  zh: { name: '简体中文', tag: 'zh-Hans', direction: 'ltr' },
  ja: { name: '日本語', tag: 'ja', direction: 'ltr' },
  ar: { name: 'العربية', tag: 'ar-u-nu-latn', direction: 'rtl' },
} as const satisfies Record<string, { name: string; tag: string; direction: Direction }>;

export type InterfaceLanguage = keyof typeof interfaceLanguages;

export const interfaceLanguageCodes = Object.keys(interfaceLanguages) as InterfaceLanguage[];

export function asInterfaceLanguage(code: string | null): InterfaceLanguage | undefined {
  return interfaceLanguageCodes.find((known) => known === code);
}

/** The first of a device's preferred languages that the interface has, or else English. */
export function bestInterfaceLanguage(preferred: readonly string[]): InterfaceLanguage {
  return preferred.map((tag) => asInterfaceLanguage(primaryLanguage(tag))).find(Boolean) ?? 'en';
}
