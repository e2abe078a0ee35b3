import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@sle/core';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveFromChat } from '../../hooks/chat/save-expression';
import type { TimelineItem } from '../../lib/chat/timeline';
import { toast } from '../../stores/overlays';
import { ListRow, Sheet, UserText, type IconName } from '../ui';

interface MessageActionsProps {
  item: TimelineItem;
  conversation: Conversation;
  onClose: () => void;
}

export function MessageActions({ item, conversation, onClose }: MessageActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSaveFromChat(conversation.partner);
  const { own, text, message } = item;

  const correct = (messageId: string): void =>
    navigation.navigate('CorrectionEditor', { conversationId: conversation.id, messageId, original: text });
  const copy = async (): Promise<void> => {
    const copied = await setStringAsync(text).catch(() => false);
    toast(t(copied ? 'chat.copied' : 'chat.notCopied'));
  };
  const row = (icon: IconName, label: string, act: () => unknown): ReactElement => (
    <ListRow
      icon={icon}
      label={label}
      trailing={null}
      onPress={() => {
        onClose();
        act();
      }}
    />
  );

  return (
    <Sheet title={t('chat.actions')} onClose={onClose}>
      <UserText tone="soft" numberOfLines={2}>
        {text}
      </UserText>
      {message &&
        !own &&
        !conversation.readOnly &&
        row('create-outline', t('chat.correct'), () => correct(message.id))}
      {row('bookmark-outline', t('chat.saveExpression'), () => save(text))}
      {row('copy-outline', t('chat.copy'), copy)}
    </Sheet>
  );
}
