import { localDateAt } from '@sle/core';
import { utcOffsetAt } from '../dates';
import type { OutboxEntry, OutboxKind } from '../outbox';

/** Practice actions done on this device. */
export interface Done {
  /** How many, by date. */
  counts: Record<string, number>;
  /** The date on which each card's grade was last undone. Grading it again that day is no second action. */
  undone: Record<string, string>;
}

const PRACTICE_KINDS: readonly string[] = [
  'message',
  'correction',
  'entryCorrection',
  'cardAnswer',
  'grade',
  'undoGrade',
] satisfies OutboxKind[];

export function isPractice({ kind, state }: OutboxEntry): boolean {
  return state === 'pending' && PRACTICE_KINDS.includes(kind);
}

export function deviceDateAt(time: number): string {
  return localDateAt(new Date(time), utcOffsetAt(time));
}

// Days offline queue thousands of grades, which are all counted again for each new one.
const dates = new WeakMap<OutboxEntry, string>();

function dateOf(entry: OutboxEntry): string {
  const date = dates.get(entry) ?? deviceDateAt(entry.queuedAt);
  dates.set(entry, date);
  return date;
}

const isKind = <Kind extends OutboxKind>(entry: OutboxEntry, kind: Kind): entry is OutboxEntry<Kind> =>
  entry.kind === kind;

/** Adds the actions that the server counts for these entries, which are in the order of the outbox. */
export function withActions(done: Done, entries: readonly OutboxEntry[]): Done {
  const [counts, undone] = [{ ...done.counts }, { ...done.undone }];
  for (const entry of entries) {
    const date = dateOf(entry);
    if (isKind(entry, 'undoGrade')) undone[entry.payload.card.id] = date;
    else if (!isKind(entry, 'grade') || undone[entry.payload.cardId] !== date)
      counts[date] = (counts[date] ?? 0) + 1;
  }
  return { counts, undone };
}
