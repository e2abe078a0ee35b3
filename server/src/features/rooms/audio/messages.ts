import type { AudioPeer } from './forwarder';

export type ToWorker =
  | { type: 'peers'; roomId: string; peers: AudioPeer[] }
  | { type: 'offer'; requestId: string; roomId: string; peerId: string; sdp: string };

export type FromWorker =
  | { type: 'answer'; requestId: string; sdp: string }
  | { type: 'failure'; requestId?: string; message: string }
  | { type: 'speaking'; roomId: string; userIds: string[] };
