import type { Card, Expression, ExpressionChanges, ExpressionInput, Grade } from '@sle/core';
import { utcOffsetAt } from '../dates';
import type { OutboxEntry, OutboxPayloads } from '../outbox';
import type { Session } from '../session';

// An id here may be the `clientId` of a save that is still ahead in the queue.
declare module '../outbox/types' {
  interface OutboxPayloads {
    saveExpression: ExpressionInput;
    /** `expression` is shown, changed, where the device does not hold it. */
    editExpression: { expression: Expression; changes: ExpressionChanges };
    deleteExpression: { id: string };
    restoreExpression: { expression: Expression; deletionId: string };
    grade: { cardId: string; grade: Grade; reviewedAt: string; utcOffsetMinutes: number };
    /** `card` is as it was before the grade. */
    undoGrade: { card: Card; grade: Grade; gradeId: string };
  }
}

export const changeKinds = [
  'saveExpression',
  'editExpression',
  'deleteExpression',
  'restoreExpression',
  'grade',
  'undoGrade',
] as const;
export type ChangeKind = (typeof changeKinds)[number];
export type Change = { [Kind in ChangeKind]: OutboxEntry<Kind> }[ChangeKind];

/** One lane, so that a save reaches the server before its edits and grades. */
const LANE = 'grades';

export function changesIn(entries: readonly OutboxEntry[], state: Change['state']): Change[] {
  return entries.filter((entry): entry is Change => entry.lane === LANE && entry.state === state);
}

/** The id of the expression that a change is about. */
export function subjectOf(change: Change): string {
  switch (change.kind) {
    case 'saveExpression':
      return change.id;
    case 'editExpression':
    case 'restoreExpression':
      return change.payload.expression.id;
    case 'deleteExpression':
      return change.payload.id;
    case 'grade':
      return change.payload.cardId;
    case 'undoGrade':
      return change.payload.card.id;
  }
}

/** Resolves to the change's `clientId` once it is stored on the device, and rejects if it cannot be. */
export async function queueChange<Kind extends ChangeKind>(
  { outbox, newId }: Session,
  kind: Kind,
  payload: OutboxPayloads[Kind],
): Promise<string> {
  const id = newId();
  await outbox.add<ChangeKind>({ id, kind, lane: LANE, payload });
  return id;
}

/** Queues a grade with the time and UTC offset at which it is given. */
export function queueGrade(session: Session, cardId: string, grade: Grade): Promise<string> {
  const time = new Date(session.now());
  const given = { reviewedAt: time.toISOString(), utcOffsetMinutes: utcOffsetAt(time) };
  return queueChange(session, 'grade', { cardId, grade, ...given });
}
