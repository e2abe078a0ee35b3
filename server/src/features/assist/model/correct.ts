import { splitSentences, withSpacingOf } from '@sle/core';
import { applyEdits, editsBetween, WORD } from '../edits';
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

const wordsIn = (text: string): number => text.match(WORD)?.length ?? 0;

/** A reply that changes much of the sentence is an answer or a paraphrase, and is dropped. */
function accept(sentence: string, reply: string): string {
  const edits = editsBetween(sentence, reply).filter(
    ({ start, text }) => !(start === sentence.length && /^[.!]$/.test(text)),
  );
  const changed = edits.reduce(
    (sum, { start, end, text }) => sum + Math.max(wordsIn(sentence.slice(start, end)), wordsIn(text)),
    0,
  );
  return changed <= 1 + wordsIn(sentence) / 4 ? applyEdits(sentence, edits, 'en') : sentence;
}

/** Corrects English, sentence by sentence. */
export async function correctWith(pipeline: ChatPipeline, text: string): Promise<string> {
  let result = '';
  for (const spaced of splitSentences(text)) {
    const sentence = spaced.trim();
    if (!hasWords(sentence) || wordsIn(sentence) < 3) {
      result += spaced;
      continue;
    }
    const max_new_tokens = pipeline.tokenizer.encode(sentence).length + 12;
    const [output] = await pipeline([...EXAMPLES, asking(sentence)], { max_new_tokens, do_sample: false });
    result += withSpacingOf(spaced, accept(sentence, output?.generated_text.at(-1)?.content.trim() || sentence));
  }
  return result;
}
