import { useNavigation } from '@react-navigation/native';
import type { Conversation, Partner } from '@sle/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/account';
import { useBlock } from '../../hooks/discover/blocks';
import { chatCacheOf } from '../../lib/chat/cache';
import { describeError } from '../../lib/i18n';
import { toast } from '../../stores/overlays';
import { ErrorBanner, IconButton, Row, Sheet, SwitchRow } from '../ui';
import { ActionRows } from './ActionRows';

function Options({ conversation, partner }: { conversation: Conversation; partner: Partner }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cache = chatCacheOf(useSession());
  const [open, setOpen] = useState(false);
  const { userId } = partner;
  const mute = useMutation({ mutationFn: (muted: boolean) => cache.mute(conversation.id, muted) });
  const block = useBlock(partner);
  useEffect(() => {
    if (block.error) toast(describeError(block.error));
  }, [block.error]);

  function close(): void {
    setOpen(false);
    if (mute.isError) mute.reset();
  }

  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t('chat.options')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('chat.options')} onClose={close}>
          <SwitchRow
            icon="notifications-off-outline"
            label={t('chat.mute')}
            detail={t('chat.muteDetail')}
            value={mute.isPending ? mute.variables : Boolean(conversation.muted)}
            disabled={mute.isPending}
            onChange={mute.mutate}
          />
          <ErrorBanner error={mute.error} />
          <ActionRows
            onClose={close}
            actions={[
              !conversation.readOnly && {
                icon: 'person-outline',
                label: t('chat.profile'),
                run: () => navigation.navigate('Profile', { userId }),
              },
              { icon: 'ban-outline', label: t('chat.block'), danger: true, run: block.run },
              {
                icon: 'flag-outline',
                label: t('chat.report'),
                run: () => navigation.navigate('Report', { targetType: 'user', targetId: userId, userId }),
              },
            ]}
          />
        </Sheet>
      )}
    </>
  );
}

/** The buttons in a chat's header. */
export function ChatMenu({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: conversationId, partner } = conversation;
  return (
    <Row gap="none">
      <IconButton
        icon="search"
        label={t('chat.search.title')}
        onPress={() => navigation.navigate('ChatSearch', { conversationId })}
      />
      {partner && <Options conversation={conversation} partner={partner} />}
    </Row>
  );
}
