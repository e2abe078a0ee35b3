import { addDays, localDateAt } from '@sle/core';
import { and, eq, gte } from 'drizzle-orm';
import { utcOffsetIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { profiles } from '../people/tables';
import { meetGoals } from './record';
import { practiceDays } from './tables';

/** Marks today as met when the goal has been lowered to what is already done. Earlier days stay as they were. */
export async function recheckTodaysGoal({ db, clock }: Context, userId: string): Promise<void> {
  const now = clock.now();
  const reached = await db
    .select({ userId: practiceDays.userId, day: practiceDays.localDate, timezone: profiles.timezone })
    .from(practiceDays)
    .innerJoin(profiles, eq(profiles.userId, practiceDays.userId))
    .where(
      and(
        eq(practiceDays.userId, userId),
        gte(practiceDays.localDate, addDays(localDateAt(now, 0), -1)),
        eq(practiceDays.goalMet, false),
        gte(practiceDays.actions, profiles.dailyGoal),
      ),
    );
  const today = reached.filter(({ day, timezone }) => day === localDateAt(now, utcOffsetIn(timezone, now)));
  if (today.length > 0) await db.transaction((tx) => meetGoals(tx, today));
}
