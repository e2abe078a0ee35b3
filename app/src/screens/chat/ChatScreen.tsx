import { useLayoutEffect, type ReactElement } from 'react';
import { ChatMenu } from '../../components/chat/ChatMenu';
import { PartnerTitle } from '../../components/chat/PartnerTitle';
import { ThreadView } from '../../components/chat/ThreadView';
import { Loaded, Page } from '../../components/ui';
import { useThread } from '../../hooks/chat/thread';
import type { ScreenProps } from '../../navigation/routes';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { conversationId, sought } = route.params;
  const query = useThread(conversationId);
  const conversation = query.data?.conversation;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: conversation && (() => <PartnerTitle conversation={conversation} />),
      headerTitleAlign: 'left',
      headerRight: conversation && (() => <ChatMenu conversation={conversation} />),
    });
  }, [navigation, conversation]);

  const loaded = (
    <Loaded query={query}>
      {(thread) => (
        <ThreadView
          key={conversationId}
          thread={thread}
          sought={sought}
          catchingUp={query.isFetching}
          error={query.error}
          onRetry={query.refetch}
        />
      )}
    </Loaded>
  );
  return query.data ? loaded : <Page>{loaded}</Page>;
}
