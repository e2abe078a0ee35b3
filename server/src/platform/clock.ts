import { tzOffset } from '@date-fns/tz';

/** The server's only source of time. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

const QUARTER_HOUR_MS = 15 * 60_000;
const offsets = new Map<string, { quarter: number; minutes: number }>();

/** Minutes ahead of UTC. Zones change offset only on a quarter hour, so the last answer is reused. */
export function utcOffsetIn(timezone: string, time: Date): number {
  const quarter = Math.floor(time.getTime() / QUARTER_HOUR_MS);
  const zone = timezone.toLowerCase();
  const known = offsets.get(zone);
  if (known?.quarter === quarter) return known.minutes;
  const minutes = tzOffset(zone, time);
  offsets.set(zone, { quarter, minutes });
  return minutes;
}
