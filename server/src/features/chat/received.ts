import type { ReceivedCorrection } from '@sle/core';
import { and, desc, eq, inArray, ne, not, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db';
import { users } from '../accounts/tables';
import { profiles } from '../people/tables';
import { conversationMembers as members, corrections, messages } from './tables';
import { blockedPartner } from './unread';
import { showCorrection } from './views';

const newestFirst = [desc(corrections.createdAt), desc(corrections.id)];

/** The corrections of the user's messages that are older than `after`, without those by people they have blocked. */
export async function receivedInChats(
  db: Database,
  userId: string,
  after: [createdAt: string, id: string] | undefined,
  limit: number,
): Promise<ReceivedCorrection[]> {
  const page = db
    .select({ id: corrections.id })
    .from(members)
    .innerJoin(users, and(eq(users.id, members.partnerId), ne(users.status, 'deleting')))
    .innerJoin(
      corrections,
      and(
        eq(corrections.conversationId, members.conversationId),
        eq(corrections.authorId, members.partnerId),
      ),
    )
    .where(
      and(
        eq(members.userId, userId),
        not(blockedPartner),
        eq(corrections.hidden, false),
        after &&
          sql`(${corrections.createdAt}, ${corrections.id}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`,
      ),
    )
    .orderBy(...newestFirst)
    .limit(limit);
  const rows = await db
    .select({
      correction: corrections,
      seq: messages.seq,
      author: { userId: profiles.userId, displayName: profiles.displayName, languages: profiles.languages },
    })
    .from(corrections)
    .innerJoin(messages, eq(messages.id, corrections.targetId))
    .innerJoin(profiles, eq(profiles.userId, corrections.authorId))
    .where(inArray(corrections.id, page))
    .orderBy(...newestFirst);
  return rows.map(({ correction, ...more }) => ({ ...showCorrection(correction), ...more }));
}
