import type { RtpPacket } from 'werift';
import type { Connection } from './connection';
import type { AudioPeer } from './forwarder';

interface Seat {
  peer: AudioPeer;
  connection?: Connection;
  /** Which of everyone's downlinks carries them, while they are heard. */
  place?: number;
  loudAt: number;
  /** The time up to which their allowance of packets is used. */
  allowanceUsedTo: number;
}

const LOUD_BELOW = 50;
const PAUSE_MS = 500;

// Opus sends every 20 ms. Each packet goes out up to 49 times, so a flood has to stop here.
const MS_PER_PACKET = 10;
const BURST_MS = 3000;
const MAX_PAYLOAD_BYTES = 1275;

/** Passes each packet from those who are heard to everyone who may hear them. */
export class RoomAudio {
  private readonly seats = new Map<string, Seat>();

  setPeers(peers: AudioPeer[]): void {
    for (const [peerId, seat] of this.seats) {
      if (peers.some((peer) => peer.peerId === peerId)) continue;
      this.seats.delete(peerId);
      void seat.connection?.close();
    }
    for (const peer of peers) {
      const seat = this.seats.get(peer.peerId) ?? { peer, loudAt: -Infinity, allowanceUsedTo: -Infinity };
      seat.peer = peer;
      if (!peer.heard) seat.place = undefined;
      this.seats.set(peer.peerId, seat);
    }
    for (const seat of this.seats.values()) if (seat.peer.heard) seat.place ??= this.freePlace();
  }

  /** False if the peer is not in the room. */
  attach(peerId: string, connection: Connection): boolean {
    const seat = this.seats.get(peerId);
    if (!seat) return false;
    void seat.connection?.close();
    seat.connection = connection;
    return true;
  }

  forward(peerId: string, packet: RtpPacket, level: number): void {
    const from = this.seats.get(peerId);
    if (from?.place === undefined || !from.connection || packet.payload.length > MAX_PAYLOAD_BYTES) return;
    const now = performance.now();
    if (from.allowanceUsedTo > now) return;
    from.allowanceUsedTo = Math.max(from.allowanceUsedTo, now - BURST_MS) + MS_PER_PACKET;
    if (level < LOUD_BELOW) from.loudAt = now;
    for (const to of this.seats.values()) {
      if (to === from || to.peer.deafTo.includes(from.peer.userId)) continue;
      to.connection?.send(from.place, from.connection, packet, now);
    }
  }

  speaking(): string[] {
    const since = performance.now() - PAUSE_MS;
    return [...this.seats.values()]
      .filter(({ peer, loudAt }) => peer.heard && loudAt > since)
      .map(({ peer }) => peer.userId);
  }

  private freePlace(): number {
    const taken = new Set([...this.seats.values()].map(({ place }) => place));
    let place = 0;
    while (taken.has(place)) place++;
    return place;
  }
}
