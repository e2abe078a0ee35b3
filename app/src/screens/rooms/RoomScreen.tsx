import type { ReactElement } from 'react';
import { LiveRoom } from '../../components/rooms/LiveRoom';
import { NoAudio } from '../../components/rooms/NoAudio';
import type { ScreenProps } from '../../navigation/routes';
import { webRtc } from '../../services/voice';

export function RoomScreen({ route, navigation }: ScreenProps<'Room'>): ReactElement {
  if (!webRtc) return <NoAudio />;
  const leave = (): void => navigation.popTo('Tabs', { screen: 'Rooms' });
  return <LiveRoom roomId={route.params.roomId} webRtc={webRtc} onLeave={leave} />;
}
