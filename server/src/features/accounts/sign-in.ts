import { randomUUID } from 'node:crypto';
import { Refusal } from '@sle/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { SignUpPolicy } from './sign-up-policy';
import { users } from './tables';
import { issueToken } from './tokens';

/** Signs in the owner of an address that has just been proven, making their account if it is new. */
export async function signIn(
  context: Context,
  email: string,
  maySignUp: SignUpPolicy,
): Promise<{ token: string; onboarded: boolean }> {
  // Refused only once the address is proven, so that nobody else learns whether it has an account.
  if (!maySignUp(email) && (await context.db.$count(users, eq(users.email, email))) === 0) {
    throw new Refusal('forbidden', 'This server takes new accounts only from addresses that it lists', {
      reason: 'sign_up_closed',
    });
  }
  const [user] = await context.db
    .insert(users)
    .values({ id: randomUUID(), email, createdAt: context.clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  if (!user || user.status === 'deleting') throw new Refusal('account_deleted', 'This account was deleted');
  return { token: await issueToken(context, user.id), onboarded: user.adultYear !== null };
}
