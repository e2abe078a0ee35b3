import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { hasBlocked } from '../people/reach';
import { memberRow } from './membership';
import { conversationMembers as members, conversations, corrections, messages } from './tables';

/** SQL, over a member joined to the conversation: whether they have blocked its other member. */
export const blockedPartner = hasBlocked(members.userId, members.partnerId);

/** SQL, over a member joined to the conversation. It is counted from the marks, so it cannot drift. */
export const unreadCount = sql<number>`(case when ${members.readRev} = ${conversations.rev} or ${blockedPartner} then 0 else
  (select count(*) from ${messages} unread
    where unread.conversation_id = ${members.conversationId} and unread.seq > ${members.readSeq}
      and unread.sender_id = ${members.partnerId} and unread.state = 'sent')
  + (select count(*) from ${corrections} unread
    where unread.conversation_id = ${members.conversationId} and unread.rev > ${members.readRev}
      and unread.author_id = ${members.partnerId})
  end)::int`;

export async function totalUnread({ db }: Context, userId: string): Promise<number> {
  const [row] = await db
    .select({ total: sql<number | null>`sum(${unreadCount})::int` })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversationId))
    .where(eq(members.userId, userId));
  return row?.total ?? 0;
}

/** Moves the mark forward, never past the newest message, and tells the user's devices if it moved. */
export async function markRead(
  { db, sockets }: Context,
  userId: string,
  conversationId: string,
  seq: number,
): Promise<void> {
  const upTo = sql`least(${seq}::bigint, ${conversations.lastSeq})`;
  const readSeq = sql`greatest(${members.readSeq}, ${upTo})`;
  const readRev = sql`greatest(${members.readRev}, case when ${upTo} = ${conversations.lastSeq} then ${conversations.rev} end)`;
  const moved = await db
    .update(members)
    .set({ readSeq, readRev })
    .from(conversations)
    .where(
      and(
        memberRow(userId, conversationId),
        eq(conversations.id, members.conversationId),
        sql`(${readSeq} > ${members.readSeq} or ${readRev} > ${members.readRev})`,
      ),
    )
    .returning({ readSeq: members.readSeq });
  if (moved.length > 0) sockets.send([userId], 'conversation:changed', { conversationId });
}
