import { DAY_MS } from '@sle/core';
import { and, eq, inArray, isNotNull, isNull, lte, ne, or } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { PersonalData } from '../../platform/user-content';
import { deletedAt } from '../accounts/deletion';
import { announceRemoval } from './removals';
import { feedback, moderationLog, reports } from './tables';

export const SNAPSHOT_JOB = 'expire report snapshots';

const EVIDENCE_KEPT_MS = 29 * DAY_MS;

/** Drops deleted users' words from reports that are closed or past day 29. A detail can quote them, so it goes too. */
export async function dropExpiredSnapshots({ db, clock }: Context): Promise<void> {
  await db
    .update(reports)
    .set({ snapshot: null, detail: null, snapshotExpiresAt: null })
    .where(
      and(
        isNotNull(reports.snapshotExpiresAt),
        or(ne(reports.state, 'open'), lte(reports.snapshotExpiresAt, clock.now())),
      ),
    );
}

export function safetyData(context: Context): PersonalData {
  const { db, clock } = context;
  return {
    // Reports about the user are left out: they would show who reported them.
    async export(userId) {
      const { id, targetType, targetId, reason, detail, state, createdAt } = reports;
      return {
        reports: await db
          .select({ id, targetType, targetId, reason, detail, state, createdAt })
          .from(reports)
          .where(eq(reports.reporterId, userId))
          .orderBy(reports.position),
        feedback: await db
          .select({ text: feedback.text, appVersion: feedback.appVersion, createdAt: feedback.createdAt })
          .from(feedback)
          .where(eq(feedback.userId, userId))
          .orderBy(feedback.position),
        moderation: await db
          .select({ action: moderationLog.action, createdAt: moderationLog.createdAt })
          .from(moderationLog)
          .where(and(eq(moderationLog.userId, userId), ne(moderationLog.action, 'dismiss')))
          .orderBy(moderationLog.position),
      };
    },
    async erase(userId) {
      const since = (await deletedAt(db, userId)) ?? clock.now();
      // What they reported on a message or entry can be a correction, which repeats most of what they wrote.
      const holdsTheirWords = or(
        eq(reports.reportedUserId, userId),
        and(eq(reports.reporterId, userId), inArray(reports.targetType, ['message', 'writing'])),
      );
      await db
        .update(reports)
        .set({ snapshotExpiresAt: new Date(since.getTime() + EVIDENCE_KEPT_MS) })
        .where(and(holdsTheirWords, isNull(reports.snapshotExpiresAt)));
      await dropExpiredSnapshots(context);
      await db.update(reports).set({ reporterId: null, detail: null }).where(eq(reports.reporterId, userId));
      await db.delete(feedback).where(eq(feedback.userId, userId));
      // Whatever is still to be erased is out of sight already, since the account is being deleted.
      await announceRemoval(context, userId);
    },
  };
}
