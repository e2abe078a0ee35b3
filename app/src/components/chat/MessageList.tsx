import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useOlderMessages, useTimeline } from '../../hooks/chat/thread';
import type { Thread } from '../../lib/chat/thread';
import type { TimelineItem } from '../../lib/chat/timeline';
import { space } from '../../lib/theme';
import { AppText, EmptyState, ErrorBanner } from '../ui';
import { MessageActions } from './MessageActions';
import { MessageBubble } from './MessageBubble';

interface MessageListProps {
  thread: Thread;
  ref: Ref<FlatList<TimelineItem>>;
}

/** The history, anchored at its newest end. Older pages load as the user scrolls up. */
export function MessageList({ thread, ref }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { conversation } = thread;
  const { partner } = conversation;
  const items = useTimeline(thread);
  const older = useOlderMessages(conversation.id);
  const [held, setHeld] = useState<TimelineItem>();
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
    <>
      <FlatList
        inverted
        ref={ref}
        data={items}
        initialNumToRender={20}
        renderItem={({ item }) => <MessageBubble item={item} partner={partner} onHold={hold} />}
        onEndReached={() => hasOlder && !older.isPending && !older.isError && older.mutate()}
        onEndReachedThreshold={1}
        ListFooterComponent={top}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {held && <MessageActions item={held} conversation={conversation} onClose={() => setHeld(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md },
  empty: { flexGrow: 1, justifyContent: 'center' },
  top: { padding: space.md },
});
