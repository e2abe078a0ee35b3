import { ServerResponse, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Socket } from 'socket.io';
import { Adapter } from 'socket.io-adapter';
import { WebSocket, WebSocketServer, type ServerOptions } from 'ws';
import { PING } from './socket-packets';

// A device this far behind has stopped reading. It catches up from the database when it reconnects.
const MAX_UNREAD_BYTES = 8 * 1024 * 1024;

const corked: Duplex[] = [];

function writeGathered(): void {
  for (const stream of corked.splice(0)) stream.uncork();
}

/** Writes all that is sent in one turn of the event loop with one system call, in place of one for each packet. */
export class Link extends WebSocket {
  stream?: Duplex;
  /** Is offered each text packet first. Those that it takes never reach Socket.IO. */
  take?: (packet: string) => boolean;
  /** The packet after a ping is passed on, since Engine.IO then waits longer for a pong that is queued behind it. */
  private pinged = false;

  override emit(name: string | symbol, ...args: unknown[]): boolean {
    if (name === 'message') {
      const [data, isBinary] = args as [Buffer, boolean];
      if (!this.pinged && !isBinary && this.take?.(data.toString())) return true;
      this.pinged = false;
    }
    return super.emit(name, ...args);
  }

  override send(packet: string, sent?: unknown): void {
    const { stream } = this;
    if (stream?.writableCorked === 0) {
      if (this.bufferedAmount > MAX_UNREAD_BYTES) return this.terminate();
      stream.cork();
      if (corked.push(stream) === 1) process.nextTick(writeGathered);
    }
    if (packet === PING) this.pinged = true;
    super.send(packet);
    // Engine.IO holds the next packet back until this call. A failed write closes the link, which it also hears of.
    if (typeof sent === 'function') sent();
  }
}

const links = new WeakMap<object, Link>();

/** Socket.IO's `wsEngine`. */
export class GatheringEngine extends WebSocketServer<typeof Link> {
  constructor(options: ServerOptions) {
    super({ ...options, WebSocket: Link });
  }

  override handleUpgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
    opened: (link: Link, request: IncomingMessage) => void,
  ): void {
    super.handleUpgrade(request, stream, head, (link) => {
      links.set(request, Object.assign(link, { stream }));
      opened(link, request);
    });
  }
}

/** A link can sign in again after its request has been let go of, so it is then known by its Engine.IO socket. */
export function linkOf({ conn }: Socket): Link {
  const link = (links.get(conn) ?? links.get(conn.request)) as Link;
  links.set(conn, link);
  return link;
}

/** Socket.IO's `adapter`. Devices are found by user, so the room that each socket is given would go unused. */
export class RoomlessAdapter extends Adapter {
  override addAll(): void {}
}

/** Engine.IO middleware. With one transport no client needs to move its session, which would leave its link behind. */
export function refuseMoves(
  request: IncomingMessage,
  _response: object,
  next: (error?: Error) => void,
): void {
  const query = new URLSearchParams(request.url?.replace(/^[^?]*/, ''));
  next(query.has('sid') ? new Error('A session keeps its link') : undefined);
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
