import { MINUTE_MS } from '@sle/core';
import { and, inArray, lte, sql } from 'drizzle-orm';
import { Batcher } from '../../platform/batcher';
import type { Context } from '../../platform/context';
import { arrayOf } from '../../platform/db';
import { profiles } from './tables';

export const ACTIVITY_JOB = 'record activity';

// With the job's minute on top, this keeps the last active time within the five minutes allowed.
const STALE_AFTER_MS = 3 * MINUTE_MS;

/** Skips rows that are being written: each such write records activity too, and nodes cannot deadlock. */
async function recordActive({ db, clock }: Context, userIds: readonly string[]): Promise<void> {
  const now = clock.now();
  const stale = db
    .select({ userId: profiles.userId })
    .from(profiles)
    .where(
      and(
        sql`${profiles.userId} = any(${arrayOf('uuid', userIds)})`,
        lte(profiles.lastActiveAt, new Date(now.getTime() - STALE_AFTER_MS)),
      ),
    )
    .for('no key update', { skipLocked: true });
  await db.update(profiles).set({ lastActiveAt: now }).where(inArray(profiles.userId, stale));
}

/** Keeps `lastActiveAt` current from requests and foreground sockets, without a write for each. */
export function trackActivity(context: Context): void {
  const { router, presence, jobs, clock } = context;

  const returning = new Batcher<string, void>({
    run: (userIds) => recordActive(context, userIds).then(() => userIds.map(() => undefined)),
    batchesAtOnce: 2,
    largestBatch: 500,
    capacity: 20_000,
  });
  router.onCaller(async ({ userId, membership }) => {
    if (membership && clock.now().getTime() - membership.lastActiveAt.getTime() >= STALE_AFTER_MS) {
      await returning.add(userId);
    }
  });

  // A visit can begin and end between two runs of the job.
  const visitors = new Set<string>();
  presence.onChange((userId) => visitors.add(userId));

  jobs.onEveryNode(ACTIVITY_JOB, MINUTE_MS, async () => {
    const userIds = [...visitors, ...presence.onlineHere()];
    visitors.clear();
    if (userIds.length > 0) await recordActive(context, userIds);
  });
}
