import { routes, type Partner } from '@sle/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { problemOf } from '../../lib/problems';
import type { Session } from '../../lib/session';
import { useSession } from '../account';
import { useThread } from '../chat/thread';

async function findOriginal(
  { api, userId }: Session,
  conversationId: string,
  id: string,
): Promise<string | null> {
  try {
    const message = await api(routes.chat.message, { params: { id } });
    const isPartners = message.conversationId === conversationId && message.senderId !== userId;
    return isPartners && message.state === 'sent' ? message.text : null;
  } catch (error) {
    // `invalid` is a mistyped link.
    if (['not_found', 'invalid'].includes(problemOf(error).code)) return null;
    throw error;
  }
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
