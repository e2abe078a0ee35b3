import { routes } from '@sle/core';
import type { Context } from '../../platform/context';
import { listDue } from './due';
import { removeExpression, saveExpression, updateExpression } from './edit';
import { listExpressions } from './list';
import { gradeCard } from './review';
import { requireExpression, toExpression } from './rows';

export function startExpressions(context: Context): void {
  const { router, db } = context;
  const { expressions } = routes;

  router.serve(expressions.create, ({ caller, body }) => saveExpression(context, caller.userId, body));
  router.serve(expressions.list, ({ caller, query }) => listExpressions(context, caller.userId, query));
  router.serve(expressions.get, async ({ caller, params }) =>
    toExpression(await requireExpression(db, caller.userId, params.id)),
  );
  router.serve(expressions.update, ({ caller, params, body }) =>
    updateExpression(context, caller.userId, params.id, body),
  );
  router.serve(expressions.remove, ({ caller, params }) =>
    removeExpression(context, caller.userId, params.id),
  );

  router.serve(expressions.due, ({ caller, query }) => listDue(context, caller.userId, query));
  router.serve(expressions.review, ({ caller, params, body }) => gradeCard(context, caller, params.id, body));
}
