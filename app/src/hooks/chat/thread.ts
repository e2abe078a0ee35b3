import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { chatCacheOf, chatKeys } from '../../lib/chat/cache';
import type { Thread } from '../../lib/chat/thread';
import { firstUnread, timelineOf, type TimelineItem } from '../../lib/chat/timeline';
import { useConnected, useOutboxEntries, useSession } from '../account';

export function useThread(conversationId: string): UseQueryResult<Thread> {
  const cache = chatCacheOf(useSession());
  return useQuery({
    queryKey: chatKeys.thread(conversationId),
    queryFn: ({ signal }) => cache.catchUp(conversationId, signal),
  });
}

export function useOlderMessages(conversationId: string): UseMutationResult<Thread, Error, void> {
  const cache = chatCacheOf(useSession());
  return useMutation({ mutationFn: () => cache.loadOlder(conversationId) });
}

export function useTimeline(thread: Thread): TimelineItem[] {
  const { userId } = useSession();
  const entries = useOutboxEntries();
  return useMemo(() => timelineOf(thread, entries, userId), [thread, entries, userId]);
}

/** Where the unread messages began when the chat was opened. It stays put while they are read. */
export function useFirstUnread({ conversation }: Thread, items: TimelineItem[]): TimelineItem | undefined {
  const cache = chatCacheOf(useSession());
  const [whenOpened] = useState(() => cache.listed(conversation.id) ?? conversation);
  return firstUnread(items, whenOpened);
}

/** Moves the read mark whenever something new is in front of the user. */
export function useReadMark({ conversation: { id }, messages, syncedRev }: Thread): void {
  const cache = chatCacheOf(useSession());
  const onScreen = useIsFocused();
  const connected = useConnected();
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const seq = onScreen && inForeground && connected ? messages.at(-1)?.seq : undefined;

  useEffect(() => {
    // A mark that is lost is sent again with the next change or reconnection.
    if (seq !== undefined) cache.markRead(id, seq).catch(() => undefined);
  }, [cache, id, seq, syncedRev]);
}
