import { isInScriptOf, languagesOfKind, primaryLanguage, scriptOf, type ProfileLanguage } from '@sle/core';

/** The languages that someone is likely to practise with a partner: first those that the partner can teach. */
export function likelyLanguages(own: ProfileLanguage[], partners: ProfileLanguage[]): string[] {
  const learning = languagesOfKind(own, 'learning').map(({ langCode }) => langCode);
  const spoken = languagesOfKind(partners, 'speaks').map(({ langCode }) => primaryLanguage(langCode));
  return [...new Set([...learning.filter((code) => spoken.includes(primaryLanguage(code))), ...learning])];
}

/** Every language that two people may write in, starting with what the first of them practises. */
export function languagesBetween(first: ProfileLanguage[], second: ProfileLanguage[]): string[] {
  const all = [...second, ...first].map(({ langCode }) => langCode);
  return [...new Set([...likelyLanguages(first, second), ...all])];
}

/** In fewer Latin letters than this, the detector does worse than the order of the candidates. */
const DETECTABLE_LENGTH = 16;

/** The candidate that a text reads like, or else the first in its script. It is worked out on the device. */
export async function guessLanguage(text: string, candidates: string[]): Promise<string | undefined> {
  const inScript = candidates.filter((code) => isInScriptOf(code, text));
  const [first = candidates[0], second] = inScript;
  if (!first || !second || (scriptOf(text) === 'Latin' && text.length < DETECTABLE_LENGTH)) return first;
  // Loaded on demand, to keep it out of the web build's first load. Offline, a browser may not have it.
  const detector = await import('tinyld/light').catch(() => undefined);
  // It would take a language that it does not know for one of the others.
  if (!detector?.supportedLanguages.map(detector.toISO2).includes(primaryLanguage(first))) return first;
  const found = detector.detect(text, { only: inScript.map(primaryLanguage) });
  return inScript.find((code) => primaryLanguage(code) === found) ?? first;
}
