import { and, eq, lte, not, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db';
import { inGoodStanding } from './standing';
import { users } from './tables';

/** SQL: whether the row of `users` is under a suspension that still lasts. */
export function isSuspended(now: Date): SQL | undefined {
  return and(eq(users.status, 'suspended'), not(inGoodStanding(users, now)));
}

/** Null is for good. It never shortens a suspension or revives a deleted account. Publish `user:changed` after it. */
export async function suspend(tx: Database, userId: string, until: Date | null): Promise<void> {
  const endsSooner = until ? lte(users.suspendedUntil, until) : undefined;
  await tx
    .update(users)
    .set({ status: 'suspended', suspendedUntil: until })
    .where(
      and(
        eq(users.id, userId),
        or(eq(users.status, 'active'), and(eq(users.status, 'suspended'), endsSooner)),
      ),
    );
}

function reinstate(db: Database, which: SQL | undefined): Promise<{ userId: string }[]> {
  return db
    .update(users)
    .set({ status: 'active', suspendedUntil: null })
    .where(which)
    .returning({ userId: users.id });
}

/** Gives whether there was a suspension to lift. Publish `user:changed` after it. */
export async function liftSuspension(tx: Database, userId: string, now: Date): Promise<boolean> {
  return (await reinstate(tx, and(eq(users.id, userId), isSuspended(now)))).length > 0;
}

/** A suspension ends on time without this; it tells whatever keeps a copy of the account's standing. */
export async function endServedSuspensions({ db, clock, bus }: Context): Promise<void> {
  const served = and(eq(users.status, 'suspended'), lte(users.suspendedUntil, clock.now()));
  for (const user of await reinstate(db, served)) await bus.publish('user:changed', user);
}
