export interface RoomsScreens {
  CreateRoom: undefined;
  Room: { roomId: string };
}
