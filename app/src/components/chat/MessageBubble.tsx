import type { Partner } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimelineItem } from '../../lib/chat/timeline';
import { formatDay, formatTime } from '../../lib/dates';
import { radius, size, space, themed } from '../../lib/theme';
import { AppText, Column, Row, UserText } from '../ui';
import { DeliveryState } from './DeliveryState';
import { Holdable } from './Holdable';
import { InlineCorrection } from './InlineCorrection';
import { UnsentNotice } from './UnsentNotice';

interface MessageBubbleProps {
  item: TimelineItem;
  partner: Partner | null;
  startsUnread: boolean;
  onHold: (item: TimelineItem) => void;
}

export function MessageBubble({ item, partner, startsUnread, onHold }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { own, text, time, startsDay, corrections, message, unsent } = item;
  const erased = !own && !partner;
  return (
    <View>
      {startsDay && (
        <AppText bold center variant="caption" tone="soft" style={styles.day}>
          {formatDay(time)}
        </AppText>
      )}
      {startsUnread && (
        <Row style={styles.divider}>
          <View style={styles.rule} />
          <AppText bold variant="caption" tone="brand">
            {t('chat.newMessages')}
          </AppText>
          <View style={styles.rule} />
        </Row>
      )}
      <Column gap="xs" testID="message" style={[styles.item, own && styles.ownItem]}>
        {erased || message?.state === 'hidden' ? (
          <View style={[styles.bubble, styles.theirs]}>
            <AppText tone="soft">{t(erased ? 'common.deletedUser' : 'chat.removed')}</AppText>
          </View>
        ) : (
          <Holdable onHold={() => onHold(item)} style={[styles.bubble, own ? styles.own : styles.theirs]}>
            <UserText tone={own ? 'onFill' : undefined}>{text}</UserText>
          </Holdable>
        )}
        {corrections.map((correction) => (
          <InlineCorrection key={correction.key} correction={correction} partner={partner} />
        ))}
        <Row style={styles.foot}>
          <AppText variant="caption" tone="soft">
            {formatTime(time)}
          </AppText>
          {own && <DeliveryState state={unsent?.state ?? 'sent'} />}
        </Row>
        {unsent && <UnsentNotice entry={unsent} />}
      </Column>
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    day: { paddingVertical: 12 },
    divider: { paddingBottom: 12 },
    rule: { flex: 1, height: 1, backgroundColor: colors.brand },
    item: { alignItems: 'flex-start', paddingBottom: space.sm },
    ownItem: { alignItems: 'flex-end' },
    bubble: {
      maxWidth: '82%',
      minWidth: size.target,
      minHeight: size.target,
      justifyContent: 'center',
      paddingHorizontal: 14,
      paddingVertical: space.sm,
      borderRadius: radius.lg,
    },
    own: { backgroundColor: colors.brandFill, borderBottomEndRadius: space.xs },
    theirs: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.border,
      borderBottomStartRadius: space.xs,
    },
    foot: { paddingHorizontal: space.xs },
  }),
);
