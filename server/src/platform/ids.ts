import { randomUUID } from 'node:crypto';

/**
 * A version 7 UUID, which starts with its time. New rows then share the last page of their index,
 * however large the table. Node 20 makes none, and the `uuid` package takes several times as long.
 */
export function timeOrderedId(now: Date): string {
  const time = now.getTime().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
