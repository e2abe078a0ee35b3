import { useHeaderHeight } from '@react-navigation/elements';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatMenu } from '../../components/chat/ChatMenu';
import { PartnerTitle } from '../../components/chat/PartnerTitle';
import { ThreadView } from '../../components/chat/ThreadView';
import { Loaded, Page } from '../../components/ui';
import { useThread } from '../../hooks/chat/thread';
import type { ScreenProps } from '../../navigation/routes';
import { KeyboardAvoidingView } from '../../services/keyboard';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { conversationId, sought } = route.params;
  const { bottom } = useSafeAreaInsets();
  // The library's `automaticOffset` misses the header while the screen is still sliding in.
  const headerHeight = useHeaderHeight();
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
  if (!query.data) return <Page>{loaded}</Page>;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - bottom}
      style={styles.screen}
    >
      {loaded}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
