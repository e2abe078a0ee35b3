import { randomUUID } from 'node:crypto';
import { Refusal } from '@sle/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { wasDeleted } from './deletion';
import type { SignUpPolicy } from './sign-up-policy';
import { tokens, users } from './tables';
import { issueToken } from './tokens';

/**
 * Signs in the owner of an address that has just been proven, making their account if it is new.
 * Refusals come only after that proof, so that nobody else learns whether the address has an account.
 */
export function signIn(
  context: Context,
  email: string,
  maySignUp: SignUpPolicy,
): Promise<{ token: string; onboarded: boolean }> {
  return context.db.transaction(async (tx) => {
    if (await wasDeleted(context, tx, email))
      throw new Refusal('account_deleted', 'This account was deleted');
    const [known] = await tx.select().from(users).where(eq(users.email, email));
    if (!known && !maySignUp(email)) {
      throw new Refusal('forbidden', 'This server takes new accounts only from addresses that it lists', {
        reason: 'sign_up_closed',
      });
    }
    const user = known ?? { id: randomUUID(), email, adultYear: null, createdAt: context.clock.now() };
    if (!known) await tx.insert(users).values(user);
    return { token: await issueToken({ ...context, db: tx }, user.id), onboarded: user.adultYear !== null };
  });
}

/** The key is the token's stored hash, from which the token cannot be found. An unknown key changes nothing. */
export async function revokeByKey({ db, bus }: Context, signOutKey: string): Promise<void> {
  const [revoked] = await db.delete(tokens).where(eq(tokens.hash, signOutKey)).returning();
  if (revoked) await bus.publish('user:changed', { userId: revoked.userId });
}
