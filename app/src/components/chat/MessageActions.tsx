import { useNavigation } from '@react-navigation/native';
import type { Conversation, Correction } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMessageLanguages } from '../../hooks/chat/languages';
import { useListen } from '../../hooks/chat/listen';
import { useSaveFromChat } from '../../hooks/chat/save-expression';
import type { TimelineItem } from '../../lib/chat/timeline';
import { radius, space, themed } from '../../lib/theme';
import { copyText } from '../../services/clipboard';
import { Sheet, UserText } from '../ui';
import { ActionRows } from './ActionRows';

/** A message, or a correction that the user received on it. */
export interface Held {
  item: TimelineItem;
  correction?: Correction;
}

interface MessageActionsProps extends Held {
  conversation: Conversation;
  translated: boolean;
  onToggleTranslation: () => void;
  onClose: () => void;
}

export function MessageActions({
  item: { own, message, ...item },
  correction,
  conversation: { id: conversationId, partner, readOnly },
  translated,
  onToggleTranslation,
  onClose,
}: MessageActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const save = useSaveFromChat(partner);
  const listen = useListen();
  const langCodes = useMessageLanguages(partner, own);
  const text = correction?.corrected ?? item.text;

  return (
    <Sheet title={t(correction ? 'corrections.actions' : 'chat.actions')} onClose={onClose}>
      <View style={styles.quote}>
        <UserText variant="small" numberOfLines={2}>
          {text}
        </UserText>
      </View>
      <ActionRows
        onClose={onClose}
        actions={[
          !correction && {
            icon: 'language-outline',
            label: t(translated ? 'chat.hideTranslation' : 'chat.translate'),
            run: onToggleTranslation,
          },
          message &&
            !own &&
            !readOnly && {
              icon: 'create-outline',
              label: t('chat.correct'),
              run: () =>
                navigation.navigate('CorrectionEditor', {
                  conversationId,
                  messageId: message.id,
                  original: text,
                }),
            },
          { icon: 'bookmark-outline', label: t('chat.saveExpression'), run: () => save(text, correction) },
          { icon: 'volume-high-outline', label: t('chat.listen'), run: () => listen(text, langCodes) },
          { icon: 'copy-outline', label: t('chat.copy'), run: () => copyText(text) },
          message &&
            (!own || correction) && {
              icon: 'flag-outline',
              label: t('chat.report'),
              run: () =>
                navigation.navigate('Report', {
                  targetType: 'message',
                  targetId: message.id,
                  userId: partner?.userId,
                  correctionId: correction?.id,
                }),
            },
        ]}
      />
    </Sheet>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    quote: { marginBottom: space.xs, padding: 12, borderRadius: radius.md, backgroundColor: colors.sunken },
  }),
);
