import { localDateAt } from '@sle/core';
import { and, eq, gte } from 'drizzle-orm';
import { utcOffsetIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { profiles } from '../people/tables';
import { rebuildStreaks } from './record';
import { practiceDays } from './tables';

/** Marks today as met when the goal has been lowered to what is already done. Earlier days stay as they were. */
export async function recheckTodaysGoal({ db, clock }: Context, userId: string): Promise<void> {
  const [profile] = await db.select().from(profiles).where(eq(profiles.userId, userId));
  if (!profile) return;
  const now = clock.now();
  await db.transaction(async (tx) => {
    const met = await tx
      .update(practiceDays)
      .set({ goalMet: true })
      .where(
        and(
          eq(practiceDays.userId, userId),
          eq(practiceDays.localDate, localDateAt(now, utcOffsetIn(profile.timezone, now))),
          eq(practiceDays.goalMet, false),
          gte(practiceDays.actions, profile.dailyGoal),
        ),
      )
      .returning();
    if (met.length > 0) await rebuildStreaks(tx, [userId]);
  });
}
