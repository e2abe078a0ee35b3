import type { Conversation } from '@sle/core';
import { useCallback, useImperativeHandle, useMemo, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, Platform, StyleSheet, View, type ViewToken } from 'react-native';
import { EXCERPT_STEP, type Paging } from '../../hooks/chat/history';
import { useListPosition } from '../../hooks/chat/list-position';
import type { Reading } from '../../hooks/chat/reading';
import { size, space } from '../../lib/theme';
import { AppText, Button, ErrorBanner } from '../ui';
import { JumpButton } from './JumpButton';
import type { Held } from './MessageActions';
import { MessageBubble, type MessageBubbleProps } from './MessageBubble';
import { MessageCell } from './MessageCell';
import { TypingBubble } from './TypingBubble';

export interface MessageListHandle {
  scrollToLatest: () => void;
}

interface MessageListProps {
  conversation: Conversation;
  reading: Reading;
  /** The keys of the bubbles whose translation is open. */
  translated: ReadonlySet<string>;
  ref: Ref<MessageListHandle>;
  onHold: (held: Held) => void;
  onJumpToLatest: () => void;
}

/** Enough bubbles to fill a tall phone. */
const SCREENFUL = 16;
// The wait keeps what is only scrolled past from counting as read.
const IN_VIEW = { viewAreaCoveragePercentThreshold: 20, minimumViewTime: 200 };

function OlderEnd({ older }: { older: Paging }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.end}>
      {!older.more ? (
        <AppText center variant="small" tone="soft">
          {t('chat.actionsHint')}
        </AppText>
      ) : older.error ? (
        <ErrorBanner error={older.error} onRetry={older.load} />
      ) : (
        older.busy && <ActivityIndicator aria-label={t('common.loading')} />
      )}
    </View>
  );
}

function NewerEnd({ newer }: { newer: Paging }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.end}>
      {newer.error ? (
        <ErrorBanner error={newer.error} onRetry={newer.load} />
      ) : (
        <Button
          size="small"
          variant="ghost"
          label={t('chat.showNewer')}
          busy={newer.busy}
          onPress={newer.load}
        />
      )}
    </View>
  );
}

/** The history, anchored at its newest end. Pages load as the user scrolls. Mount it anew for each jump. */
export function MessageList({
  conversation: { id, partner, unread },
  reading: { history, firstUnreadKey, onInView },
  translated,
  ref,
  onHold,
  onJumpToLatest,
}: MessageListProps): ReactElement {
  const { items, place, older, newer } = history;
  const listRef = useRef<FlatList<MessageBubbleProps>>(null);
  const { placed, following, scrollToLatest, listProps } = useListPosition(listRef, history);
  useImperativeHandle(ref, () => ({ scrollToLatest }), [scrollToLatest]);
  const reportInView = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<MessageBubbleProps>[] }) => {
      // An unsent message lies below every stored one.
      if (viewableItems.length > 0)
        onInView(viewableItems.map(({ item: row }) => row.item.message?.seq ?? Infinity));
    },
    [onInView],
  );
  const rows = useMemo(
    () =>
      items.map((item) => ({
        item,
        partner,
        startsUnread: item.key === firstUnreadKey,
        sought: place?.why === 'sought' && item.message?.seq === place.seq,
        translated: translated.has(item.key),
        onHold,
      })),
    [items, partner, firstUnreadKey, place, translated, onHold],
  );

  return (
    <View style={styles.frame}>
      <FlatList
        inverted
        {...listProps}
        ref={listRef}
        data={rows}
        // The first rows are always drawn, so a step's new ones cannot push out those being read.
        initialNumToRender={newer.more || !placed || !following ? EXCERPT_STEP + SCREENFUL : SCREENFUL}
        // Each new message moves every row, so fewer are kept while the latest is in view.
        windowSize={following ? 2 : 9}
        keyExtractor={({ item }) => item.key}
        CellRendererComponent={MessageCell}
        renderItem={({ item: row }) => <MessageBubble {...row} />}
        onEndReached={() => older.more && !older.busy && !older.error && older.load()}
        onEndReachedThreshold={1}
        viewabilityConfig={IN_VIEW}
        onViewableItemsChanged={reportInView}
        ListHeaderComponent={
          newer.more ? <NewerEnd newer={newer} /> : following ? <TypingBubble conversationId={id} /> : null
        }
        ListFooterComponent={<OlderEnd older={older} />}
        keyboardShouldPersistTaps="handled"
        style={!placed && styles.unplaced}
      />
      {!following && <JumpButton unread={unread} onPress={onJumpToLatest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser then lays out a new message without measuring the page around the list.
  frame: { flex: 1, ...(Platform.OS === 'web' && { contain: 'size layout' }) },
  unplaced: { opacity: 0 },
  end: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
