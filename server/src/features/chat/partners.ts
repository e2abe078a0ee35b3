import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../platform/db';
import { withinReach } from '../people/reach';
import type { Id } from './membership';
import { conversationMembers as members } from './tables';

/**
 * SQL: whether the user has received a message in the conversation. Asked this way, the planner reads from
 * the start until it meets one. Asked whether the partner has sent one, it gathers all that they have sent.
 */
export function hasReceived(userId: Id, conversationId: Id): SQL<boolean> {
  return sql`((${sql`select received.seq from messages received
    where received.conversation_id = ${conversationId} and received.sender_id <> ${userId}
    order by received.seq limit 1`}) is not null)`;
}

/** SQL: a subquery of the ids of the user's partners: people within reach with whom both sides have sent a message. */
export function partnersOf(userId: Id, now: Date | SQLWrapper): SQL {
  const [self, partner, conversation] = [sql`chat.user_id`, sql`chat.partner_id`, sql`chat.conversation_id`];
  return sql`(${sql`select ${partner} from conversation_members chat
    where ${self} = ${userId} and ${hasReceived(self, conversation)} and ${hasReceived(partner, conversation)}
      and ${withinReach(self, partner, now)}`})`;
}

/** SQL: whether the two are partners. It is symmetric. `offset 0` keeps the planner from listing all of the first's. */
export function arePartners(a: Id, b: Id, now: Date | SQLWrapper): SQL<boolean> {
  return sql`exists (${sql`select from ${partnersOf(a, now)} partner where partner.partner_id = ${b} offset 0`})`;
}

/** The other member of each of the user's conversations, within reach or not. */
export async function everyoneChattingWith(db: Database, userId: string): Promise<string[]> {
  const rows = await db.select({ id: members.partnerId }).from(members).where(eq(members.userId, userId));
  return rows.map(({ id }) => id);
}
