import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { chatListOf, type ConversationPages } from '../../lib/chat/list';
import { unsentIn } from '../../lib/chat/outbox';
import { typingOf } from '../../lib/chat/typing';
import type { OutboxEntry } from '../../lib/outbox';
import { useSession } from '../account';

export function useConversations(): UseInfiniteQueryResult<ConversationPages> {
  return useInfiniteQuery(chatListOf(useSession()).query);
}

export function usePartnerTyping(conversationId: string): boolean {
  const typing = typingOf(useSession());
  return useSyncExternalStore(typing.subscribe, () => typing.partnerIsTyping(conversationId));
}

const ignoreChanges = () => (): void => undefined;

/** A chat's newest unsent message, and whether any has failed. A send redraws no list that is out of sight. */
export function useUnsent(conversationId: string): { unsent?: OutboxEntry<'message'>; anyFailed: boolean } {
  const { outbox } = useSession();
  const subscribe = useIsFocused() ? outbox.subscribe : ignoreChanges;
  const waiting = (): OutboxEntry<'message'>[] => unsentIn(outbox.entries(), conversationId, 'message');
  return {
    unsent: useSyncExternalStore(subscribe, () => waiting().at(-1)),
    anyFailed: useSyncExternalStore(subscribe, () => waiting().some(({ state }) => state === 'failed')),
  };
}
