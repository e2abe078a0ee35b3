import { addDays } from './days';

export interface Streak {
  current: number;
  longest: number;
  lastGoalDate: string | null;
}

/** The streak that follows from the days on which the goal was met, given in any order. */
export function streakFrom(metDays: readonly string[]): Streak {
  let streak: Streak = { current: 0, longest: 0, lastGoalDate: null };
  for (const day of [...new Set(metDays)].sort()) {
    const current = streak.lastGoalDate === addDays(day, -1) ? streak.current + 1 : 1;
    streak = { current, longest: Math.max(streak.longest, current), lastGoalDate: day };
  }
  return streak;
}

/** The streak as people see it: 0 once a whole day has been missed. */
export function shownStreak(streak: Pick<Streak, 'current' | 'lastGoalDate'>, today: string): number {
  return streak.lastGoalDate !== null && streak.lastGoalDate >= addDays(today, -1) ? streak.current : 0;
}
