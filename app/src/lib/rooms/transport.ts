import type { IceServer } from '@sle/core';

export interface VoiceChannel {
  roomId: string;
  iceServers: IceServer[];
}

/** A room's audio. Each `on…` returns the way to stop listening. */
export interface VoiceTransport {
  /** Connects, muted, in place of any earlier connection. Resolves once audio can flow. */
  join(channel: VoiceChannel): Promise<void>;
  leave(): void;
  /** Muting lets go of the microphone. Unmuting rejects if it cannot be opened. */
  setMuted(muted: boolean): Promise<void>;
  /** Tells who is talking, each time that changes. */
  onSpeaking(listener: (userIds: string[]) => void): () => void;
  /** Tells that a connection that was working has stopped. */
  onLost(listener: () => void): () => void;
}
