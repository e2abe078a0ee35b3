import { Refusal } from '@sle/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/db';
import { notFound } from '../../platform/failures';
import { withinReach } from '../people/reach';
import { conversationMembers as members } from './tables';

/** SQL: the user's own row in a conversation. */
export function memberRow(userId: string, conversationId: string): SQL | undefined {
  return and(eq(members.userId, userId), eq(members.conversationId, conversationId));
}

export async function requireMember(db: Database, userId: string, conversationId: string): Promise<void> {
  if ((await db.$count(members, memberRow(userId, conversationId))) === 0) throw notFound('conversation');
}

/** The id of the other member, provided that the user may write to them. */
export async function reachablePartner(
  db: Database,
  userId: string,
  conversationId: string,
  now: Date,
): Promise<string> {
  const [row] = await db
    .select({ partnerId: members.partnerId, reachable: withinReach(userId, members.partnerId, now) })
    .from(members)
    .where(memberRow(userId, conversationId));
  if (!row) throw notFound('conversation');
  if (!row.reachable) throw new Refusal('unreachable', 'You can no longer write in this conversation');
  return row.partnerId;
}
