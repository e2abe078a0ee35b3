import { chatLimits, events } from '@sle/core';
import { and, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { perDatabase } from '../../platform/db/statement';
import { createLimiter } from '../../platform/limiter';
import { withinReach } from '../people/reach';
import { memberRow, type Id } from './membership';
import { hasReceived } from './partners';
import { conversationMembers as members } from './tables';

/**
 * SQL: whether a partner within reach may see the user typing and reading. A stranger may not until
 * the user has replied, and nobody may while the user hides when they are online.
 */
export function showsSignals(userId: Id, partnerId: Id, conversationId: Id): SQL<boolean> {
  return sql`(${hasReceived(partnerId, conversationId)}
    and not (${sql`select shown.hides_presence from profiles shown where shown.user_id = ${userId}`}))`;
}

const audienceQuery = perDatabase((db) =>
  db
    .select({ partnerId: members.partnerId })
    .from(members)
    .where(
      and(
        memberRow(sql.placeholder('userId'), sql.placeholder('conversationId')),
        showsSignals(members.userId, members.partnerId, members.conversationId),
        withinReach(members.userId, members.partnerId, sql.placeholder('now')),
      ),
    )
    .prepare('audience of signals'),
);

/** The partner, if they may see the user typing and reading in this conversation. */
export async function signalledPartner(
  { db, clock }: Context,
  userId: string,
  conversationId: string,
): Promise<string | undefined> {
  const [row] = await audienceQuery(db).execute({ userId, conversationId, now: clock.now().toISOString() });
  return row?.partnerId;
}

export function serveTyping(context: Context): void {
  // Counted on this node alone: it only keeps a runaway device from loading the database.
  const limit = createLimiter(undefined, {
    name: 'typing',
    count: 30,
    seconds: chatLimits.typingEveryMs / 1000,
    message: 'Send typing signals less often',
  });
  context.sockets.serve(events.chat.typing, async (signal, { caller: { userId } }) => {
    await limit(userId);
    const partnerId = await signalledPartner(context, userId, signal.conversationId);
    if (partnerId) context.sockets.send([partnerId], 'chat:typing', signal);
  });
}
