import { chatLimits, events, routes } from '@sle/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { countSetting, readSettings } from '../../platform/settings';
import { listConversations, readConversation } from './conversations';
import { postCorrection } from './correct';
import { listChangedMessages, listMessages } from './history';
import { Lanes } from './lanes';
import { messageLimit } from './limits';
import { conversationBetween, openConversation } from './pairs';
import { sharePresence } from './presence';
import { sendMessage } from './send';
import { conversationMembers } from './tables';
import { markRead, totalUnread } from './unread';

const settingsSchema = z.object({ MESSAGES_PER_MINUTE: countSetting.default(chatLimits.messagesPerMinute) });

export function startChat(context: Context): void {
  const { router, sockets, bus, db } = context;
  const { chat } = routes;
  const limit = messageLimit(readSettings(settingsSchema, context.env).MESSAGES_PER_MINUTE);

  // A lane per user keeps a burst in the order it was sent, on one database connection.
  const writes = new Lanes();
  context.onClose(() => writes.settled());

  sockets.serve(events.chat.send, async (input, { caller }) => {
    const message = await writes.run(caller.userId, () => sendMessage(context, limit, caller, input));
    return { id: message.id, state: 'sent' as const, seq: message.seq, message };
  });
  router.serve(chat.correct, ({ caller, body }) =>
    writes.run(caller.userId, () => postCorrection(context, caller, body)),
  );
  router.serve(chat.openConversation, async ({ caller: { userId }, body }) => {
    const id = await writes.run(userId, () => openConversation(context, userId, body.userId));
    return readConversation(context, userId, id);
  });

  router.serve(chat.conversations, async ({ caller, query }) => ({
    ...(await listConversations(context, caller.userId, query)),
    totalUnread: await totalUnread(context, caller.userId),
  }));
  router.serve(chat.conversation, ({ caller, params }) =>
    readConversation(context, caller.userId, params.id),
  );
  router.serve(chat.messages, ({ caller, params, query }) =>
    listMessages(context, caller.userId, params.id, query),
  );
  router.serve(chat.changedMessages, ({ caller, params, query }) =>
    listChangedMessages(context, caller.userId, params.id, query),
  );
  router.serve(chat.markRead, async ({ caller, params, body }) => {
    await markRead(context, caller.userId, params.id, body.seq);
    return readConversation(context, caller.userId, params.id);
  });

  bus.subscribe('block:changed', async ({ blockerId, blockedId }, { local }) => {
    const conversationId = local && (await conversationBetween(db, blockerId, blockedId));
    if (conversationId) sockets.send([blockerId, blockedId], 'conversation:changed', { conversationId });
  });
  bus.subscribe('user:adult', async ({ userId }, { local }) => {
    if (!local) return;
    const chats = await db.select().from(conversationMembers).where(eq(conversationMembers.userId, userId));
    for (const { partnerId, conversationId } of chats)
      sockets.send([userId, partnerId], 'conversation:changed', { conversationId });
  });
  sharePresence(context);
}
