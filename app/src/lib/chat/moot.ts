import type { OutboxEntry } from '../outbox';
import type { Thread } from './thread';

/** Whether a thread shows that unsent work has nothing left to do. */
export function isMoot(entry: OutboxEntry, { conversation, messages }: Thread, userId: string): boolean {
  // A message whose acknowledgement was lost can run out of time although the server has it.
  if (entry.kind === 'message' && entry.state === 'failed')
    return messages.some(({ senderId, clientId }) => senderId === userId && clientId === entry.id);
  if (entry.kind !== 'correction') return false;

  // A correction quotes its message, so it leaves the device with it.
  const { conversationId, targetId } = (entry as OutboxEntry<'correction'>).payload;
  return (
    conversationId === conversation.id &&
    (!conversation.partner || messages.some(({ id, state }) => id === targetId && state === 'hidden'))
  );
}
