import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { chatListOf, type ConversationPages } from '../../lib/chat/list';
import { typingOf } from '../../lib/chat/typing';
import { useSession } from '../account';

export function useConversations(): UseInfiniteQueryResult<ConversationPages> {
  return useInfiniteQuery(chatListOf(useSession()).query);
}

export function usePartnerTyping(conversationId: string): boolean {
  const typing = typingOf(useSession());
  return useSyncExternalStore(typing.subscribe, () => typing.partnerIsTyping(conversationId));
}
