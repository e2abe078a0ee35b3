import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { ConversationCard } from '../../components/chat/ConversationCard';
import { EmptyState, ErrorBanner, Loaded, usePullToRefresh } from '../../components/ui';
import { useConversations } from '../../hooks/chat/conversations';
import { space } from '../../lib/theme';

/** A card and its margin at the standard text size. */
const ROW_HEIGHT = 82;
const HEADER_AND_TABS = 120;

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  // `ChatBackground` refetches it, after the first frame.
  const query = useConversations({ refetchOnMount: false });
  const pull = usePullToRefresh(query.refetch);
  const discover = (): void => navigation.navigate('Tabs', { screen: 'Discover' });

  return (
    // FlashList would measure and redraw the first rows in several passes, and this list is on the start's path.
    <FlatList
      {...pull}
      data={query.data?.pages.flatMap(({ items }) => items)}
      initialNumToRender={Math.ceil((height - HEADER_AND_TABS) / ROW_HEIGHT)}
      windowSize={5}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ConversationCard conversation={item} />}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={query.data && <ErrorBanner error={query.error} onRetry={query.refetch} />}
      ListHeaderComponentStyle={query.isError && styles.error}
      ListEmptyComponent={
        <Loaded query={query}>
          {() => (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('chat.noChatsTitle')}
              message={t('chat.noChatsMessage')}
              action={{ label: t('chat.findPartner'), onPress: discover }}
            />
          )}
        </Loaded>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md },
  error: { marginBottom: space.sm },
});
