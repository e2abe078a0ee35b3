import {
  findLanguage,
  languagesOfKind,
  primaryLanguage,
  type ProfileLanguage,
  type Translation,
  type TranslationInput,
} from '@sle/core';
import type { ExpressionSeed } from '../../screens/expressions/params';

/** The card's front is the side in the language that the user is learning, whichever way they translated. */
export function seedFromTranslation(
  { text, target }: TranslationInput,
  { result, sourceLang }: Translation,
  languages: readonly ProfileLanguage[],
): ExpressionSeed {
  const listed = (kind: ProfileLanguage['kind'], code: string): string | undefined =>
    languagesOfKind(languages, kind).find(
      ({ langCode }) => primaryLanguage(langCode) === primaryLanguage(code),
    )?.langCode;
  const foreignness = (code: string): number =>
    listed('learning', code) ? 2 : listed('speaks', code) ? 0 : 1;
  const [front, meaning, lang] =
    foreignness(target) > foreignness(sourceLang) ? [result, text, target] : [text, result, sourceLang];
  const langCodes = [listed('learning', lang) ?? lang].filter(findLanguage);
  return { source: 'translate', text: front, meaning, langCodes };
}
