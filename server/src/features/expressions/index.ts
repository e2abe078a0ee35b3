import { HOUR_MS, routes } from '@sle/core';
import type { Context } from '../../platform/context';
import { listDue } from './due';
import { saveExpression, updateExpression } from './edit';
import { describeHolding, lookUp } from './holding';
import { listExpressions } from './list';
import { expressionsData } from './personal-data';
import { purgeDeleted, removeExpression, restoreExpression } from './remove';
import { gradeCard, undoGrade } from './review';
import { requireRow, unlessDeleted } from './rows';

export function startExpressions(context: Context): void {
  const { router, db } = context;
  const { expressions } = routes;

  router.serve(expressions.create, ({ caller, body }) => saveExpression(context, caller.userId, body));
  router.serve(expressions.list, ({ caller, query }) => listExpressions(context, caller.userId, query));
  router.serve(expressions.get, async ({ caller, params }) =>
    unlessDeleted(await requireRow(db, caller.userId, params.id)),
  );
  router.serve(expressions.update, ({ caller, params, body }) =>
    updateExpression(context, caller.userId, params.id, body),
  );
  router.serve(expressions.remove, ({ caller, params, query }) =>
    removeExpression(context, caller.userId, params.id, query.clientId),
  );
  router.serve(expressions.restore, ({ caller, params, body }) =>
    restoreExpression(context, caller.userId, params.id, body.clientId),
  );

  router.serve(expressions.holding, ({ caller, query }) =>
    describeHolding(context, caller.userId, query.known),
  );
  router.serve(expressions.lookUp, ({ caller, body }) => lookUp(db, caller.userId, body.ids));

  router.serve(expressions.due, ({ caller, query }) => listDue(context, caller.userId, query));
  router.serve(expressions.review, ({ caller, params, body }) => gradeCard(context, caller, params.id, body));
  router.serve(expressions.undoReview, ({ caller, params, body }) =>
    undoGrade(context, caller.userId, params.id, body.clientId),
  );

  context.jobs.onOneNode('purge deleted expressions', HOUR_MS, () => purgeDeleted(context));
  context.personalData.push(expressionsData(context));
}
