import { findLanguage, isInScriptOf, languages, primaryLanguage } from '@sle/core';
import { detectAll, supportedLanguages, toISO2 } from 'tinyld/heavy';
import { VERBATIM } from './verbatim';

export interface Detection {
  text: string;
  /** The likely languages, most likely first. */
  hints: string[];
  /** The language that the text is to be translated into, and so is probably not in. */
  unlikely?: string;
  /** The hints are only the reader's languages, and the text may come from anywhere. */
  weakHints?: boolean;
  /** Chooses among the hints alone. */
  onlyHints?: boolean;
}

interface Guess {
  lang: string;
  accuracy: number;
}

const SAMPLE_LENGTH = 300;
const HINT_WEIGHT = 3;
// A few words look like many languages ("I am fine" like Romanian), so they overrule the hints only if sure.
const FEW_WORDS = 3;
const SURE = 0.5;
const NOISE = 0.02;
// Short texts match these by chance, so they count only as hints.
const SELDOM = ['la', 'eo', 'tk', 'tt', 'ga', 'yi', 'af'];
// A few Han characters could be either.
const WRITTEN_LIKE_CHINESE = ['ja', 'yue'];

const ourCode = (code: string): string => (code === 'tl' ? 'fil' : code);
const detectable = supportedLanguages.map(toISO2).filter((code) => findLanguage(ourCode(code)));

/** The likeliest first. */
function guesses(sample: string, isAllowed: (code: string) => boolean): Guess[] {
  const only = detectable.filter((code) => isAllowed(ourCode(code)));
  return (only.length > 0 ? detectAll(sample, { only }) : [])
    .filter(({ accuracy }) => accuracy >= NOISE)
    .map(({ lang, accuracy }) => ({ lang: ourCode(lang), accuracy }));
}

/** The detector names the nearest language that it knows, which may stand for a hinted one that it does not. */
function standsFor(named: string, hint: string, sample: string): boolean {
  return WRITTEN_LIKE_CHINESE.includes(hint)
    ? named === 'zh' && (hint === 'yue' || sample.length <= 6)
    : isInScriptOf(hint, sample) && !detectable.map(ourCode).includes(hint);
}

/** The text's language as a primary subtag, or `und`. */
export function detectLanguage({ text, hints: tags, unlikely, weakHints, onlyHints }: Detection): string {
  const hints = [...new Set(tags.map(primaryLanguage))];
  const likely = hints.filter((code) => code !== unlikely);
  const sample = text.replace(VERBATIM, ' ').trim().slice(0, SAMPLE_LENGTH);
  const weighted = ({ lang, accuracy }: Guess): number =>
    (accuracy * (hints.includes(lang) ? HINT_WEIGHT : 1)) / (lang === unlikely ? HINT_WEIGHT / 2 : 1);
  const all = guesses(sample, (code) => hints.includes(code) || !SELDOM.includes(code));
  const [best] = all.toSorted((a, b) => weighted(b) - weighted(a));
  if (best && hints.includes(best.lang)) return best.lang;

  const inDoubt =
    sample.split(/\s+/).length <= FEW_WORDS &&
    all.every(({ accuracy }) => accuracy <= SURE) &&
    (!weakHints || all.some(({ lang }) => hints.includes(lang)));
  const hinted = guesses(sample, (code) => hints.includes(code)).find(({ lang }) => lang !== unlikely);
  const fits = (code: string): boolean =>
    (best && standsFor(best.lang, code, sample)) || (inDoubt && code === hinted?.lang);
  const candidates = [...likely, ...hints, ...(onlyHints ? [] : languages.map(({ code }) => code))];
  return (
    likely.find(fits) ??
    (onlyHints ? hinted : best)?.lang ??
    candidates.find((code) => isInScriptOf(code, sample)) ??
    candidates[0] ??
    'und'
  );
}
