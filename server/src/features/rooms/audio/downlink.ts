export interface PacketPosition {
  sequenceNumber: number;
  timestamp: number;
}

const SAMPLES_PER_MS = 48;
const MAX_GAP = 50;

/**
 * The numbering of one stream to one listener. Speakers take turns on it, yet its numbers must keep
 * rising in small steps, or the listener's SRTP and jitter buffer would reject the packets.
 */
export class Downlink {
  private source?: object;
  private lastIn: PacketPosition = { sequenceNumber: 0, timestamp: 0 };
  private lastOut: PacketPosition = { sequenceNumber: 0, timestamp: 0 };
  private lastAt?: number;

  /** Undefined for a packet that is a repeat or has been overtaken. A short gap stays, to show the loss. */
  renumber(source: object, packet: PacketPosition, nowMs: number): PacketPosition | undefined {
    const gap = ((packet.sequenceNumber - this.lastIn.sequenceNumber) << 16) >> 16;
    const continues = source === this.source && Math.abs(gap) <= MAX_GAP;
    if (continues && gap <= 0) return undefined;
    const samples = continues
      ? packet.timestamp - this.lastIn.timestamp
      : Math.round(Math.max(20, nowMs - (this.lastAt ?? nowMs)) * SAMPLES_PER_MS);
    this.source = source;
    this.lastIn = packet;
    this.lastAt = nowMs;
    this.lastOut = {
      sequenceNumber: (this.lastOut.sequenceNumber + (continues ? gap : 1)) & 0xffff,
      timestamp: (this.lastOut.timestamp + samples) >>> 0,
    };
    return this.lastOut;
  }
}
