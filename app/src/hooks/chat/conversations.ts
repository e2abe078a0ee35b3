import { useIsFocused } from '@react-navigation/native';
import type { Conversation } from '@sle/core';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { chatListOf, type ConversationPages } from '../../lib/chat/list';
import { unsentIn } from '../../lib/chat/outbox';
import { typingOf } from '../../lib/chat/typing';
import type { OutboxEntry } from '../../lib/outbox';
import { useSession } from '../account';

export function useConversations({ refetchOnMount = true } = {}): UseInfiniteQueryResult<ConversationPages> {
  return useInfiniteQuery({ ...chatListOf(useSession()).query, refetchOnMount });
}

export function usePartnerTyping(conversationId: string): boolean {
  const typing = typingOf(useSession());
  return useSyncExternalStore(typing.subscribe, () => typing.partnerIsTyping(conversationId));
}

const ignoreChanges = () => (): void => undefined;

interface Unsent {
  /** The chat's last message, if that is still in the outbox. */
  unsent?: OutboxEntry<'message'>;
  anyFailed: boolean;
}

/** A send redraws no list that is out of sight. */
export function useUnsent({ id, lastMessage }: Conversation): Unsent {
  const { outbox } = useSession();
  const subscribe = useIsFocused() ? outbox.subscribe : ignoreChanges;
  const waiting = (): OutboxEntry<'message'>[] => unsentIn(outbox.entries(), id, 'message');
  const comesLast = ({ state, queuedAt }: OutboxEntry): boolean =>
    state === 'pending' || !lastMessage || queuedAt > Date.parse(lastMessage.createdAt);
  return {
    unsent: useSyncExternalStore(subscribe, () => waiting().filter(comesLast).at(-1)),
    anyFailed: useSyncExternalStore(subscribe, () => waiting().some(({ state }) => state === 'failed')),
  };
}
