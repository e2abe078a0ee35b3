const HOURS_AWAKE = 16;

/** The whole hours in a day when both are up, taking everyone to keep the same hours by their own clock. */
export function sharedWakingHours(utcOffsetMinutes: number, otherUtcOffsetMinutes: number): number {
  const apart = (Math.abs(utcOffsetMinutes - otherUtcOffsetMinutes) / 60) % 24;
  // One person's day can overlap both the other's same day and their next.
  return Math.floor(Math.max(0, HOURS_AWAKE - apart) + Math.max(0, HOURS_AWAKE - (24 - apart)));
}
