import { routes, type Partner } from '@sle/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Session } from '../../lib/session';
import { useSession } from '../account';
import { useThread } from '../chat/thread';

async function findOriginal(
  { api, userId }: Session,
  conversationId: string,
  messageId: string,
): Promise<string | null> {
  let cursor: string | undefined;
  do {
    const page = await api(routes.chat.messages, {
      params: { id: conversationId },
      query: { cursor, limit: 100 },
    });
    const message = page.items.find(({ id }) => id === messageId);
    if (message) return message.senderId !== userId && message.state === 'sent' ? message.text : null;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return null;
}

/** The text to correct, or null if there is none. The server is asked only when the chat did not pass it on. */
export function useOriginal(
  conversationId: string,
  messageId: string,
  known?: string,
): UseQueryResult<string | null> {
  const session = useSession();
  return useQuery({
    queryKey: ['corrections', 'original', conversationId, messageId],
    queryFn: () => findOriginal(session, conversationId, messageId),
    initialData: known,
    enabled: known === undefined,
    staleTime: Infinity,
  });
}

/** Whoever is being corrected, once known. The editor works without them. */
export function useCorrectedPartner(conversationId: string): Partner | undefined {
  return useThread(conversationId).data?.conversation.partner ?? undefined;
}
