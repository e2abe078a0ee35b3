import { findLanguage, isInScriptOf, languages, primaryLanguage } from '@sle/core';
import { detectAll, supportedLanguages, toISO2 } from 'tinyld/heavy';
import { VERBATIM } from './verbatim';

export interface Detection {
  text: string;
  /** The likely languages, most likely first. */
  hints: string[];
  /** The language that the text is to be translated into, and so is probably not in. */
  unlikely?: string;
  /** Chooses among the hints alone. */
  onlyHints?: boolean;
}

const SAMPLE_LENGTH = 300;
const HINT_WEIGHT = 3;
// Short texts match these by chance, so they count only as hints.
const SELDOM = ['la', 'eo', 'tk', 'tt', 'ga', 'yi', 'af'];
// A few Han characters could be either.
const WRITTEN_LIKE_CHINESE = ['ja', 'yue'];

const ourCode = (code: string): string => (code === 'tl' ? 'fil' : code);
const detectable = supportedLanguages.map(toISO2).filter((code) => findLanguage(ourCode(code)));

/** The text's language as a primary subtag, or `und`. */
export function detectLanguage({ text, hints: tags, unlikely, onlyHints }: Detection): string {
  const hints = [...new Set(tags.map(primaryLanguage))];
  const isHint = (code: string): boolean => hints.includes(ourCode(code));
  const only = detectable.filter((code) => isHint(code) || !(onlyHints || SELDOM.includes(code)));
  const weight = (lang: string): number =>
    (isHint(lang) ? HINT_WEIGHT : 1) / (ourCode(lang) === unlikely ? HINT_WEIGHT / 2 : 1);
  const sample = text.replace(VERBATIM, ' ').slice(0, SAMPLE_LENGTH);
  const [best] = (only.length > 0 ? detectAll(sample, { only }) : []).toSorted(
    (a, b) => b.accuracy * weight(b.lang) - a.accuracy * weight(a.lang),
  );
  const sharesScript = (code: string): boolean => isInScriptOf(code, sample);
  if (!best) {
    const others = onlyHints ? [] : languages.map(({ code }) => code);
    const candidates = [...hints.filter((code) => code !== unlikely), ...hints, ...others];
    return candidates.find(sharesScript) ?? candidates[0] ?? 'und';
  }
  if (isHint(best.lang)) return ourCode(best.lang);
  // The detector names the nearest language that it knows, which may stand for a hinted one that it does not.
  const standsFor = (code: string): boolean =>
    WRITTEN_LIKE_CHINESE.includes(code)
      ? best.lang === 'zh' && (code === 'yue' || sample.trim().length <= 6)
      : sharesScript(code) && !detectable.map(ourCode).includes(code);
  return hints.find((code) => code !== unlikely && standsFor(code)) ?? ourCode(best.lang);
}
