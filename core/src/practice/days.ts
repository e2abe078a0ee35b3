export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Every message asks for its day, which is nearly always the one before's, and formatting a date is slow.
let latest = { day: 0, date: '1970-01-01' };

/** The YYYY-MM-DD date at a moment, in a place that many minutes ahead of UTC. */
export function localDateAt(time: Date, utcOffsetMinutes: number): string {
  const day = Math.floor((time.getTime() + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
  if (day !== latest.day) latest = { day, date: new Date(day * DAY_MS).toISOString().slice(0, 10) };
  return latest.date;
}

export function addDays(localDate: string, days: number): string {
  return localDateAt(new Date(Date.parse(localDate) + days * DAY_MS), 0);
}

/** The seven dates that end with this one. */
export function weekEnding(localDate: string): string[] {
  return Array.from({ length: 7 }, (_, index) => addDays(localDate, index - 6));
}
