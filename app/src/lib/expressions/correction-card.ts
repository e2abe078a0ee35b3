import { expressionInputSchema, type Correction, type Expression, type ExpressionInput } from '@sle/core';
import { i18n } from '../i18n';

export type CorrectedSentence = Pick<Correction, 'original' | 'corrected' | 'note'>;

// It is stored and exported, so it goes without the direction marks that interpolation adds.
function quoting(original: string): string {
  return i18n.t('expressions.correction.meaning', { original, interpolation: { escapeValue: false } });
}

/** The card for a correction, or undefined if the text is too long for one. */
export function cardFromCorrection(
  { original, corrected, note }: CorrectedSentence,
  langCode: string | undefined,
): ExpressionInput | undefined {
  const meaning = note || quoting(original);
  const input = { text: corrected, meaning, langCode, source: 'chat', correction: { original, note } };
  return expressionInputSchema.safeParse(input).data;
}

/** False where the meaning only stands in for one, by repeating the note or quoting the mistake. */
export function hasOwnMeaning({ meaning, correction }: Expression): boolean {
  return !correction || (meaning !== correction.note && meaning !== quoting(correction.original));
}
