import { randomUUID } from 'node:crypto';
import {
  newCard,
  Refusal,
  tallyOf,
  type Expression,
  type ExpressionChanges,
  type ExpressionFields,
  type ExpressionInput,
} from '@sle/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { addToTallies, changeCollection, updateRow, type Change } from './collection';
import {
  cardColumns,
  contentColumns,
  findDuplicate,
  requireRow,
  unlessDeleted,
  type ContentColumns,
  type ExpressionRow,
} from './rows';
import { expressions, expressionSaves } from './tables';

async function findOrInsert(change: Change, input: ExpressionInput): Promise<string> {
  const { tx, userId, now, revision } = change;
  const content = contentColumns(input);
  const duplicate = await findDuplicate(tx, userId, content);
  if (duplicate) return duplicate.id;
  const card = newCard(randomUUID(), now);
  await tx.insert(expressions).values({
    id: card.id,
    userId,
    revision,
    source: input.source,
    createdAt: now,
    mistake: input.correction?.original,
    note: input.correction?.note || null,
    ...content,
    ...cardColumns(card),
  });
  await addToTallies(change, [tallyOf({ ...content, card })]);
  return card.id;
}

async function saveOnce(change: Change, input: ExpressionInput): Promise<string> {
  const { tx, userId } = change;
  const { clientId } = input;
  if (clientId === undefined) return findOrInsert(change, input);
  const [earlier] = await tx
    .select()
    .from(expressionSaves)
    .where(and(eq(expressionSaves.userId, userId), eq(expressionSaves.clientId, clientId)));
  if (earlier) return earlier.expressionId;
  const expressionId = await findOrInsert(change, input);
  await tx.insert(expressionSaves).values({ userId, clientId, expressionId });
  return expressionId;
}

/** A retry gives the expression as it is now, or `not_found` if it has since been deleted. */
export function saveExpression(
  { db, clock }: Context,
  userId: string,
  input: ExpressionInput,
): Promise<Expression> {
  return changeCollection(db, userId, clock.now(), async (change) =>
    unlessDeleted(await requireRow(change.tx, userId, await saveOnce(change, input))),
  );
}

/** The columns for these fields, unless another of the user's expressions has them. */
export async function uniqueContent(
  { tx, userId }: Change,
  id: string,
  fields: ExpressionFields,
): Promise<ContentColumns> {
  const content = contentColumns(fields);
  const duplicate = await findDuplicate(tx, userId, content);
  if (duplicate && duplicate.id !== id)
    throw new Refusal('conflict', 'You have already saved this expression', { reason: 'duplicate' });
  return content;
}

/** An edit to a deleted expression is answered with `not_found` but kept, in case the deletion is undone. */
export async function updateExpression(
  { db, clock }: Context,
  userId: string,
  id: string,
  changes: ExpressionChanges,
): Promise<Expression> {
  const row = await changeCollection(db, userId, clock.now(), async (change): Promise<ExpressionRow> => {
    const stored = await requireRow(change.tx, userId, id);
    const fields = { ...stored, ...changes };
    const content = stored.deletedAt
      ? { ...contentColumns(fields), fingerprint: stored.fingerprint }
      : await uniqueContent(change, stored.id, fields);
    return updateRow(change, stored, content);
  });
  return unlessDeleted(row);
}
