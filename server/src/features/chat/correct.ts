import { randomUUID } from 'node:crypto';
import {
  changesNothing,
  diffTexts,
  Refusal,
  ruleMessages,
  type Correction,
  type CorrectionInput,
} from '@sle/core';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db';
import { notFound } from '../../platform/failures';
import { correctionLimit, enforce } from './limits';
import { reachablePartner } from './membership';
import { conversationMembers as members, corrections, messages } from './tables';
import { showCorrection } from './views';
import { advance, countAsPractice, inTurn } from './writing';

async function findTarget(
  tx: Database,
  authorId: string,
  { targetType, targetId }: CorrectionInput,
): Promise<{ conversationId: string; original: string }> {
  if (targetType !== 'message') throw notFound('writing entry');
  const [target] = await tx
    .select({ conversationId: messages.conversationId, senderId: messages.senderId, original: messages.text })
    .from(messages)
    .innerJoin(
      members,
      and(eq(members.conversationId, messages.conversationId), eq(members.userId, authorId)),
    )
    .where(and(eq(messages.id, targetId), eq(messages.state, 'sent')));
  if (!target) throw notFound('message');
  if (target.senderId === authorId)
    throw new Refusal('forbidden', "You can correct only your partner's messages");
  return target;
}

/** A repeated `clientId` gives the stored correction and changes nothing. */
export async function postCorrection(
  context: Context,
  author: Member,
  input: CorrectionInput,
): Promise<Correction> {
  const { userId: authorId } = author;
  const { clientId, targetType, targetId, corrected } = input;

  const { correction, audience } = await inTurn(context, authorId, async (tx, now) => {
    const [stored] = await tx
      .select()
      .from(corrections)
      .where(and(eq(corrections.authorId, authorId), eq(corrections.clientId, clientId)));
    if (stored) return { correction: showCorrection(stored) };

    const { conversationId, original } = await findTarget(tx, authorId, input);
    const partnerId = await reachablePartner(tx, authorId, conversationId, now);
    if (changesNothing(original, corrected)) {
      throw new Refusal('invalid', `corrected: ${ruleMessages.unchanged}`, { reason: 'unchanged' });
    }
    await enforce(tx, correctionLimit, authorId, now);
    const diff = diffTexts(original, corrected);
    const { rev } = await advance(tx, conversationId, 'correction', now);
    const row = {
      id: randomUUID(),
      conversationId,
      targetType,
      targetId,
      authorId,
      clientId,
      rev,
      original,
      corrected,
      note: input.note || null,
      diff,
      createdAt: now,
    };
    await tx.insert(corrections).values(row);
    await tx.update(messages).set({ rev }).where(eq(messages.id, targetId));
    await countAsPractice(tx, author, input, now);
    return { correction: showCorrection(row), audience: [authorId, partnerId] };
  });

  if (audience) context.sockets.send(audience, 'correction:new', correction);
  return correction;
}
