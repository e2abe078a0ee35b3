import { DAY_MS, type Expression } from '@sle/core';
import { eq, lt } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/failures';
import { addToTallies, changeCollection, talliesOf, updateRow, type Change } from './collection';
import { uniqueContent } from './edit';
import { replayCard } from './review';
import { requireRow, unlessDeleted, type ExpressionRow } from './rows';
import { expressions } from './tables';

const UNDO_WINDOW_MS = 7 * DAY_MS;

/** An expression is gone while any deletion stands, so one device's undo cannot overrule another's deletion. */
async function note(
  change: Change,
  stored: ExpressionRow,
  list: 'deletions' | 'restorations',
  clientId: string,
): Promise<ExpressionRow> {
  const lists = {
    deletions: stored.deletions ?? [],
    restorations: stored.restorations ?? [],
    [list]: [...new Set(stored[list]).add(clientId)],
  };
  const isDeleted = lists.deletions.some((deletion) => !lists.restorations.includes(deletion));
  // A deleted row gives up its fingerprint, so that the same expression can be saved afresh.
  const state = isDeleted
    ? { deletedAt: stored.deletedAt ?? change.now, fingerprint: stored.id }
    : { deletedAt: null, ...(await uniqueContent(change, stored.id, stored)) };
  return updateRow(change, stored, { ...lists, ...state });
}

/** Without a `clientId` nothing can undo the deletion, so nothing is kept. */
export async function removeExpression(
  { db, clock }: Context,
  userId: string,
  id: string,
  clientId: string | undefined,
): Promise<void> {
  const wasDeleted = await changeCollection(db, userId, clock.now(), async (change) => {
    const stored = await requireRow(change.tx, userId, id);
    if (clientId === undefined) {
      await change.tx.delete(expressions).where(eq(expressions.id, stored.id));
      await addToTallies(change, talliesOf(stored, -1));
    } else await note(change, stored, 'deletions', clientId);
    return stored.deletedAt !== null;
  });
  if (wasDeleted) throw notFound('expression');
}

export async function restoreExpression(
  { db, clock }: Context,
  userId: string,
  id: string,
  clientId: string,
): Promise<Expression> {
  const row = await changeCollection(db, userId, clock.now(), async (change) =>
    replayCard(change, await note(change, await requireRow(change.tx, userId, id), 'restorations', clientId)),
  );
  return unlessDeleted(row);
}

export async function purgeDeleted({ db, clock }: Context): Promise<void> {
  await db
    .delete(expressions)
    .where(lt(expressions.deletedAt, new Date(clock.now().getTime() - UNDO_WINDOW_MS)));
}
