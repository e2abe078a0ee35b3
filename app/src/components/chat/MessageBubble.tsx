import type { Partner } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useMessageLanguages } from '../../hooks/chat/languages';
import type { TimelineItem } from '../../lib/chat/timeline';
import { formatTime } from '../../lib/dates';
import { size, space, themed } from '../../lib/theme';
import { InlineTranslation } from '../assist/InlineTranslation';
import { AppText, Column, Icon, Row, UserText } from '../ui';
import { BubbleCorrection } from './BubbleCorrection';
import { DaySeparator } from './DaySeparator';
import { DeliveryState } from './DeliveryState';
import { Holdable } from './Holdable';
import type { Held } from './MessageActions';
import { UnsentNotice } from './UnsentNotice';

export interface MessageBubbleProps {
  item: TimelineItem;
  partner: Partner | null;
  startsUnread: boolean;
  /** It is the message that was jumped to. */
  sought: boolean;
  translated: boolean;
  onHold: (held: Held) => void;
}

function Translation({ item, partner }: Pick<MessageBubbleProps, 'item' | 'partner'>): ReactElement {
  return <InlineTranslation text={item.text} hints={useMessageLanguages(partner, item.own)} />;
}

export function MessageBubble({
  item,
  partner,
  startsUnread,
  sought,
  translated,
  onHold,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { key, own, text, time, delivery, startsDay, startsRun, endsRun, corrections, message, unsent } =
    item;
  const erased = !own && !partner;
  const gone = erased || message?.state === 'hidden';
  const shape = [
    styles.bubble,
    own ? styles.ownTail : styles.theirTail,
    !startsRun && (own ? styles.ownJoined : styles.theirJoined),
  ];
  return (
    <View id={key} style={styles.whole}>
      {startsDay && <DaySeparator time={time} />}
      {startsUnread && (
        <Row style={styles.divider}>
          <View style={styles.rule} />
          <AppText bold variant="caption" tone="brand">
            {t('chat.newMessages')}
          </AppText>
          <View style={styles.rule} />
        </Row>
      )}
      <Column
        gap="xs"
        testID="message"
        aria-current={sought || undefined}
        style={[styles.item, own && styles.ownItem, endsRun && styles.lastItem, sought && styles.sought]}
      >
        {gone ? (
          <Row style={[shape, styles.gone]}>
            <Icon name="ban-outline" size={16} />
            <AppText tone="soft" style={styles.goneText}>
              {t(erased ? 'common.deletedUser' : 'chat.removed')}
            </AppText>
          </Row>
        ) : (
          <Holdable onHold={() => onHold({ item })} style={[shape, own ? styles.own : styles.theirs]}>
            <UserText tone={own ? 'onFill' : undefined}>{text}</UserText>
          </Holdable>
        )}
        {translated && !gone && (
          <View style={styles.translation}>
            <Translation item={item} partner={partner} />
          </View>
        )}
        {partner &&
          corrections.map((shown) => (
            <BubbleCorrection
              key={shown.key}
              correction={shown}
              partner={partner}
              onActions={(correction) => onHold({ item, correction })}
            />
          ))}
        {endsRun && (
          <Row style={styles.foot}>
            <AppText variant="caption" tone="soft">
              {formatTime(time)}
            </AppText>
            {delivery && <DeliveryState state={delivery} />}
          </Row>
        )}
        {unsent?.problem && <UnsentNotice entry={unsent} />}
      </Column>
    </View>
  );
}

const useStyles = themed(({ colors, tones }) =>
  StyleSheet.create({
    // A browser then holds its place by the row. It gives up on an element whose padding changes, as a bubble's does.
    whole: { alignSelf: 'stretch', ...(Platform.OS === 'web' && { overflowAnchor: 'none' }) },
    divider: { paddingVertical: 12, paddingHorizontal: space.md },
    rule: { flex: 1, height: 1, backgroundColor: colors.brand },
    item: { alignItems: 'flex-start', paddingHorizontal: 12, paddingVertical: 1.5 },
    ownItem: { alignItems: 'flex-end' },
    lastItem: { paddingBottom: space.sm },
    sought: { backgroundColor: tones.amber.tint },
    bubble: {
      maxWidth: '82%',
      minWidth: size.target,
      minHeight: size.target,
      justifyContent: 'center',
      paddingHorizontal: 14,
      paddingVertical: space.sm,
      borderRadius: 20,
    },
    ownTail: { borderBottomEndRadius: 6 },
    theirTail: { borderBottomStartRadius: 6 },
    ownJoined: { borderTopEndRadius: 6 },
    theirJoined: { borderTopStartRadius: 6 },
    own: { backgroundColor: colors.brandFill },
    theirs: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    gone: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
    goneText: { flexShrink: 1, fontStyle: 'italic' },
    translation: { maxWidth: '86%' },
    foot: { paddingHorizontal: space.xs },
  }),
);
