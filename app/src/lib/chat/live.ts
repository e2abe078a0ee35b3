import type { Session } from '../session';
import { chatCacheOf } from './cache';
import { registerCouriers } from './outbox';

/** Sends queued work and follows the server's events. Returns the way to stop following. */
export function followChats(session: Session): () => void {
  const { link } = session;
  const cache = chatCacheOf(session);
  const refresh = (conversationId?: string): void => {
    void cache.refreshList();
    cache.refreshThreads(conversationId);
  };

  registerCouriers(session);
  const stops = [
    // Catching up after the link is back leaves no moment that neither of them covers.
    link.onConnection((connected) => connected && refresh()),
    link.on('message:new', (message) => void cache.receive(message.conversationId, { messages: [message] })),
    link.on('correction:new', (correction) => void cache.receive(correction.conversationId, { correction })),
    link.on('conversation:changed', ({ conversationId }) => refresh(conversationId)),
    link.on('presence', () => refresh()),
  ];
  return () => stops.forEach((stop) => stop());
}
