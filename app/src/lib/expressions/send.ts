import { routes, type Card, type Expression } from '@sle/core';
import type { Api } from '../http';
import { problemOf } from '../problems';
import { subjectOf, type Change } from './changes';

async function request(
  api: Api,
  change: Change,
  held: Expression | undefined,
): Promise<Expression | undefined> {
  const { create, update, remove, restore, review, undoReview } = routes.expressions;
  const params = { id: subjectOf(change) };
  const clientId = change.id;
  const withCard = (card: Card): Expression | undefined => held && { ...held, card };
  switch (change.kind) {
    case 'saveExpression':
      return api(create, { body: { ...change.payload, clientId } });
    case 'editExpression':
      return api(update, { params, body: change.payload.changes });
    case 'deleteExpression':
      await api(remove, { params, query: { clientId } });
      return undefined;
    case 'restoreExpression':
      return api(restore, { params, body: { clientId: change.payload.deletionId } });
    case 'grade': {
      const { grade, reviewedAt, utcOffsetMinutes } = change.payload;
      return withCard(await api(review, { params, body: { clientId, grade, reviewedAt, utcOffsetMinutes } }));
    }
    case 'undoGrade':
      return withCard(await api(undoReview, { params, body: { clientId: change.payload.gradeId } }));
  }
}

/** Sends a change, and gives its expression as the server now has it, or undefined if that is gone. */
export async function sendChange(
  api: Api,
  change: Change,
  held: Expression | undefined,
): Promise<Expression | undefined> {
  try {
    return await request(api, change, held);
  } catch (error) {
    const { code, reason } = problemOf(error);
    const wasSavedAfresh = change.kind === 'restoreExpression' && reason === 'duplicate';
    // Deletion wins over whatever was done to the expression meanwhile.
    if (code === 'not_found' || wasSavedAfresh) return undefined;
    throw error;
  }
}
