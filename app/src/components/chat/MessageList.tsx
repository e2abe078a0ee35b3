import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useFirstUnread, useOlderMessages } from '../../hooks/chat/thread';
import type { Thread } from '../../lib/chat/thread';
import type { TimelineItem } from '../../lib/chat/timeline';
import { space } from '../../lib/theme';
import { AppText, EmptyState, ErrorBanner, IconButton } from '../ui';
import { MessageActions } from './MessageActions';
import { MessageBubble } from './MessageBubble';

interface MessageListProps {
  thread: Thread;
  items: TimelineItem[];
  listRef: RefObject<FlatList<TimelineItem> | null>;
  onJumpToLatest: () => void;
}

const FAR_FROM_LATEST = 400;

/** The history, anchored at its newest end. Older pages load as the user scrolls up. */
export function MessageList({ thread, items, listRef, onJumpToLatest }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { conversation } = thread;
  const { partner } = conversation;
  const older = useOlderMessages(conversation.id);
  const [held, setHeld] = useState<TimelineItem>();
  const [scrolledAway, setScrolledAway] = useState(false);
  const firstUnread = useFirstUnread(thread, items);
  const hasOlder = thread.firstSeq > 1;

  if (items.length === 0) {
    const canGreet = partner && !conversation.readOnly;
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          icon="hand-left-outline"
          title={canGreet ? t('chat.firstMessageTitle', { name: partner.displayName }) : t('chat.noMessages')}
          message={canGreet ? t('chat.firstMessageHint') : undefined}
        />
      </ScrollView>
    );
  }

  const hold = (item: TimelineItem): void => {
    Keyboard.dismiss();
    setHeld(item);
  };
  const top = !hasOlder ? (
    <AppText center variant="small" tone="soft" style={styles.top}>
      {t('chat.actionsHint')}
    </AppText>
  ) : older.isError ? (
    <ErrorBanner error={older.error} onRetry={older.mutate} />
  ) : (
    <ActivityIndicator animating={older.isPending} aria-label={t('common.loading')} style={styles.top} />
  );

  return (
    <View style={styles.frame}>
      <FlatList
        inverted
        ref={listRef}
        data={items}
        initialNumToRender={20}
        renderItem={({ item }) => (
          <MessageBubble item={item} partner={partner} startsUnread={item === firstUnread} onHold={hold} />
        )}
        onEndReached={() => hasOlder && !older.isPending && !older.isError && older.mutate()}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setScrolledAway(nativeEvent.contentOffset.y > FAR_FROM_LATEST)}
        scrollEventThrottle={100}
        ListFooterComponent={top}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {scrolledAway && (
        <IconButton
          icon="arrow-down"
          variant="primary"
          label={t('chat.jumpToLatest')}
          onPress={onJumpToLatest}
          style={styles.jump}
        />
      )}
      {held && <MessageActions item={held} conversation={conversation} onClose={() => setHeld(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  jump: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
  content: { paddingHorizontal: space.md },
  empty: { flexGrow: 1, justifyContent: 'center' },
  top: { padding: space.md },
});
