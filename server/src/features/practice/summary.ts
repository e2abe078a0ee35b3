import { localDateAt, shownStreak, type PracticeSummary } from '@sle/core';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../../platform/caller';
import { utcOffsetIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/failures';
import { countDue } from '../expressions/due';
import { profiles } from '../people/tables';
import { practiceDays, streaks } from './tables';

export async function readSummary(
  { db, clock }: Context,
  { userId, membership }: Member,
): Promise<PracticeSummary> {
  const now = clock.now();
  const localDate = localDateAt(now, utcOffsetIn(membership.timezone, now));
  const [row] = await db
    .select({ dailyGoal: profiles.dailyGoal, today: practiceDays, streak: streaks })
    .from(profiles)
    .leftJoin(
      practiceDays,
      and(eq(practiceDays.userId, profiles.userId), eq(practiceDays.localDate, localDate)),
    )
    .leftJoin(streaks, eq(streaks.userId, profiles.userId))
    .where(eq(profiles.userId, userId));
  if (!row) throw notFound('profile');
  const { dailyGoal, today, streak } = row;
  const { dueCount } = await countDue(db, userId, now);
  return {
    localDate,
    actions: today?.actions ?? 0,
    dailyGoal,
    goalMet: today?.goalMet ?? false,
    streak: { current: streak ? shownStreak(streak, localDate) : 0, longest: streak?.longest ?? 0 },
    dueCount,
  };
}
