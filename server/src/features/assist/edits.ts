import { diffTexts, splitSentences } from '@sle/core';
import { VERBATIM } from './verbatim';

/** Replaces the UTF-16 range from `start` up to `end`. */
export interface Edit {
  start: number;
  end: number;
  text: string;
}

export const WORD = /[\p{L}\p{M}\p{N}]+(?:['’·@-][\p{L}\p{M}\p{N}]+)*/gu;
// Only of letters that have a case, since Japanese or Korean goes on after "Netflix" without a space.
const CASED_WORD = new RegExp(WORD.source.replaceAll('{L}', '{LC}'), WORD.flags);
const CAPITALISE_NOUNS = ['de', 'lb'];

export function startsSentence(text: string, index: number): boolean {
  const sentence = splitSentences(text.slice(Math.max(0, index - 40), index + 1)).at(-1) ?? '';
  return !/[\p{L}\p{N}]/u.test(sentence.slice(0, -1));
}

function spans(text: string, pattern: RegExp): Edit[] {
  return [...text.matchAll(pattern)].map(({ 0: found, index }) => ({
    start: index,
    end: index + found.length,
    text: found,
  }));
}

/** Words with a capital that the start of a sentence does not explain. */
function names(text: string, lang: string): Edit[] {
  if (CAPITALISE_NOUNS.includes(lang)) return [];
  return spans(text, CASED_WORD).filter(
    (word) =>
      !/^I(?:$|['’])/.test(word.text) && /\p{Lu}/u.test(word.text) && !startsSentence(text, word.start),
  );
}

/** A replacement of some words by as many others, as one edit for each, so that one can be dropped alone. */
function wordByWord(original: string, edit: Edit): Edit[] {
  const [before, after] = [
    spans(original.slice(edit.start, edit.end), /\S+|\s+/g),
    spans(edit.text, /\S+|\s+/g),
  ];
  if (before.length !== after.length) return [edit];
  return before.flatMap(({ start, end, text: was }, index) => {
    const text = after[index]?.text ?? was;
    return text === was ? [] : { start: edit.start + start, end: edit.start + end, text };
  });
}

export function editsBetween(original: string, corrected: string): Edit[] {
  const edits: Edit[] = [];
  let position = 0;
  for (const { op, text } of diffTexts(original, corrected)) {
    const start = position;
    if (op !== 'added') position += text.length;
    const last = edits.at(-1);
    if (op === 'added' && last?.end === start) last.text += text;
    else if (op !== 'same') edits.push({ start, end: position, text: op === 'added' ? text : '' });
  }
  return edits.flatMap((edit) => wordByWord(original, edit));
}

const overlap = (a: Edit, b: Edit): boolean => a.start < b.end && b.start < a.end;

/** The names, links and emoji that the edits take out and, unlike a change of word order, do not put back. */
function lostBy(edits: readonly Edit[], text: string, lang: string): Edit[] {
  const touched = [...spans(text, VERBATIM), ...names(text, lang)].filter((span) =>
    edits.some((edit) => overlap(edit, span)),
  );
  const added = edits.map((edit) => edit.text).join(' ');
  return touched.filter((span) => {
    const timesPutBack = added.split(span.text).length - 1;
    return timesPutBack < touched.filter((other) => other.text === span.text).length;
  });
}

/** Applies the edits that keep names, links and emoji. Of two that overlap, the first is taken. */
export function applyEdits(text: string, edits: readonly Edit[], lang: string): string {
  const lost = lostBy(edits, text, lang);
  let [result, position] = ['', 0];
  for (const edit of edits.toSorted((a, b) => a.start - b.start)) {
    if (edit.start < position || lost.some((span) => overlap(edit, span))) continue;
    result += text.slice(position, edit.start) + edit.text;
    position = edit.end;
  }
  return result + text.slice(position);
}
