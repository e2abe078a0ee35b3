import { DAY_MS } from '@sle/core';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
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

const unreadMessages = sql`${messages} unread
  where unread.conversation_id = ${members.conversationId} and unread.seq > ${members.readSeq}
    and unread.sender_id <> ${members.userId} and unread.state = 'sent'`;

const fromMarks = sql`(select count(*) from ${unreadMessages}) + (select count(*) from ${unreadCorrections})`;

const counter = sql`case when ${isOpener} then ${conversations.openerUnread} else ${conversations.inviteeUnread} end`;

/** The partner's messages and corrections after the member's marks. */
export const afterMarks = sql`coalesce(${counter}, ${fromMarks})`;

async function setCounter(tx: Database, conversationId: string, userId: string, count: SQL): Promise<void> {
  await tx
    .update(conversations)
    .set({
      openerUnread: sql`case when ${isOpener} then ${count} else ${conversations.openerUnread} end`,
      inviteeUnread: sql`case when ${isOpener} then ${conversations.inviteeUnread} else ${count} end`,
    })
    .from(members)
    .where(and(eq(conversations.id, conversationId), memberRow(userId, conversationId)));
}

/** Sets the members' counters from their marks. The conversation must be locked. */
export async function recountUnread(
  tx: Database,
  conversationId: string,
  userIds: readonly string[],
): Promise<void> {
  for (const userId of userIds) await setCounter(tx, conversationId, userId, fromMarks);
}

/** Counts a new correction for the member who receives it. The conversation must be locked. */
export function countOneMore(tx: Database, conversationId: string, userId: string): Promise<void> {
  return setCounter(tx, conversationId, userId, sql`${counter} + 1`);
}

/**
 * Call under the conversation's lock, before the mark moves to `seq`. It counts only the messages
 * passed, so a step through a long backlog is cheap, and reading to the end sets 0 whatever it was.
 */
export function countAsRead(
  tx: Database,
  conversationId: string,
  userId: string,
  seq: number,
): Promise<void> {
  const passed = sql`(select count(*) from ${unreadMessages} and unread.seq <= ${seq}::bigint)`;
  const left = sql`case when ${seq}::bigint >= ${conversations.lastSeq} then 0 else ${counter} - ${passed} end`;
  return setCounter(tx, conversationId, userId, left);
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
