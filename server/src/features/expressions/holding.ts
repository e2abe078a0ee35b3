import { DAY_MS, holdingLimits, type Expression, type Holding, type Recall } from '@sle/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { arrayOf, type Database } from '../../platform/db';
import { openCollection } from './collection';
import { inIndexOrder, learnedCards, newCards } from './due';
import { languageOfRow, ownedBy, toExpression } from './rows';
import { cardTallies, expressions } from './tables';

async function recallOf(tx: Database, userId: string, now: Date): Promise<Recall> {
  const since = new Date(now.getTime() - holdingLimits.recallDays * DAY_MS).toISOString();
  const { rows } = await tx.execute<Recall>(sql`
    select count(*)::int as graded, (count(*) filter (where grade <> 'again'))::int as remembered
    from (
      select grade from reviews where applied_for = ${userId} and reviewed_at > ${since}::timestamptz
      order by reviewed_at desc limit ${holdingLimits.recallGrades}
    ) recent`);
  return rows[0] ?? { graded: 0, remembered: 0 };
}

async function contentsOf(tx: Database, userId: string, now: Date): Promise<Holding['contents']> {
  const { language, dueTime, cards } = cardTallies;
  const tallies = await tx
    .select({ language, dueTime, cards })
    .from(cardTallies)
    .where(eq(cardTallies.userId, userId));
  const languages = [...new Set(tallies.map((tally) => tally.language))];

  const first = ({ where, order }: typeof newCards, limit: number, also: SQL = sql`true`): SQL => sql`(
    select id, revision, interval_days > 0 and due_at > ${now.toISOString()}::timestamptz as later
    from expressions where ${ownedBy(userId)} and ${where} and ${also} order by ${order} limit ${limit})`;
  const firstOfEachLanguage = (half: typeof newCards): SQL => sql`(
    select cards.* from unnest(${arrayOf('text', languages.length > 1 ? languages : [])}) as language,
      lateral ${first(half, holdingLimits.perLanguage, sql`${languageOfRow} = language`)} cards)`;
  const parts = [
    ...[learnedCards, newCards].map((half) => first(half, holdingLimits.cards)),
    ...[learnedCards, newCards].map(firstOfEachLanguage),
    first({ where: sql`true`, order: sql`position desc` }, holdingLimits.newest),
  ];
  // One value, which the drivers read several times faster than as many rows.
  const { rows } = await tx.execute<{ held: string }>(sql`
    select concat_ws(',',
      string_agg('["' || id || '",' || revision || ']', ',') filter (where not later),
      string_agg('["' || id || '",' || revision || ']', ',') filter (where later)) as held
    from (${sql.join(parts, sql` union all `)}) parts`);
  const held = new Map(JSON.parse(`[${rows[0]?.held ?? ''}]`) as [string, number][]);
  return { ids: [...held.keys()], revisions: [...held.values()], tallies };
}

/** The revision is read first, so a change that lands meanwhile makes the device ask again. */
export async function describeHolding(
  { db, clock }: Context,
  userId: string,
  known?: number,
): Promise<Holding> {
  const now = clock.now();
  const revision = await openCollection(db, userId, now);
  return inIndexOrder(db, async (tx) => ({
    revision,
    recall: await recallOf(tx, userId, now),
    contents: revision === known ? null : await contentsOf(tx, userId, now),
  }));
}

export async function lookUp(db: Database, userId: string, ids: string[]): Promise<{ items: Expression[] }> {
  const rows = await db
    .select()
    .from(expressions)
    .where(sql`${expressions.id} = any(${arrayOf('uuid', ids)})`);
  return { items: rows.filter((row) => row.userId === userId && !row.deletedAt).map(toExpression) };
}
