import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@sle/core';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/account';
import { usePartnerTyping, useUnsent } from '../../hooks/chat/conversations';
import { useMinute } from '../../hooks/minute';
import { formatDay, formatTime } from '../../lib/dates';
import { radius, space, themed } from '../../lib/theme';
import { Avatar } from '../people/Avatar';
import { AfterPaint, AppText, Card, Column, Row, UserText } from '../ui';
import { DeliveryState } from './DeliveryState';
import { MutedMark } from './MutedMark';

function TimeOrDay({ time }: { time: string | number }): string {
  const now = useMinute();
  return isSameDay(time, now) ? formatTime(time) : formatDay(time, now);
}

export function ConversationCard({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { id, partner, lastMessage, unread, readSeq, muted, correctedSeqs = [] } = conversation;
  const typing = usePartnerTyping(id);
  const { unsent, anyFailed } = useUnsent(conversation);
  const time = unsent?.queuedAt ?? lastMessage?.createdAt;

  function preview(): string {
    if (typing) return t('chat.typing');
    if (unsent) return t('chat.ownPreview', { text: unsent.payload.text });
    if (!lastMessage) return t('chat.noMessages');
    const own = lastMessage.senderId === userId;
    if (correctedSeqs.length > 0 && (own || lastMessage.seq <= readSeq)) return t('chat.correctedPreview');
    if (lastMessage.state === 'hidden' || (!own && !partner)) return t('chat.removed');
    return own ? t('chat.ownPreview', { text: lastMessage.text }) : lastMessage.text;
  }

  return (
    <Card
      testID="conversation"
      style={styles.card}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
    >
      <Avatar person={partner} />
      <Column grow gap="xs">
        <Row>
          <UserText bold numberOfLines={1} style={styles.grow}>
            {partner?.displayName ?? t('common.deletedUser')}
          </UserText>
          {muted && <MutedMark />}
          {time !== undefined && (
            <AppText variant="caption" tone={unread > 0 ? 'brand' : 'soft'}>
              {/* The first date to be formatted loads the system's locale data. */}
              <AfterPaint>
                <TimeOrDay time={time} />
              </AfterPaint>
            </AppText>
          )}
        </Row>
        <Row>
          <UserText
            variant="small"
            tone={typing ? 'brand' : unread > 0 ? undefined : 'soft'}
            numberOfLines={1}
            style={styles.grow}
          >
            {preview()}
          </UserText>
          {(unsent || anyFailed) && <DeliveryState state={anyFailed ? 'failed' : 'pending'} />}
          {unread > 0 && (
            <View
              role="img"
              aria-label={t('chat.unread', { count: unread })}
              style={[styles.unread, muted && styles.quiet]}
            >
              <AppText bold center variant="caption" tone={muted ? 'neutral' : 'onFill'}>
                {unread}
              </AppText>
            </View>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', marginBottom: space.sm, padding: 12 },
    grow: { flex: 1 },
    quiet: { backgroundColor: colors.border },
    unread: {
      minWidth: 20,
      paddingHorizontal: 6,
      paddingVertical: 2,
      borderRadius: radius.full,
      backgroundColor: colors.brandFill,
    },
  }),
);
