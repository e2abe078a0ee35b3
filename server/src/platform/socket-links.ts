import type { Writable } from 'node:stream';
import type { Socket } from 'socket.io';

type Link = Socket['conn'];

const FINAL_TEXT_FRAME = 0x81;

/** A WebSocket text frame as a server sends it, unmasked (RFC 6455, section 5.2). */
export function textFrame(text: string): Buffer {
  const length = Buffer.byteLength(text);
  const lengthBytes = length < 126 ? 0 : length < 65_536 ? 2 : 8;
  const frame = Buffer.allocUnsafe(2 + lengthBytes + length);
  frame[0] = FINAL_TEXT_FRAME;
  frame[1] = lengthBytes === 0 ? length : lengthBytes === 2 ? 126 : 127;
  if (lengthBytes === 2) frame.writeUInt16BE(length, 2);
  if (lengthBytes === 8) frame.writeBigUInt64BE(BigInt(length), 2);
  frame.write(text, 2 + lengthBytes);
  return frame;
}

/** An event in Socket.IO's wire format, so that one encoding serves every device that gets it. */
export function eventFrame(name: string, payload: unknown): Buffer {
  return textFrame(`42${JSON.stringify([name, payload])}`);
}

/**
 * Takes over all that is sent on one link, and writes what a turn of the event loop has gathered at once.
 * By itself Engine.IO makes a system call for each packet, which is half the work of delivering a message.
 */
export class LinkWriter {
  private frames: Buffer[] = [];
  private readonly stream: Writable;

  constructor({ transport, request }: Link) {
    this.stream = request.socket;
    const addPacket = (text: unknown): void => this.add(textFrame(String(text)));
    transport.send = (packets) => {
      for (const packet of packets) transport['parser'].encodePacket(packet, false, addPacket);
      transport.emit('drain');
    };
    const close = transport.close.bind(transport);
    transport.close = (closed) => {
      this.flush();
      close(closed);
    };
  }

  add(frame: Buffer): void {
    if (this.frames.push(frame) === 1) process.nextTick(() => this.flush());
  }

  private flush(): void {
    const { frames } = this;
    this.frames = [];
    if (frames.length > 0 && this.stream.writable) this.stream.write(Buffer.concat(frames));
  }
}

/** Lets go of the HTTP request that opened the link, which an idle connection would otherwise keep in memory. */
export function forgetHandshake({ conn, handshake }: Socket): void {
  Object.assign(conn, { request: null });
  Object.assign(handshake, { headers: {}, auth: {}, query: {} });
}
