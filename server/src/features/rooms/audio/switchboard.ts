import PQueue from 'p-queue';
import { Connection } from './connection';
import type { AudioNetwork, AudioPeer } from './forwarder';
import { RoomAudio } from './room-audio';

const REPEAT_SPEAKING_MS = 2000;

/** Every room's audio in this process. */
export class Switchboard {
  private readonly rooms = new Map<string, { audio: RoomAudio; told: string; toldAt: number }>();
  // werift finds a free port and binds it in two steps, so two connections at once would collide.
  private readonly answering = new PQueue({ concurrency: 1, timeout: 5000 });
  private lastPort = 0;

  constructor(private readonly network: AudioNetwork) {}

  setPeers(roomId: string, peers: AudioPeer[]): void {
    const room = this.rooms.get(roomId) ?? { audio: new RoomAudio(), told: '', toldAt: 0 };
    room.audio.setPeers(peers);
    if (peers.length > 0) this.rooms.set(roomId, room);
    else this.rooms.delete(roomId);
  }

  connect(roomId: string, peerId: string, offer: string): Promise<string> {
    return this.answering.add(async () => {
      const connection = new Connection({ ...this.network, ports: this.portsToTry() });
      const audio = this.rooms.get(roomId)?.audio;
      try {
        const { sdp, port } = await connection.answer(offer, (packet, level) =>
          audio?.forward(peerId, packet, level),
        );
        if (!audio?.attach(peerId, connection)) throw new Error('The member has left');
        this.lastPort = port;
        return sdp;
      } catch (error) {
        this.lastPort = 0;
        void connection.close();
        throw error;
      }
    });
  }

  /** Tells of each change in who is talking, and repeats it now and then for those who missed it. */
  reportSpeaking(report: (roomId: string, userIds: string[]) => void): void {
    const now = performance.now();
    for (const [roomId, room] of this.rooms) {
      const userIds = room.audio.speaking();
      if (userIds.join() === room.told && now - room.toldAt < REPEAT_SPEAKING_MS) continue;
      room.told = userIds.join();
      room.toldAt = now;
      report(roomId, userIds);
    }
  }

  /** Goes round the range, so that a port rests before it serves another device. */
  private portsToTry(): AudioNetwork['ports'] {
    if (!this.network.ports) return undefined;
    const [first, last] = this.network.ports;
    const next = this.lastPort + 1;
    return [next > first && next < last ? next : first, last];
  }
}
