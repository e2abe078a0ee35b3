import { randomUUID } from 'node:crypto';
import { DAY_MS, Refusal, type ReportAction, type Resolution } from '@sle/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/failures';
import { liftSuspension, suspend } from '../accounts/suspension';
import { alertModerators } from './alerts';
import { dropExpiredSnapshots } from './personal-data';
import { announceRemoval } from './removals';
import { moderationLog, reports } from './tables';

const SUSPENSION_MS = 7 * DAY_MS;

function alreadyClosed(): Refusal {
  return new Refusal('conflict', 'This report has already been closed', { reason: 'report_closed' });
}

export async function resolveReport(
  context: Context,
  moderatorId: string,
  reportId: string,
  { action, alsoHide }: Resolution,
): Promise<void> {
  const { db, clock, bus, reportables } = context;
  const [report] = await db.select().from(reports).where(eq(reports.id, reportId));
  if (!report) throw notFound('report');
  if (report.state !== 'open') throw alreadyClosed();
  const userId = report.reportedUserId;
  const suspends = action === 'suspend_7d' || action === 'suspend_permanent';
  if (suspends && userId === moderatorId) {
    throw new Refusal('forbidden', 'You cannot suspend yourself', { reason: 'own_suspension' });
  }
  const taken: ReportAction[] = suspends && alsoHide ? ['hide', action] : [action];

  // Hiding comes first: a crash after it leaves the report open, never closed over visible content.
  if (taken.includes('hide')) {
    await reportables.get(report.targetType)?.hide(report.targetId, userId);
    await announceRemoval(context, userId);
  }

  const now = clock.now();
  await db.transaction(async (tx) => {
    const closed = await tx
      .update(reports)
      .set({ state: action === 'dismiss' ? 'dismissed' : 'actioned' })
      .where(and(eq(reports.id, reportId), eq(reports.state, 'open')))
      .returning({ id: reports.id });
    if (closed.length === 0) throw alreadyClosed();
    if (suspends)
      await suspend(tx, userId, action === 'suspend_7d' ? new Date(now.getTime() + SUSPENSION_MS) : null);
    await tx
      .insert(moderationLog)
      .values(
        taken.map((action) => ({ id: randomUUID(), moderatorId, action, userId, reportId, createdAt: now })),
      );
  });
  if (suspends) await bus.publish('user:changed', { userId });
  await dropExpiredSnapshots(context);
  await alertModerators(context);
}

export async function reinstateUser(context: Context, moderatorId: string, userId: string): Promise<void> {
  const now = context.clock.now();
  await context.db.transaction(async (tx) => {
    if (!(await liftSuspension(tx, userId, now))) throw notFound('suspension');
    await tx
      .insert(moderationLog)
      .values({ id: randomUUID(), moderatorId, action: 'lift_suspension', userId, createdAt: now });
  });
  await context.bus.publish('user:changed', { userId });
  await alertModerators(context);
}
