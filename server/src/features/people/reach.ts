import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../platform/db';
import { inGoodStanding } from '../accounts/standing';

/** A user's id: a value, a placeholder, or a table-qualified column of the surrounding query. */
type UserId = string | SQLWrapper;

const standingOf = (alias: string, now: Date | SQLWrapper): SQL =>
  inGoodStanding(
    { status: sql.raw(`${alias}.status`), suspendedUntil: sql.raw(`${alias}.suspended_until`) },
    now,
  );

/** SQL: whether the first has blocked the second. */
export function hasBlocked(blocker: UserId, blocked: UserId): SQL<boolean> {
  return sql`exists (select from blocks reach_block where reach_block.blocker_id = ${blocker} and reach_block.blocked_id = ${blocked})`;
}

/** SQL: whether either had blocked the other before that time, and still does. */
export function blockedBefore(a: UserId, b: UserId, time: SQLWrapper): SQL<boolean> {
  return sql`exists (select from blocks earlier where earlier.created_at < ${time}
    and (earlier.blocker_id, earlier.blocked_id) in ((${a}::uuid, ${b}::uuid), (${b}::uuid, ${a}::uuid)))`;
}

/**
 * SQL: the one rule for whether two people may meet. Both have a profile and are in good standing,
 * they are in the same age group, and neither has blocked the other. It is symmetric.
 * Without `offset 0`, a plan made while there are few users works it out for every pair of them.
 */
export function withinReach(a: UserId, b: UserId, now: Date | SQLWrapper): SQL<boolean> {
  const year = sql`extract(year from ${now instanceof Date ? now.toISOString() : now}::timestamptz at time zone 'UTC')::int`;
  return sql`exists (
    select from users reach_a, users reach_b
    where reach_a.id = ${a} and reach_b.id = ${b}
      and (reach_a.adult_year <= ${year}) = (reach_b.adult_year <= ${year})
      and ${standingOf('reach_a', now)} and ${standingOf('reach_b', now)}
      and not ${hasBlocked(sql`reach_a.id`, sql`reach_b.id`)}
      and not ${hasBlocked(sql`reach_b.id`, sql`reach_a.id`)}
    offset 0
  )`;
}

export async function mayReach(db: Database, a: string, b: string, now: Date): Promise<boolean> {
  const { rows } = await db.execute<{ allowed: boolean }>(sql`select ${withinReach(a, b, now)} as allowed`);
  return rows[0]?.allowed ?? false;
}
