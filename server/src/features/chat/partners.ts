import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { withinReach } from '../people/reach';
import type { Id } from './membership';

/** SQL: whether the user has sent a message in the conversation. Reading from its start finds one soonest. */
export function hasWritten(userId: Id, conversationId: Id): SQL<boolean> {
  return sql`(${sql`select written.seq from messages written
    where written.conversation_id = ${conversationId} and written.sender_id = ${userId}
    order by written.seq limit 1`}) is not null`;
}

/** SQL: a subquery of the ids of the user's partners: people within reach with whom both sides have sent a message. */
export function partnersOf(userId: Id, now: Date | SQLWrapper): SQL {
  const [self, partner, conversation] = [sql`chat.user_id`, sql`chat.partner_id`, sql`chat.conversation_id`];
  return sql`(${sql`select ${partner} from conversation_members chat
    where ${self} = ${userId} and ${hasWritten(self, conversation)} and ${hasWritten(partner, conversation)}
      and ${withinReach(self, partner, now)}`})`;
}

/** SQL: whether the two are partners. It is symmetric. */
export function arePartners(a: Id, b: Id, now: Date | SQLWrapper): SQL<boolean> {
  return sql`exists (${sql`select from ${partnersOf(a, now)} partner where partner.partner_id = ${b}`})`;
}
