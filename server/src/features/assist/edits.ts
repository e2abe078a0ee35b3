import { diffTexts } from '@sle/core';
import { VERBATIM } from './verbatim';

/** Replaces the UTF-16 range from `start` up to `end`. */
export interface Edit {
  start: number;
  end: number;
  text: string;
}

export const WORD = /[\p{L}\p{M}\p{N}]+(?:['’·-][\p{L}\p{M}\p{N}]+)*/gu;
const CAPITALISE_NOUNS = ['de', 'lb'];

export function startsSentence(text: string, index: number): boolean {
  return /(?:^|[.!?…\n])[^\p{L}\p{N}]*$/u.test(text.slice(Math.max(0, index - 40), index));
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
  return spans(text, WORD).filter(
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

/** Applies the edits that leave names, links and emoji alone. Of two that overlap, the first is taken. */
export function applyEdits(text: string, edits: readonly Edit[], lang: string): string {
  const [verbatim, named] = [spans(text, VERBATIM), names(text, lang)];
  const touches = (edit: Edit) => (span: Edit) => edit.start < span.end && span.start < edit.end;
  let [result, position] = ['', 0];
  for (const edit of edits.toSorted((a, b) => a.start - b.start)) {
    const losesName = named.filter(touches(edit)).some((name) => !edit.text.includes(name.text));
    if (edit.start < position || losesName || verbatim.some(touches(edit))) continue;
    result += text.slice(position, edit.start) + edit.text;
    position = edit.end;
  }
  return result + text.slice(position);
}
