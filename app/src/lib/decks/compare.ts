import type { PracticeCard } from '@sle/core';

const GAP = /_+/;
/** Punctuation, spaces, and the vowel marks that Arabic is usually written without. */
const IGNORED = /[\p{P}\s\u064b-\u0652]/gu;

const bare = (text: string): string => text.normalize('NFC').toLowerCase().replace(IGNORED, '');

/** Whether the text is the model answer or, on a card with a gap, the missing word alone. */
export function matchesModel({ task, prompt, modelAnswer }: PracticeCard, typed: string): boolean {
  const [given, model] = [bare(typed), bare(modelAnswer)];
  if (given === model) return true;
  // The prompt is a picture and a space, and then the sentence.
  return task === 'fill' && bare(prompt.slice(prompt.indexOf(' ')).replace(GAP, () => given)) === model;
}
