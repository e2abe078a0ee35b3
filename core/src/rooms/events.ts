import type { ClientEvent } from '../api/contract';

export const roomEvents = {} satisfies Record<string, ClientEvent>;

export type RoomServerEvents = object;
