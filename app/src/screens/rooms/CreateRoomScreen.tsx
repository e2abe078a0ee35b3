import { useCallback, type ReactElement } from 'react';
import { RoomForm } from '../../components/rooms/RoomForm';
import { Page } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

export function CreateRoomScreen({ navigation }: ScreenProps<'CreateRoom'>): ReactElement {
  const enter = useCallback((roomId: string) => navigation.replace('Room', { roomId }), [navigation]);
  return (
    <Page>
      <RoomForm onCreated={enter} />
    </Page>
  );
}
