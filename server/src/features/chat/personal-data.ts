import { and, eq, exists, gt, inArray, ne, or } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db';
import type { PersonalData } from '../../platform/user-content';
import { announceChange } from './heartbeat';
import { conversationMembers as members, corrections, messages, messageSenders } from './tables';
import { messageColumns, showCorrection } from './views';
import { lockConversation, revise } from './writing';

const ERASED_AT_ONCE = 500;

/** Erases the next piece of a conversation after a `seq`. Gives the last `seq` erased, if there was any. */
async function erasePiece(
  tx: Database,
  userId: string,
  conversationId: string,
  after: number,
): Promise<number | undefined> {
  await lockConversation(tx, conversationId);
  const theirs = and(eq(messages.senderId, userId), ne(messages.text, ''));
  // In a conversation of two, every correction is either of them or by them.
  const corrected = exists(tx.select().from(corrections).where(eq(corrections.targetId, messages.id)));
  const piece = await tx
    .select({ id: messages.id, seq: messages.seq })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), gt(messages.seq, after), or(theirs, corrected)))
    .orderBy(messages.seq)
    .limit(ERASED_AT_ONCE);
  if (piece.length === 0) return undefined;

  const ids = piece.map(({ id }) => id);
  await tx.delete(corrections).where(inArray(corrections.targetId, ids));
  await tx
    .update(messages)
    .set({ text: '', searchText: '', state: 'hidden' })
    .where(and(inArray(messages.id, ids), theirs));
  await revise(tx, conversationId, ids);
  return piece.at(-1)?.seq;
}

async function erase(context: Context, userId: string): Promise<void> {
  const { db } = context;
  // This waits for a send that holds their turn. One that was still waiting for it is erased by the next pass.
  await db.delete(messageSenders).where(eq(messageSenders.userId, userId));
  for (const { conversationId, partnerId } of await db
    .select()
    .from(members)
    .where(eq(members.userId, userId))) {
    for (let after: number | undefined = 0; after !== undefined;) {
      const from: number = after;
      after = await db.transaction((tx) => erasePiece(tx, userId, conversationId, from));
    }
    await announceChange(context, [partnerId], conversationId);
  }
}

async function exportChats({ db }: Context, userId: string): Promise<Record<string, unknown>> {
  const own = eq(members.userId, userId);
  const { conversationId: id, partnerId, readSeq, muted } = members;
  const shown = await db
    .select({ correction: corrections })
    .from(members)
    .innerJoin(corrections, eq(corrections.conversationId, members.conversationId))
    .where(and(own, eq(corrections.hidden, false)))
    .orderBy(corrections.createdAt);
  return {
    conversations: await db.select({ id, partnerId, readSeq, muted }).from(members).where(own),
    messages: await db
      .select(messageColumns)
      .from(messages)
      .where(eq(messages.senderId, userId))
      .orderBy(messages.createdAt, messages.seq),
    corrections: shown.map(({ correction }) => showCorrection(correction)),
  };
}

export function chatData(context: Context): PersonalData {
  return { export: (userId) => exportChats(context, userId), erase: (userId) => erase(context, userId) };
}
