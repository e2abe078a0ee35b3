import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnected } from '../../hooks/account';
import { useReadMark, useTimeline } from '../../hooks/chat/thread';
import type { Thread } from '../../lib/chat/thread';
import type { TimelineItem } from '../../lib/chat/timeline';
import { space, themed } from '../../lib/theme';
import { Banner, Column, ErrorBanner } from '../ui';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

interface ThreadViewProps {
  thread: Thread;
  /** Why the last catch-up failed. */
  error: unknown;
  onRetry: () => void;
}

export function ThreadView({ thread, error, onRetry }: ThreadViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const connected = useConnected();
  const list = useRef<FlatList<TimelineItem>>(null);
  const jumpToLatest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  const { id, readOnly, partner } = thread.conversation;
  const items = useTimeline(thread);
  useReadMark(thread);
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
    >
      <MessageList listRef={list} thread={thread} items={items} onJumpToLatest={jumpToLatest} />
      <Column style={[styles.bar, { paddingBottom: bottom + space.sm }]}>
        {connected ? (
          <ErrorBanner error={error} onRetry={onRetry} />
        ) : (
          <Banner tone="amber" icon="cloud-offline-outline" message={t('chat.offline')} />
        )}
        {readOnly ? (
          <Banner tone="neutral" icon="lock-closed-outline" message={t('chat.readOnly')} />
        ) : (
          <Composer
            conversationId={id}
            partnerToGreet={items.length === 0 ? partner?.userId : undefined}
            onQueued={jumpToLatest}
          />
        )}
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1 },
    bar: {
      paddingTop: space.sm,
      paddingHorizontal: 12,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
