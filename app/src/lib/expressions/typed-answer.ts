import { diffTexts, foldForSearch, type DiffPart, type Expression } from '@sle/core';

export interface Verdict {
  /** `close` differs only in accents, or for a corrected sentence in case or punctuation. */
  match: 'right' | 'close' | 'different';
  diff: DiffPart[];
}

const tidy = (text: string): string => text.normalize('NFC').replace(/’/g, "'").replace(/\s+/g, ' ').trim();
const bare = (text: string): string => tidy(text.toLowerCase().replace(/\p{P}/gu, ''));

/**
 * Compares what was typed with the meaning, of which any one sense will do, or on a card from a
 * correction with the corrected sentence, where a capital or a comma may be the whole point.
 */
export function checkAnswer({ text, meaning, correction }: Expression, typed: string): Verdict {
  const answers = correction ? [text] : [meaning, ...meaning.split(/[,;/、，；\n]/)];
  const like = (form: (text: string) => string): string | undefined =>
    answers.find((answer) => form(answer) === form(typed) && form(typed) !== '');
  const right = like(tidy) ?? (correction ? undefined : like(bare));
  const close = like((answer) => foldForSearch(bare(answer)));
  const diff = diffTexts(tidy(typed), tidy(right === undefined ? (close ?? answers[0] ?? '') : typed));
  return { match: right !== undefined ? 'right' : close !== undefined ? 'close' : 'different', diff };
}
