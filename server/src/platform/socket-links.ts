import { ServerResponse, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Socket } from 'socket.io';
import { Adapter } from 'socket.io-adapter';
import { WebSocket, WebSocketServer, type ServerOptions } from 'ws';

// A device this far behind has stopped reading. It catches up from the database when it reconnects.
const MAX_UNREAD_BYTES = 8 * 1024 * 1024;

/** An EVENT packet of the Socket.IO protocol. */
export function eventPacket(name: string, payload: unknown): string {
  return `2${JSON.stringify([name, payload])}`;
}

const corked: Duplex[] = [];

function writeGathered(): void {
  for (const stream of corked.splice(0)) stream.uncork();
}

/** Writes all that is sent in one turn of the event loop with one system call, in place of one for each packet. */
class GatheringLink extends WebSocket {
  stream?: Duplex;

  override send(data: Parameters<WebSocket['send']>[0], sent?: unknown): void {
    if (this.bufferedAmount > MAX_UNREAD_BYTES) return this.terminate();
    const { stream } = this;
    if (stream?.writableCorked === 0) {
      stream.cork();
      if (corked.push(stream) === 1) process.nextTick(writeGathered);
    }
    super.send(data);
    // Engine.IO holds the next packet back until this call. A failed write closes the link, which it also hears of.
    if (typeof sent === 'function') sent();
  }
}

/** Socket.IO's `wsEngine`. */
export class GatheringEngine extends WebSocketServer<typeof GatheringLink> {
  constructor(options: ServerOptions) {
    super({ ...options, WebSocket: GatheringLink });
  }

  override handleUpgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
    opened: (link: GatheringLink, request: IncomingMessage) => void,
  ): void {
    super.handleUpgrade(request, stream, head, (link) => opened(Object.assign(link, { stream }), request));
  }
}

/** Socket.IO's `adapter`. Devices are found by user, so the room that each socket is given would go unused. */
export class RoomlessAdapter extends Adapter {
  override addAll(): void {}
}

/** Engine.IO middleware. An upgrade's stand-in response lives as long as the link, and would keep its request. */
export function forgetUpgrade(_request: IncomingMessage, response: object, next: () => void): void {
  if (!(response instanceof ServerResponse)) Object.assign(response, { req: null });
  next();
}

/** Lets go of the HTTP request that opened the link, as Socket.IO's guide to memory use advises. */
export function forgetHandshake(socket: Socket): void {
  Object.assign(socket.conn, { request: null });
  Object.assign(socket, { handshake: null });
}
