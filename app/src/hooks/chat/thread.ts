import { useIsFocused } from '@react-navigation/native';
import type { Conversation } from '@sle/core';
import { focusManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { chatCacheOf } from '../../lib/chat/cache';
import { chatKeys, chatListOf } from '../../lib/chat/list';
import type { Thread } from '../../lib/chat/thread';
import { useConnected, useSession } from '../account';

export function useThread(conversationId: string): UseQueryResult<Thread> {
  const cache = chatCacheOf(useSession());
  return useQuery({
    queryKey: chatKeys.thread(conversationId),
    queryFn: () => cache.catchUp(conversationId),
  });
}

/** Both terms only rise, so of two copies of a conversation the later has the greater sum. */
const progressOf = ({ rev, readSeq }: Conversation): number => rev + readSeq;

/**
 * The conversation as it was when the chat was opened, so that what was unread stays marked while
 * it is read. The device's copy stands in until the first catch-up has ended, which is `settled`.
 */
export function useOpening(
  conversation: Conversation,
  catchingUp: boolean,
): { opened: Conversation; settled: boolean } {
  const list = chatListOf(useSession());
  const [opening, setOpening] = useState({
    opened: list.find(conversation.id) ?? conversation,
    settled: false,
  });
  if (!opening.settled && !catchingUp) {
    // When the catch-up has failed, the chats list may know more than the thread.
    const isBehind = progressOf(conversation) < progressOf(opening.opened);
    setOpening({ opened: isBehind ? opening.opened : conversation, settled: true });
  }
  return opening;
}

/** Moves the read mark to `seq` while the chat is in front of the user. */
export function useReadMark({ conversation: { id }, syncedRev }: Thread, seq: number | undefined): void {
  const cache = chatCacheOf(useSession());
  const onScreen = useIsFocused();
  const connected = useConnected();
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const watching = onScreen && inForeground && connected;

  useEffect(() => {
    // A mark that is lost is sent again with the next change or reconnection.
    if (watching && seq) cache.markRead(id, seq).catch(() => undefined);
  }, [cache, id, watching, seq, syncedRev]);
}
