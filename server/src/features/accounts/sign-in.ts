import { randomUUID } from 'node:crypto';
import { Refusal } from '@sle/core';
import type { Context } from '../../platform/context';
import { users } from './tables';
import { issueToken } from './tokens';

/** Signs in the owner of an address that has just been proven, making their account if it is new. */
export async function signIn(
  context: Context,
  email: string,
): Promise<{ token: string; onboarded: boolean }> {
  const [user] = await context.db
    .insert(users)
    .values({ id: randomUUID(), email, createdAt: context.clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  if (!user || user.status === 'deleting') throw new Refusal('account_deleted', 'This account was deleted');
  return { token: await issueToken(context, user.id), onboarded: user.adultYear !== null };
}
