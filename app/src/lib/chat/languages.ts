import { languagesOfKind, primaryLanguage, type ProfileLanguage } from '@sle/core';

/** The likely languages of an expression saved from a chat: first those that the partner can teach. */
export function likelyLanguages(own: ProfileLanguage[], partners: ProfileLanguage[]): string[] {
  const learning = languagesOfKind(own, 'learning').map(({ langCode }) => langCode);
  const spoken = languagesOfKind(partners, 'speaks').map(({ langCode }) => primaryLanguage(langCode));
  return [...new Set([...learning.filter((code) => spoken.includes(primaryLanguage(code))), ...learning])];
}
