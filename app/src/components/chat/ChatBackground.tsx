import { useEffect } from 'react';
import { useSession } from '../../hooks/account';
import { useConversations } from '../../hooks/chat/conversations';
import { followChats } from '../../lib/chat/live';
import { useTabBadge } from '../../stores/tab-badges';

/** Keeps chats sending and receiving, and the tab's badge true, whichever screen is open. */
export function ChatBackground(): null {
  const session = useSession();
  useEffect(() => followChats(session), [session]);
  useTabBadge('Chats', useConversations().data?.pages[0]?.totalUnread ?? 0);
  return null;
}
