import { isOnStage, type RoomView, type ShownRoomMember } from '@sle/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/account';
import type { RoomControls } from '../../hooks/rooms/call';
import { space } from '../../lib/theme';
import { AppText, Button, Card, Column, Row } from '../ui';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { SpeakerTile } from './SpeakerTile';

interface RoomMembersProps {
  room: RoomView;
  speaking: string[];
  controls: RoomControls;
}

export function RoomMembers({ room, speaking, controls }: RoomMembersProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = room.members.find((member) => member.userId === chosenId);
  const isHost = room.hostId === userId;
  const hands = isHost ? room.members.filter((member) => member.handRaised && member.userId !== userId) : [];
  const choose = (member: ShownRoomMember): (() => void) | undefined =>
    member.userId === userId ? undefined : () => setChosenId(member.userId);
  // Otherwise the sheet would come back if they did.
  if (chosenId && !chosen) setChosenId(undefined);

  return (
    <>
      <Card
        icon="mic-outline"
        title={t('rooms.speakersOf', { used: room.speakerCount, max: room.maxSpeakers })}
      >
        {room.speakerCount === 0 && <AppText tone="soft">{t('rooms.noSpeakers')}</AppText>}
        <Row wrap gap="none" style={styles.stage}>
          {room.members.filter(isOnStage).map((member) => (
            <SpeakerTile
              key={member.userId}
              member={member}
              talking={speaking.includes(member.userId)}
              onPress={choose(member)}
            />
          ))}
        </Row>
      </Card>
      {hands.length > 0 && (
        <Card icon="hand-left-outline" title={t('rooms.raisedHands')}>
          {hands.map((member) => (
            <Row key={member.userId}>
              <Column grow>
                <MemberRow member={member} onPress={choose(member)} />
              </Column>
              <Button
                variant="tinted"
                size="small"
                label={t(isOnStage(member) ? 'rooms.allowUnmute' : 'rooms.promote')}
                style={styles.invite}
                onPress={() => controls.setRole(member.userId, 'speaker')}
              />
            </Row>
          ))}
        </Card>
      )}
      <Card icon="headset-outline" title={t('rooms.listeners', { count: room.listenerCount })}>
        {room.members
          .filter((member) => !isOnStage(member) && !hands.includes(member))
          .map((member) => (
            <MemberRow key={member.userId} member={member} onPress={choose(member)} />
          ))}
      </Card>
      {chosen && (
        <MemberSheet
          member={chosen}
          controls={isHost ? controls : undefined}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'flex-start', rowGap: space.sm },
  invite: { maxWidth: '50%' },
});
