import { randomUUID } from 'node:crypto';
import { MINUTE_MS, routes } from '@sle/core';
import type { Context } from '../../platform/context';
import { createLimiter } from '../../platform/limiter';
import { reinstateUser, resolveReport } from './actions';
import { MAIL_JOB, mailModerators } from './alerts';
import { listActions, listFeedback, listOpenReports, listSuspensions } from './lists';
import { dropExpiredSnapshots, safetyData, SNAPSHOT_JOB } from './personal-data';
import { fileReport } from './report';
import { feedback } from './tables';

export function startSafety(context: Context): void {
  const { router, jobs, db, clock } = context;
  const { safety } = routes;
  const limitFeedback = createLimiter(context.redis, {
    name: 'feedback',
    count: 60,
    seconds: 3600,
    message: 'Too much feedback was sent in a short time',
  });

  router.serve(safety.report, ({ caller, body }) => fileReport(context, caller, body));
  router.serve(safety.sendFeedback, async ({ caller: { userId }, body }) => {
    await limitFeedback(userId);
    await db.insert(feedback).values({ id: randomUUID(), userId, ...body, createdAt: clock.now() });
  });

  router.serve(safety.queue, ({ query }) => listOpenReports(context, query));
  router.serve(safety.suspensions, ({ query }) => listSuspensions(context, query));
  router.serve(safety.audit, ({ query }) => listActions(context, query));
  router.serve(safety.feedback, ({ query }) => listFeedback(context, query));
  router.serve(safety.resolve, ({ caller, params, body }) =>
    resolveReport(context, caller.userId, params.id, body),
  );
  router.serve(safety.liftSuspension, ({ caller, params }) =>
    reinstateUser(context, caller.userId, params.userId),
  );

  context.personalData.push(safetyData(context));
  jobs.onOneNode(MAIL_JOB, MINUTE_MS, () => mailModerators(context));
  jobs.onOneNode(SNAPSHOT_JOB, MINUTE_MS, () => dropExpiredSnapshots(context));
}
