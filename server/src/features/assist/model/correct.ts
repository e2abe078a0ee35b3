import { splitSentences, withSpacingOf } from '@sle/core';
import { applyEdits, editsBetween, WORD } from '../edits';
import { isDeliberate } from '../rules/likeness';
import { hasWords } from '../verbatim';

interface Turn {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** The part of a transformers.js text-generation pipeline that is used here. */
export interface ChatPipeline {
  (turns: Turn[], options: Record<string, unknown>): Promise<{ generated_text: Turn[] }[]>;
  tokenizer: { encode(text: string): number[] };
}

const asking = (sentence: string): Turn => ({ role: 'user', content: `Fix the grammar: ${sentence}` });

// A model this small answers a question or improves the style, unless it is shown not to.
const EXAMPLES: Turn[] = [
  { role: 'system', content: 'Fix only real mistakes. Repeat a correct sentence unchanged.' },
  asking('Where you buyed this two book?'),
  { role: 'assistant', content: 'Where did you buy these two books?' },
  asking('Thanks, that sounds fun'),
  { role: 'assistant', content: 'Thanks, that sounds fun' },
];

const wordsIn = (text: string): string[] => text.match(WORD) ?? [];

/** Grammar changes short words, and the forms of long ones. Swapping a long word or a comma is style. */
function isGrammar(removed: string[], added: string[]): boolean {
  const stayIn = (words: string[], others: string[]): boolean =>
    words.every(
      (word) => word.length < 5 || others.some((other) => other[0]?.toLowerCase() === word[0]?.toLowerCase()),
    );
  return removed.join() !== added.join() && stayIn(removed, added) && stayIn(added, removed);
}

/** A reply that changes much of the sentence is an answer or a paraphrase, and is dropped. */
function accept(sentence: string, reply: string): string {
  // A chat message without a full stop has no mistake in that.
  const edits = editsBetween(sentence, /[.!]$/.test(sentence) ? reply : reply.replace(/[.!]+$/, '')).map(
    (edit) => ({
      ...edit,
      removed: wordsIn(sentence.slice(edit.start, edit.end)),
      added: wordsIn(edit.text),
    }),
  );
  const changed = edits.reduce((sum, { removed, added }) => sum + Math.max(removed.length, added.length), 0);
  if (changed > 1 + wordsIn(sentence).length / 4) return sentence;
  return applyEdits(
    sentence,
    edits.filter(({ removed, added }) => isGrammar(removed, added) && !removed.some(isDeliberate)),
    'en',
  );
}

/** Corrects English, sentence by sentence. */
export async function correctWith(pipeline: ChatPipeline, text: string): Promise<string> {
  let result = '';
  for (const spaced of splitSentences(text)) {
    const sentence = spaced.trim();
    if (!hasWords(sentence) || wordsIn(sentence).length < 3) {
      result += spaced;
      continue;
    }
    const max_new_tokens = pipeline.tokenizer.encode(sentence).length + 12;
    const [output] = await pipeline([...EXAMPLES, asking(sentence)], { max_new_tokens, do_sample: false });
    result += withSpacingOf(
      spaced,
      accept(sentence, output?.generated_text.at(-1)?.content.trim() || sentence),
    );
  }
  return result;
}
