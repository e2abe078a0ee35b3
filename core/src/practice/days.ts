export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The YYYY-MM-DD date at a moment, in a place that many minutes ahead of UTC. */
export function localDateAt(time: Date, utcOffsetMinutes: number): string {
  return new Date(time.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

export function addDays(localDate: string, days: number): string {
  return localDateAt(new Date(Date.parse(localDate) + days * DAY_MS), 0);
}

/** The seven dates that end with this one. */
export function weekEnding(localDate: string): string[] {
  return Array.from({ length: 7 }, (_, index) => addDays(localDate, index - 6));
}
