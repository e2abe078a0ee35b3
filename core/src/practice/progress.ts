import { addDays, DAY_MS, weekEnding } from './days';
import type { PracticeDay, PracticeSummary } from './routes';
import { shownStreak } from './streak';

export type Progress = Omit<PracticeSummary, 'dueCount' | 'latestRun'>;

/** What a device knows of its user's practice. */
export interface PracticeKnowledge {
  /** The server's latest answer, which may hold any part of `since`. */
  newest: PracticeSummary;
  /** Its latest answer that is known to hold none of `since`. */
  settled: PracticeSummary | undefined;
  /** How many actions the device has done since `settled`, by date, whether or not they have synced. */
  since: Readonly<Record<string, number>>;
}

function dayIn(summary: PracticeSummary | undefined, localDate: string): PracticeDay {
  return (
    summary?.week.find((day) => day.localDate === localDate) ?? { localDate, actions: 0, goalMet: false }
  );
}

function runEndingOn(last: string, metDates: string[], { latestRun }: PracticeSummary): number {
  const knownStart = latestRun && addDays(latestRun.endsOn, 1 - latestRun.length);
  for (let day = last; ; day = addDays(day, -1)) {
    if (knownStart && day >= knownStart && day <= latestRun.endsOn) day = knownStart;
    else if (!metDates.includes(day)) return (Date.parse(last) - Date.parse(day)) / DAY_MS;
  }
}

/**
 * The progress to show today. The server's newest count and the settled count plus the device's own
 * are each at most the truth, so the greater of them misses no local work and counts nothing twice.
 */
export function progressOn(today: string, { newest, settled, since }: PracticeKnowledge): Progress {
  const { dailyGoal, latestRun } = newest;
  function dayOn(localDate: string): PracticeDay {
    const known = dayIn(newest, localDate);
    const done = since[localDate];
    if (!done) return known;
    const actions = Math.max(known.actions, dayIn(settled, localDate).actions + done);
    return { localDate, actions, goalMet: known.goalMet || actions >= dailyGoal };
  }

  const week = weekEnding(today).map(dayOn);
  const metDates = [...newest.week, ...week, dayOn(addDays(today, -7))]
    .flatMap(({ localDate, goalMet }) => (goalMet ? localDate : []))
    .concat(latestRun?.endsOn ?? [])
    .sort();
  const runs = metDates.map((date) => runEndingOn(date, metDates, newest));
  const streak = {
    current: shownStreak({ current: runs.at(-1) ?? 0, lastGoalDate: metDates.at(-1) ?? null }, today),
    longest: Math.max(newest.streak.longest, ...runs),
  };
  return { ...dayOn(today), dailyGoal, streak, week };
}
