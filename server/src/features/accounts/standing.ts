import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** SQL: whether an account is neither being deleted nor under a suspension that still lasts. */
export function inGoodStanding(
  user: { status: SQLWrapper; suspendedUntil: SQLWrapper },
  now: Date | SQLWrapper,
): SQL<boolean> {
  const moment = now instanceof Date ? now.toISOString() : now;
  return sql`(${user.status} = 'active' or (${user.status} = 'suspended' and coalesce(${user.suspendedUntil} <= ${moment}::timestamptz, false)))`;
}
