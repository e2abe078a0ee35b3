import { Refusal, type Expression, type ExpressionChanges, type ExpressionInput } from '@sle/core';
import type { Session } from '../session';
import { queueChange } from './changes';
import { collectionOf } from './collection';
import { findDuplicate } from './view';

async function shownExpressions(session: Session): Promise<readonly Expression[]> {
  const collection = collectionOf(session);
  await collection.loaded;
  return collection.view()?.expressions ?? [];
}

/** Gives the id to edit or grade it by, which for a duplicate is that of the one that exists. */
export async function saveExpression(
  session: Session,
  input: ExpressionInput,
): Promise<{ id: string; isNew: boolean }> {
  const shown = await shownExpressions(session);
  const mistake = input.correction?.original;
  // A correction is the same card even after its meaning has been rewritten.
  const existing =
    findDuplicate(shown, input) ??
    shown.find(
      ({ text, correction }) => correction && correction.original === mistake && text === input.text,
    );
  if (existing) return { id: existing.id, isNew: false };
  return { id: await queueChange(session, 'saveExpression', input), isNew: true };
}

/** Takes only the fields that were changed, so that another device's edit to the others stays. */
export async function editExpression(
  session: Session,
  expression: Expression,
  changes: ExpressionChanges,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const duplicate = findDuplicate(await shownExpressions(session), { ...expression, ...changes });
  if (duplicate && duplicate !== collectionOf(session).view()?.find(expression.id))
    throw new Refusal('conflict', 'You have already saved this expression', { reason: 'duplicate' });
  await queueChange(session, 'editExpression', { expression, changes });
}

/** Resolves to the way to undo it. */
export async function deleteExpression(session: Session, shown: Expression): Promise<() => Promise<unknown>> {
  const expression = collectionOf(session).view()?.find(shown.id) ?? shown;
  const deletionId = await queueChange(session, 'deleteExpression', { id: expression.id });
  return () => queueChange(session, 'restoreExpression', { expression, deletionId });
}
