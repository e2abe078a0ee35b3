import { Refusal } from '@sle/core';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../platform/db';
import { perDatabase } from '../../platform/db/statement';
import { notFound } from '../../platform/failures';
import { withinReach } from '../people/reach';
import { conversationMembers as members, conversations } from './tables';

/** An id: a value, a placeholder, or a column of the surrounding query. */
export type Id = string | SQLWrapper;

/** SQL: the user's own row in a conversation. */
export function memberRow(userId: Id, conversationId: Id): SQL | undefined {
  return and(eq(members.userId, userId), eq(members.conversationId, conversationId));
}

export function unreachable(): Refusal {
  return new Refusal('unreachable', 'You can no longer write in this conversation');
}

const positionQuery = perDatabase((db) =>
  db
    .select({ lastSeq: conversations.lastSeq, rev: conversations.rev })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversationId))
    .where(memberRow(sql.placeholder('userId'), sql.placeholder('conversationId')))
    .prepare('position of conversation'),
);

/** How far the conversation has come, provided that it is one of the user's. */
export async function requireMember(
  db: Database,
  userId: string,
  conversationId: string,
): Promise<{ lastSeq: number; rev: number }> {
  const [position] = await positionQuery(db).execute({ userId, conversationId });
  if (!position) throw notFound('conversation');
  return position;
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
  if (!row.reachable) throw unreachable();
  return row.partnerId;
}
