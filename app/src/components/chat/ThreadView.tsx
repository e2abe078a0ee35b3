import type { Conversation } from '@sle/core';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnected } from '../../hooks/account';
import { useReading, type Reading } from '../../hooks/chat/reading';
import type { Thread } from '../../lib/chat/thread';
import { space, themed } from '../../lib/theme';
import { Banner, Column, EmptyState, ErrorBanner, IconButton, Row } from '../ui';
import { Composer } from './Composer';
import { MessageActions, type Held } from './MessageActions';
import { MessageList, type MessageListHandle } from './MessageList';

interface ThreadViewProps {
  thread: Thread;
  /** The message to go to. Each new object is a new jump. */
  sought?: { seq: number };
  catchingUp: boolean;
  /** Why the last catch-up failed. */
  error: unknown;
  onRetry: () => void;
}

function NoMessages({ conversation: { partner, readOnly } }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const canGreet = partner && !readOnly;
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

function CorrectedNotice({ name, reading }: { name: string; reading: Reading }): ReactElement | null {
  const { t } = useTranslation();
  const { corrected, dismissCorrected, history } = reading;
  const [seq] = corrected;
  if (seq === undefined) return null;
  return (
    <Row>
      <Column grow>
        <Banner
          tone="green"
          icon="create-outline"
          message={t('chat.correctedEarlier', { name, count: corrected.length })}
          action={{ label: t('chat.showCorrection'), onPress: () => history.jumpTo({ seq, why: 'sought' }) }}
        />
      </Column>
      <IconButton icon="close" label={t('common.close')} onPress={dismissCorrected} />
    </Row>
  );
}

export function ThreadView({ thread, sought, catchingUp, error, onRetry }: ThreadViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const connected = useConnected();
  const { conversation } = thread;
  const { id, readOnly, partner } = conversation;

  const list = useRef<MessageListHandle>(null);
  const reading = useReading(thread, catchingUp, sought);
  const { items, visit, jumpToLatest: showLatest } = reading.history;
  const jumpToLatest = useCallback(() => {
    showLatest();
    list.current?.scrollToLatest();
  }, [showLatest]);

  const [held, setHeld] = useState<Held>();
  const hold = useCallback((target: Held) => {
    Keyboard.dismiss();
    setHeld(target);
  }, []);
  const [translated, setTranslated] = useState<ReadonlySet<string>>(new Set());
  function toggleTranslation(key: string): void {
    const keys = new Set(translated);
    if (!keys.delete(key)) keys.add(key);
    setTranslated(keys);
  }

  return (
    <>
      {items.length === 0 ? (
        <NoMessages conversation={conversation} />
      ) : (
        <MessageList
          key={visit}
          ref={list}
          conversation={conversation}
          reading={reading}
          translated={translated}
          onHold={hold}
          onJumpToLatest={jumpToLatest}
        />
      )}
      <Column style={[styles.bar, { paddingBottom: bottom + space.sm }]}>
        {partner && reading.corrected.length > 0 && (
          <CorrectedNotice name={partner.displayName} reading={reading} />
        )}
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
      {held && (
        <MessageActions
          {...held}
          conversation={conversation}
          translated={translated.has(held.item.key)}
          onToggleTranslation={() => toggleTranslation(held.item.key)}
          onClose={() => setHeld(undefined)}
        />
      )}
    </>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    empty: { flexGrow: 1, justifyContent: 'center' },
    bar: {
      paddingTop: space.sm,
      paddingHorizontal: 12,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
