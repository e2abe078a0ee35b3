import { randomUUID } from 'node:crypto';
import type { Message, MessageInput } from '@sle/core';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { enforce, type Limit } from './limits';
import { reachablePartner } from './membership';
import { messages } from './tables';
import { showMessage, withCorrections } from './views';
import { advance, countAsPractice, inTurn } from './writing';

/** Resolves once the message is committed. A repeated `clientId` gives the stored message and changes nothing. */
export async function sendMessage(
  context: Context,
  limit: Limit,
  sender: Member,
  input: MessageInput,
): Promise<Message> {
  const { userId: senderId } = sender;
  const { clientId, conversationId, text } = input;

  const { message, audience } = await inTurn(context, senderId, async (tx, now) => {
    const [stored] = await tx
      .select()
      .from(messages)
      .where(and(eq(messages.senderId, senderId), eq(messages.clientId, clientId)));
    if (stored) return { message: (await withCorrections(tx, [stored]))(stored) };

    const partnerId = await reachablePartner(tx, senderId, conversationId, now);
    await enforce(tx, limit, senderId, now);
    const position = await advance(tx, conversationId, 'message', now);
    const row = {
      id: randomUUID(),
      conversationId,
      senderId,
      clientId,
      text,
      ...position,
      state: 'sent' as const,
      createdAt: now,
    };
    await tx.insert(messages).values(row);
    await countAsPractice(tx, sender, input, now);
    return { message: showMessage(row), audience: [senderId, partnerId] };
  });

  if (audience) context.sockets.send(audience, 'message:new', message);
  return message;
}
