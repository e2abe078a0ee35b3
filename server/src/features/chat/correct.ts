import { randomUUID } from 'node:crypto';
import {
  changesNothing,
  diffTexts,
  Refusal,
  ruleMessages,
  type Correction,
  type CorrectionInput,
  type Message,
} from '@sle/core';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db';
import { notFound } from '../../platform/failures';
import { recordActions } from '../practice/record';
import { enforceCorrectionLimit } from '../writing/limit';
import { countOneMore } from './counters';
import { requireMessage } from './history';
import { memberRow, reachablePartner } from './membership';
import { conversationMembers as members, corrections, messages } from './tables';
import { showCorrection } from './views';
import { inTurn, lockConversation, practiceActionOf, revise } from './writing';

async function lockTarget(tx: Database, authorId: string, targetId: string): Promise<Message> {
  const ofTarget = tx
    .select({ id: messages.conversationId })
    .from(messages)
    .innerJoin(members, memberRow(authorId, messages.conversationId))
    .where(eq(messages.id, targetId));
  await lockConversation(tx, ofTarget);
  // Read under the lock, since it may just have been hidden or erased.
  const target = await requireMessage(tx, authorId, targetId);
  if (target.state !== 'sent') throw notFound('message');
  if (target.senderId === authorId)
    throw new Refusal('forbidden', "You can correct only your partner's messages");
  return target;
}

/** Corrects a message. A repeated `clientId` gives the stored correction and changes nothing. */
export async function correctMessage(
  context: Context,
  author: Member,
  input: CorrectionInput,
): Promise<Correction> {
  const { userId: authorId } = author;
  const { clientId, targetId, corrected } = input;

  const { correction, message } = await inTurn(context, authorId, async (tx, now) => {
    const [stored] = await tx
      .select()
      .from(corrections)
      .where(and(eq(corrections.authorId, authorId), eq(corrections.clientId, clientId)));
    if (stored) return { correction: showCorrection(stored) };

    const target = await lockTarget(tx, authorId, targetId);
    const { conversationId, text: original } = target;
    await reachablePartner(tx, authorId, conversationId, now);
    if (changesNothing(original, corrected)) {
      throw new Refusal('invalid', `corrected: ${ruleMessages.unchanged}`, { reason: 'unchanged' });
    }
    await enforceCorrectionLimit(tx, authorId, now);
    const row = {
      id: randomUUID(),
      conversationId,
      targetType: 'message' as const,
      targetId,
      authorId,
      clientId,
      rev: await revise(tx, conversationId, [targetId], now),
      original,
      corrected,
      note: input.note || null,
      diff: diffTexts(original, corrected),
      hidden: false,
      createdAt: now,
    };
    await tx.insert(corrections).values(row);
    await countOneMore(tx, conversationId, target.senderId);
    await recordActions(tx, [practiceActionOf(author, input, now)], now);
    const made = showCorrection(row);
    return {
      correction: made,
      message: { ...target, rev: row.rev, corrections: [...target.corrections, made] },
    };
  });

  if (message) {
    const audience = [authorId, message.senderId];
    context.sockets.send(audience, 'message:changed', message);
    context.sockets.send(audience, 'correction:new', correction);
  }
  return correction;
}
