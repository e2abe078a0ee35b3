import { findLanguage } from './languages';

/** Scripts that spread over several blocks of code points. Chinese and Japanese count as one. */
const WIDE_SCRIPTS = Object.entries({
  Latin: /[a-z\u00aa-\u02af\u1e00-\u1eff]/i,
  Ethiopic: /[\u1200-\u139f]/,
  Han: /[\u3005-\u30ff\u3400-\u9fff]/,
  Hangul: /[\u3130-\u318f\uac00-\ud7af]/,
});

/** The first letter's script: a name, or else its Unicode block. Those from Devanagari on have 128 code points. */
export function scriptOf(text: string): string | number {
  const letter = /\p{L}/u.exec(text)?.[0] ?? '';
  const code = letter.codePointAt(0) ?? 0;
  const [name] = WIDE_SCRIPTS.find(([, letters]) => letters.test(letter)) ?? [];
  return name ?? code - (code % (code < 0x900 ? 256 : 128));
}

/** Whether a text starts in the script in which a language writes its own name. */
export function isInScriptOf(langCode: string, text: string): boolean {
  const language = findLanguage(langCode);
  return language !== undefined && scriptOf(language.nativeName) === scriptOf(text);
}
