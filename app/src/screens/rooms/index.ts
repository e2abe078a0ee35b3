import type { Feature } from '../../navigation/feature';
import { CreateRoomScreen } from './CreateRoomScreen';
import { RoomScreen } from './RoomScreen';
import { RoomsScreen } from './RoomsScreen';

export const roomsFeature: Feature = {
  tabs: { Rooms: RoomsScreen },
  screens: {
    CreateRoom: { component: CreateRoomScreen, title: 'rooms.create', path: 'rooms/new' },
    Room: { component: RoomScreen, title: 'rooms.title', path: 'rooms/:roomId' },
  },
};
