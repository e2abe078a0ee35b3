import type { ReactElement } from 'react';
import { NoAudio } from '../../components/rooms/NoAudio';
import { RoomList } from '../../components/rooms/RoomList';
import { webRtc } from '../../services/voice';

export function RoomsScreen(): ReactElement {
  return webRtc ? <RoomList /> : <NoAudio />;
}
