import type { EventEmitter } from 'node:events';
import { Refusal } from '@sle/core';

/** One device that may be connected to a room's audio. */
export interface AudioPeer {
  peerId: string;
  userId: string;
  /** Whether what it sends is passed on. */
  heard: boolean;
  /** The users whose audio it must not get. */
  deafTo: string[];
}

export interface AudioNetwork {
  listenOn: string;
  /** The addresses that devices are told to send to. */
  announced: string[];
  /** The first and last UDP port. Without them the system chooses. */
  ports?: [number, number];
}

export interface ForwarderEvents {
  speaking: [roomId: string, userIds: string[]];
  /** The room's connections are gone, and its members have to connect again. */
  lost: [roomId: string];
}

/** Carries rooms' audio. It knows no room rules, so another media server can take its place. */
export interface Forwarder extends Pick<EventEmitter<ForwarderEvents>, 'on'> {
  /** Says who is in a room. Anyone else is cut off, and an empty list ends the room. */
  setPeers(roomId: string, peers: AudioPeer[]): void;
  /** Answers a peer's WebRTC offer, in place of any connection that it had. */
  connect(roomId: string, peerId: string, offer: string): Promise<string>;
  stop(): Promise<void>;
}

export function audioUnavailable(): Refusal {
  return new Refusal('unavailable', 'The audio cannot be connected right now', { retryAfter: 1 });
}
