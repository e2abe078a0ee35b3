import type { CorrectionInput } from '@sle/core';
import { laneOf } from '../chat/outbox';
import type { Session } from '../session';

/** What was written, with what the chat needs to show it before it is sent. */
export interface QueuedCorrection extends Pick<
  CorrectionInput,
  'targetType' | 'targetId' | 'corrected' | 'note'
> {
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
  session: Pick<Session, 'outbox' | 'newId'>,
  { conversationId, messageId, original }: CorrectionTarget,
  { corrected, note }: Pick<CorrectionInput, 'corrected' | 'note'>,
): Promise<void> {
  return session.outbox.add({
    id: session.newId(),
    kind: 'correction',
    lane: laneOf(conversationId),
    payload: { targetType: 'message', targetId: messageId, corrected, note, conversationId, original },
  });
}
