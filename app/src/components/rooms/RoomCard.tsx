import { useNavigation } from '@react-navigation/native';
import type { RoomSummary } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { languageName } from '../../lib/languages';
import { AppText, Card, Icon, Pill, Row, UserText } from '../ui';

export function RoomHeading({ room }: { room: RoomSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <UserText variant="heading">{room.topic}</UserText>
      <Row wrap>
        <Pill tone="brand" label={languageName(room.langCode)} />
        {room.speakerCount > 0 && <Pill tone="green" icon="radio" label={t('rooms.live')} />}
        {room.full && <Pill tone="amber" label={t('rooms.full')} />}
      </Row>
    </>
  );
}

export function RoomCard({ room }: { room: RoomSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Room', { roomId: room.id })}>
      <RoomHeading room={room} />
      <Row wrap gap="md">
        <Row gap="xs">
          <Icon name="mic-outline" size={16} />
          <AppText variant="small" tone="soft">
            {t('rooms.speakersOf', { used: room.speakerCount, max: room.maxSpeakers })}
          </AppText>
        </Row>
        <Row gap="xs">
          <Icon name="headset-outline" size={16} />
          <AppText variant="small" tone="soft">
            {t('rooms.listeners', { count: room.listenerCount })}
          </AppText>
        </Row>
      </Row>
    </Card>
  );
}
