import type { CorrectionInput } from '@sle/core';
import { utcOffsetAt } from '../dates';
import type { Session } from '../session';

/** The body of `POST /corrections`, with what the chat needs to show the correction before it is sent. */
export interface QueuedCorrection extends CorrectionInput {
  conversationId: string;
  original: string;
}

declare module '../outbox/types' {
  interface OutboxPayloads {
    correction: QueuedCorrection;
  }
}

export interface CorrectionTarget {
  conversationId: string;
  messageId: string;
  original: string;
}

/** Resolves once the correction is stored on the device. It is sent in order with the chat's messages. */
export function queueCorrection(
  session: Pick<Session, 'outbox' | 'newId' | 'now'>,
  { conversationId, messageId, original }: CorrectionTarget,
  { corrected, note }: Pick<CorrectionInput, 'corrected' | 'note'>,
): Promise<void> {
  const clientId = session.newId();
  const now = new Date(session.now());
  return session.outbox.add({
    id: clientId,
    kind: 'correction',
    lane: `chat/${conversationId}`,
    payload: {
      clientId,
      targetType: 'message',
      targetId: messageId,
      corrected,
      note: note || undefined,
      queuedAt: now.toISOString(),
      utcOffsetMinutes: utcOffsetAt(now),
      conversationId,
      original,
    },
  });
}
