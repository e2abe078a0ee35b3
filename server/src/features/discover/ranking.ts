import { matchPoints, RECENTLY_ACTIVE_MS, type LanguageKind, type MatchTerms } from '@sle/core';
import { and, asc, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import { arrayOf, type Database } from '../../platform/db';
import { withinReach } from '../people/reach';
import { profiles } from '../people/tables';

/** A place in the order. */
export interface Rank {
  score: number;
  activeAt: string;
  userId: string;
}

interface Search {
  viewerId: string;
  terms: MatchTerms;
  /** When the scroll began, which is the moment that scores are for. */
  asOf: Date;
  now: Date;
  /** A primary subtag that they must speak. */
  speaking?: string;
  /** Who is online, when only they are wanted. */
  online?: readonly string[];
  after?: Rank;
  limit: number;
}

function countLanguages(kind: LanguageKind, codes: readonly string[]): SQL<number> {
  const code = sql`split_part(listed->>'langCode', '-', 1)`;
  return sql`(
    select count(distinct ${code}) from jsonb_array_elements(${profiles.languages}) listed
    where listed->>'kind' = ${kind} and ${code} = any(${arrayOf('text', codes)})
  )`;
}

// Someone who hides their presence ranks as never active, or the order and the cursor would show it.
const shownActivity = sql`(case when ${profiles.hidesPresence} then 'epoch'::timestamptz else ${profiles.lastActiveAt} end)`;

/** `matchScore` in SQL. */
function scoreFor({ speaks, learning, interests }: MatchTerms, asOf: Date): SQL<number> {
  const activeSince = new Date(asOf.getTime() - RECENTLY_ACTIVE_MS).toISOString();
  const sharedInterests = sql`(
    select count(*) from jsonb_array_elements_text(${profiles.interests}) interest
    where interest = any(${arrayOf('text', interests)})
  )`;
  return sql`(
    ${matchPoints.language}::int * (${countLanguages('speaks', learning)} + ${countLanguages('learning', speaks)})
    + ${matchPoints.interest}::int * ${sharedInterests}
    + ${matchPoints.recentlyActive}::int * (${shownActivity} >= ${activeSince}::timestamptz)::int
  )::int`;
}

/** The next people in the viewer's order. It scores every eligible profile. */
export async function rankPeople(db: Database, search: Search): Promise<Rank[]> {
  const { viewerId, terms, asOf, now, speaking, online, after, limit } = search;
  const scored = db
    .select({
      userId: profiles.userId,
      score: scoreFor(terms, asOf).as('score'),
      activeAt: sql`${shownActivity}`.mapWith(profiles.lastActiveAt).as('active_at'),
    })
    .from(profiles)
    .where(
      and(
        ne(profiles.userId, viewerId),
        eq(profiles.hiddenFromDiscover, false),
        withinReach(viewerId, profiles.userId, now),
        speaking ? sql`${countLanguages('speaks', [speaking])} > 0` : undefined,
        online && sql`not ${profiles.hidesPresence} and ${profiles.userId} = any(${arrayOf('uuid', online)})`,
        after && sql`coalesce(${profiles.rankEditedAt} <= ${asOf.toISOString()}::timestamptz, true)`,
      ),
    )
    .as('scored');

  // Ids ascend while the rest descends, so they change sides in the comparison.
  const rows = await db
    .select()
    .from(scored)
    .where(
      after &&
        sql`(${scored.score}, ${scored.activeAt}, ${after.userId}::uuid)
          < (${after.score}::int, ${after.activeAt}::timestamptz, ${scored.userId})`,
    )
    .orderBy(desc(scored.score), desc(scored.activeAt), asc(scored.userId))
    .limit(limit);
  return rows.map((row) => ({ ...row, activeAt: row.activeAt.toISOString() }));
}
