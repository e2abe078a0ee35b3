import { DAY_MS } from '@sle/core';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db';
import { memberRow } from './membership';
import { conversationMembers as members, conversations, corrections, messages } from './tables';
import { lockConversation } from './writing';

// The SQL here is over a member joined to the conversation.

const isOpener = eq(members.userId, conversations.openerId);

/** Follows `from`: the partner's corrections since the member last read to the end. */
export const unreadCorrections = sql`${corrections} unread
  where unread.conversation_id = ${members.conversationId} and unread.rev > ${members.readRev}
    and unread.author_id <> ${members.userId} and not unread.hidden`;

const fromMarks = sql`(select count(*) from ${messages} unread
    where unread.conversation_id = ${members.conversationId} and unread.seq > ${members.readSeq}
      and unread.sender_id <> ${members.userId} and unread.state = 'sent')
  + (select count(*) from ${unreadCorrections})`;

/** The partner's messages and corrections after the member's marks. */
export const afterMarks = sql`coalesce(
  case when ${isOpener} then ${conversations.openerUnread} else ${conversations.inviteeUnread} end, ${fromMarks})`;

/**
 * Sets the members' counters from their marks; the conversation must be locked. A send adds to a
 * counter, and every other change recounts, so that there is no subtraction to get wrong.
 */
export async function recountUnread(
  tx: Database,
  conversationId: string,
  userIds: readonly string[],
): Promise<void> {
  for (const userId of userIds) {
    await tx
      .update(conversations)
      .set({
        openerUnread: sql`case when ${isOpener} then ${fromMarks} else ${conversations.openerUnread} end`,
        inviteeUnread: sql`case when ${isOpener} then ${conversations.inviteeUnread} else ${fromMarks} end`,
      })
      .from(members)
      .where(and(eq(conversations.id, conversationId), memberRow(userId, conversationId)));
  }
}

export const COUNTING_JOB = 'count unread';

/** Gives counters to the conversations that were stored without them. */
export function countOlderConversations({ db, jobs }: Context): void {
  jobs.onOneNode(COUNTING_JOB, DAY_MS, async () => {
    const uncounted = await db
      .select({ id: conversations.id, pair: conversations.pair })
      .from(conversations)
      .where(or(isNull(conversations.openerUnread), isNull(conversations.inviteeUnread)));
    for (const { id, pair } of uncounted) {
      await db.transaction(async (tx) => {
        await lockConversation(tx, id);
        await recountUnread(tx, id, pair.split(' '));
      });
    }
  });
}
