import { useEffect } from 'react';
import { useSession } from '../../hooks/account';
import { useConversations } from '../../hooks/chat/conversations';
import { chatCacheOf, THREAD_PREFIX } from '../../lib/chat/cache';
import { followChats } from '../../lib/chat/live';
import { watchOtherTabs } from '../../services/other-tabs';
import { useTabBadge } from '../../stores/tab-badges';

/** Keeps chats sending and receiving, and the tab's badge true, whichever screen is open. */
export function ChatBackground(): null {
  const session = useSession();
  useEffect(() => followChats(session), [session]);
  useEffect(
    () =>
      watchOtherTabs((key) => {
        const [, conversationId] = key.split(THREAD_PREFIX);
        if (conversationId) void chatCacheOf(session).takeDeliveredElsewhere(conversationId);
      }),
    [session],
  );
  useTabBadge('Chats', useConversations().data?.pages[0]?.totalUnread ?? 0);
  return null;
}
