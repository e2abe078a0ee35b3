import { DAY_MS, MINUTE_MS } from '@sle/core';
import { and, eq, gt, isNotNull, isNull, lte, ne } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { takeTurns, type Database } from '../../platform/db';
import { deletions, tokens, users } from './tables';

export const ERASURE_JOB = 'erase deleted accounts';

const ADDRESS_REFUSED_MS = 30 * DAY_MS;
// A request that was admitted just before the deletion can still write, so erasure repeats for this long.
const SETTLES_AFTER_MS = 3 * MINUTE_MS;

/** Makes signing in and deleting take turns for one address, and gives the address's keyed hash. */
async function holdAddress({ hash }: Context, tx: Database, email: string): Promise<string> {
  const emailHash = hash('email', email);
  await takeTurns(tx, `account ${emailHash}`);
  return emailHash;
}

/** Whether the address had an account that was deleted lately. The answer holds until `tx` ends. */
export async function wasDeleted(context: Context, tx: Database, email: string): Promise<boolean> {
  const emailHash = await holdAddress(context, tx, email);
  const since = new Date(context.clock.now().getTime() - ADDRESS_REFUSED_MS);
  return (
    (await tx.$count(deletions, and(eq(deletions.emailHash, emailHash), gt(deletions.requestedAt, since)))) >
    0
  );
}

/** One commit closes the account and records that it is to be erased, so a crash cannot lose the request. */
export async function deleteAccount(context: Context, { userId, email }: Caller): Promise<void> {
  await context.db.transaction(async (tx) => {
    const emailHash = await holdAddress(context, tx, email);
    const closed = await tx
      .update(users)
      .set({ status: 'deleting', email: null, suspendedUntil: null })
      .where(and(eq(users.id, userId), ne(users.status, 'deleting')))
      .returning({ id: users.id });
    if (closed.length === 0) return;
    await tx.delete(tokens).where(eq(tokens.userId, userId));
    await tx.insert(deletions).values({ userId, emailHash, requestedAt: context.clock.now() });
  });
  await context.bus.publish('user:changed', { userId });
  void context.jobs.run(ERASURE_JOB);
}

async function erase(
  context: Context,
  { userId, requestedAt }: typeof deletions.$inferSelect,
): Promise<void> {
  const startedAt = context.clock.now();
  for (const part of context.personalData.toReversed()) await part.erase(userId);
  if (startedAt.getTime() - requestedAt.getTime() >= SETTLES_AFTER_MS) {
    await context.db.update(deletions).set({ erasedAt: startedAt }).where(eq(deletions.userId, userId));
  }
}

/** Erases from the start each account whose erasure has not finished, and forgets addresses on day 30. */
export async function eraseDeletedAccounts(context: Context): Promise<void> {
  const { db, clock, log } = context;
  for (const deletion of await db.select().from(deletions).where(isNull(deletions.erasedAt))) {
    await erase(context, deletion).catch((err: unknown) =>
      log.error({ err, userId: deletion.userId }, 'An erasure failed and will be tried again'),
    );
  }
  const lapsedAt = new Date(clock.now().getTime() - ADDRESS_REFUSED_MS);
  await db.delete(deletions).where(and(isNotNull(deletions.erasedAt), lte(deletions.requestedAt, lapsedAt)));
}

/** When the user asked for deletion, if that was in the last 30 days or their erasure is unfinished. */
export async function deletedAt(db: Database, userId: string): Promise<Date | undefined> {
  const [deletion] = await db.select().from(deletions).where(eq(deletions.userId, userId));
  return deletion?.requestedAt;
}
