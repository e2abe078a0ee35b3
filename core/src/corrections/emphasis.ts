import { diffArrays } from 'diff';
import { splitCharacters } from '../text/characters';
import type { DiffPart } from './diff';

export interface LetterRun {
  text: string;
  emphasised: boolean;
}

const MAX_LETTER_EDITS = 12;
const OPPOSITE = { removed: 'added', added: 'removed' } as const;

/**
 * The text of the part at `index`, split where its letters differ from those of the part it is swapped with.
 * Nothing is emphasised when the two share too little to be spellings of the same words.
 */
export function letterRuns(diff: readonly DiffPart[], index: number): LetterRun[] {
  const part = diff[index];
  if (!part) return [];
  const plain = [{ text: part.text, emphasised: false }];
  const isRemoval = part.op === 'removed';
  const other = diff[isRemoval ? index + 1 : index - 1];
  if (part.op === 'same' || other?.op !== OPPOSITE[part.op]) return plain;

  const before = splitCharacters(isRemoval ? part.text : other.text);
  const after = splitCharacters(isRemoval ? other.text : part.text);
  const maxEditLength = Math.min(MAX_LETTER_EDITS, Math.floor((before.length + after.length) / 2));
  const changes = diffArrays(before, after, { maxEditLength });
  if (!changes) return plain;
  return changes
    .filter(({ added, removed }) => !(isRemoval ? added : removed))
    .map(({ value, added, removed }) => ({ text: value.join(''), emphasised: added || removed }));
}
