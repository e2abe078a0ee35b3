import {
  matchPoints,
  primaryLanguage,
  RECENTLY_ACTIVE_MS,
  type DiscoverQuery,
  type LanguageKind,
  type MatchTerms,
} from '@sle/core';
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
  filters: Pick<DiscoverQuery, 'lang' | 'learnsMine' | 'level' | 'interest'>;
  /** Who is online, when only they are wanted. */
  online?: readonly string[];
  after?: Rank;
  limit: number;
}

// Operators on the JSON itself cost far less for each profile than a subquery over its elements.
function countTrue(conditions: SQL[]): SQL<number> {
  return sql`(${sql.join([sql`0`, ...conditions.map((condition) => sql`(${condition})::int`)], sql` + `)})`;
}

/** Whether a profile lists a language of a kind, with this primary code and at these levels where given. */
function listsLanguage(kind: LanguageKind, code?: string, levels?: readonly string[]): SQL {
  const quote = JSON.stringify;
  const tests = [
    `@.kind == ${quote(kind)}`,
    code && `@.langCode == ${quote(code)} || @.langCode starts with ${quote(`${code}-`)}`,
    levels?.map((level) => `@.level == ${quote(level)}`).join(' || '),
  ];
  const path = `$[*] ? (${tests.flatMap((test) => (test ? `(${test})` : [])).join(' && ')})`;
  return sql`${profiles.languages} @? ${path}::jsonpath`;
}

function countLanguages(
  kind: LanguageKind,
  codes?: readonly string[],
  levels?: readonly string[],
): SQL<number> {
  return countTrue([...new Set(codes ?? [undefined])].map((code) => listsLanguage(kind, code, levels)));
}

function countInterests(interests: readonly string[]): SQL<number> {
  return countTrue([...new Set(interests)].map((interest) => sql`${profiles.interests} ? ${interest}::text`));
}

function passesFilters({
  filters: { lang, learnsMine, level: levels, interest: interests },
  online,
  terms,
}: Search): SQL | undefined {
  const learning = learnsMine === 'true' ? terms.speaks : undefined;
  return and(
    lang ? sql`${countLanguages('speaks', [primaryLanguage(lang)])} > 0` : undefined,
    learning || levels?.length ? sql`${countLanguages('learning', learning, levels)} > 0` : undefined,
    interests?.length ? sql`${countInterests(interests)} > 0` : undefined,
    online && sql`not ${profiles.hidesPresence} and ${profiles.userId} = any(${arrayOf('uuid', online)})`,
  );
}

// Someone who hides their presence ranks as never active, or the order and the cursor would show it.
const shownActivity = sql`(case when ${profiles.hidesPresence} then 'epoch'::timestamptz else ${profiles.lastActiveAt} end)`;

/** `matchScore` in SQL. */
function scoreFor({ speaks, learning, interests }: MatchTerms, asOf: Date): SQL<number> {
  const activeSince = new Date(asOf.getTime() - RECENTLY_ACTIVE_MS).toISOString();
  return sql`(
    ${matchPoints.language}::int * (${countLanguages('speaks', learning)} + ${countLanguages('learning', speaks)})
    + ${matchPoints.interest}::int * ${countInterests(interests)}
    + ${matchPoints.recentlyActive}::int * (${shownActivity} >= ${activeSince}::timestamptz)::int
  )::int`;
}

/** The next people in the viewer's order. It scores every eligible profile. */
export async function rankPeople(db: Database, search: Search): Promise<Rank[]> {
  const { viewerId, terms, asOf, now, after, limit } = search;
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
        passesFilters(search),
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
