import { useLayoutEffect, type ReactElement } from 'react';
import { PartnerTitle } from '../../components/chat/PartnerTitle';
import { ThreadView } from '../../components/chat/ThreadView';
import { Loaded, Page } from '../../components/ui';
import { useThread } from '../../hooks/chat/thread';
import type { ScreenProps } from '../../navigation/routes';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { conversationId } = route.params;
  const query = useThread(conversationId);
  const conversation = query.data?.conversation;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: conversation && (() => <PartnerTitle conversation={conversation} />),
    });
  }, [navigation, conversation]);

  const loaded = (
    <Loaded query={query}>
      {(thread) => (
        <ThreadView key={conversationId} thread={thread} error={query.error} onRetry={query.refetch} />
      )}
    </Loaded>
  );
  return query.data ? loaded : <Page>{loaded}</Page>;
}
