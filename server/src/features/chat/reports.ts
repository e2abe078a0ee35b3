import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Reportable } from '../../platform/user-content';
import { recountUnread } from './counters';
import { findMessage, readMessages } from './history';
import { conversationMembers as members, corrections, messages } from './tables';
import { lockConversation, revise } from './writing';

/** Hides the message if the user sent it, and otherwise their corrections of it. */
async function hide({ db, sockets }: Context, messageId: string, userId: string): Promise<void> {
  const [target] = await db
    .select({ conversationId: messages.conversationId, partnerId: members.partnerId })
    .from(messages)
    .innerJoin(members, and(eq(members.conversationId, messages.conversationId), eq(members.userId, userId)))
    .where(eq(messages.id, messageId));
  if (!target) return;

  const [changed] = await db.transaction(async (tx) => {
    await lockConversation(tx, target.conversationId);
    const hiddenMessages = await tx
      .update(messages)
      .set({ state: 'hidden' })
      .where(and(eq(messages.id, messageId), eq(messages.senderId, userId), eq(messages.state, 'sent')))
      .returning({ id: messages.id });
    // Corrections quote their message, so they go with it.
    const hiddenCorrections = await tx
      .update(corrections)
      .set({ hidden: true })
      .where(and(eq(corrections.targetId, messageId), eq(corrections.hidden, false)))
      .returning({ id: corrections.id });
    if (hiddenMessages.length + hiddenCorrections.length === 0) return [];
    await revise(tx, target.conversationId, [messageId]);
    await recountUnread(tx, target.conversationId, [userId, target.partnerId]);
    return readMessages(tx, [messageId]);
  });
  if (changed) sockets.send([userId, target.partnerId], 'message:changed', changed);
}

/** A partner's message, or through one's own message the partner's corrections of it, with their notes. */
export function reportableMessages(context: Context): Reportable {
  return {
    async find({ userId: reporterId }, targetId, correctionId) {
      const message = await findMessage(context.db, reporterId, targetId);
      if (message?.state !== 'sent') return undefined;
      if (message.senderId !== reporterId)
        return correctionId ? undefined : { userId: message.senderId, texts: [message.text] };
      const reported = message.corrections.filter(({ id }) => !correctionId || id === correctionId);
      const texts = reported.flatMap(({ corrected, note }) => (note ? [corrected, note] : [corrected]));
      return reported[0] && { userId: reported[0].authorId, texts };
    },
    hide: (targetId, userId) => hide(context, targetId, userId),
  };
}
