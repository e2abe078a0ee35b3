import { eq, sql } from 'drizzle-orm';
import type { Member } from '../../platform/caller';
import { utcOffsetIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { takeTurns, type Database } from '../../platform/db';
import { notFound } from '../../platform/failures';
import { recordActions } from '../practice/record';
import { conversations } from './tables';

/** A transaction that no other chat write by this user overlaps, on any node. */
export function inTurn<Result>(
  { db, clock }: Context,
  userId: string,
  work: (tx: Database, now: Date) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await takeTurns(tx, `chat ${userId}`);
    return work(tx, clock.now());
  });
}

/** Takes the conversation's next revision, and for a message its next `seq`. */
export async function advance(
  tx: Database,
  conversationId: string,
  by: 'message' | 'correction',
  now: Date,
): Promise<{ seq: number; rev: number }> {
  const [position] = await tx
    .update(conversations)
    .set({
      rev: sql`${conversations.rev} + 1`,
      lastSeq: by === 'message' ? sql`${conversations.lastSeq} + 1` : undefined,
      activeAt: now,
    })
    .where(eq(conversations.id, conversationId))
    .returning({ seq: conversations.lastSeq, rev: conversations.rev });
  if (!position) throw notFound('conversation');
  return position;
}

/** Counts a message or correction on the day when it was written. */
export function countAsPractice(
  tx: Database,
  { userId, membership }: Member,
  input: { queuedAt?: string; utcOffsetMinutes?: number },
  now: Date,
): Promise<void> {
  const at = new Date(Math.min(input.queuedAt ? Date.parse(input.queuedAt) : Infinity, now.getTime()));
  const utcOffsetMinutes = input.utcOffsetMinutes ?? utcOffsetIn(membership.timezone, at);
  return recordActions(tx, [{ userId, at, utcOffsetMinutes }], now);
}
