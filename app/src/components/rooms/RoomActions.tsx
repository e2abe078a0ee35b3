import { useNavigation } from '@react-navigation/native';
import type { RoomView } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/account';
import type { RoomControls } from '../../hooks/rooms/call';
import { confirm } from '../../stores/overlays';
import { Button, Row } from '../ui';

/** What concerns the whole room: the host's tools, and reporting it. */
export function RoomActions({ room, controls }: { room: RoomView; controls: RoomControls }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const isHost = room.hostId === userId;
  const askToClose = async (): Promise<void> => {
    const question = {
      title: t('rooms.closeTitle'),
      message: t('rooms.closeMessage'),
      action: t('rooms.close'),
    };
    if (await confirm({ ...question, destructive: true })) controls.close();
  };
  const report = (): void =>
    navigation.navigate('Report', { targetType: 'room', targetId: room.id, userId: room.creatorId });
  const look = { variant: 'outline', size: 'small' } as const;
  return (
    <Row wrap>
      {isHost && room.members.some(({ role, mutedByHost }) => role === 'speaker' && !mutedByHost) && (
        <Button
          {...look}
          icon="mic-off-outline"
          label={t('rooms.muteOthers')}
          onPress={() => controls.muteOthers()}
        />
      )}
      {isHost && (
        <Button
          {...look}
          icon="close-circle-outline"
          label={t('rooms.close')}
          onPress={() => void askToClose()}
        />
      )}
      {room.creatorId !== userId && (
        <Button {...look} icon="flag-outline" label={t('rooms.reportRoom')} onPress={report} />
      )}
    </Row>
  );
}
