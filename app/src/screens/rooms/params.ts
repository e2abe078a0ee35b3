export interface RoomsScreens {
  Room: { roomId: string };
}
