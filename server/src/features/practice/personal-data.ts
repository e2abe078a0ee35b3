import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { PersonalData } from '../../platform/user-content';
import { practiceDays, streaks } from './tables';

export function practiceData({ db }: Context): PersonalData {
  return {
    async export(userId) {
      const [streak] = await db.select().from(streaks).where(eq(streaks.userId, userId));
      const days = await db
        .select()
        .from(practiceDays)
        .where(eq(practiceDays.userId, userId))
        .orderBy(practiceDays.localDate);
      return { streak: streak ?? null, practiceDays: days };
    },
    async erase(userId) {
      await db.delete(practiceDays).where(eq(practiceDays.userId, userId));
      await db.delete(streaks).where(eq(streaks.userId, userId));
    },
  };
}
