import type { Server as HttpServer } from 'node:http';
import type { ClientEvent, ServerEvents } from '@sle/core';
import { Server, type Socket } from 'socket.io';
import type { Bus } from './bus';
import { admit, bearerToken, type Authenticator, type Caller, type Member } from './caller';
import { problemFor } from './failures';
import type { Log } from './log';
import { Answerer, type EventHandler, type ServedEvents } from './socket-answers';
import {
  forgetHandshake,
  forgetUpgrade,
  GatheringEngine,
  linkOf,
  refuseMoves,
  RoomlessAdapter,
  type Link,
} from './socket-links';
import { eventPacket } from './socket-packets';

declare module './bus' {
  interface Topics {
    'socket:send': { userIds: readonly string[]; name: string; payload: unknown };
  }
}

/** One device's connection. `caller` is refreshed when the account changes, and once a minute. */
export interface Device {
  caller: Member;
  readonly socket: Socket;
  readonly link: Link;
}

type DeviceListener = (device: Device) => void;

// Far above any valid event, so that an oversized one still gets an answer; past it the link is closed.
const MAX_EVENT_BYTES = 4 * 1024 * 1024;
// Messages wait while a batch's rows are read.
const RECHECK_BATCH = 100;

/** The members' sockets on this node, and the way to reach their sockets on every node. */
export class Sockets {
  readonly served: ServedEvents = new Map();
  private readonly answerer: Answerer;
  private readonly io: Server;
  private readonly devicesByUser = new Map<string, Device[]>();
  private readonly listeners = { connect: [] as DeviceListener[], disconnect: [] as DeviceListener[] };

  constructor(
    server: HttpServer,
    private readonly authenticator: Authenticator,
    private readonly bus: Bus,
    log: Log,
  ) {
    this.answerer = new Answerer(this.served, log);
    this.io = new Server(server, {
      transports: ['websocket'],
      wsEngine: GatheringEngine,
      adapter: RoomlessAdapter,
      serveClient: false,
      maxHttpBufferSize: MAX_EVENT_BYTES,
    });
    this.io.engine.use(refuseMoves);
    this.io.engine.use(forgetUpgrade);
    this.io.use((socket, next) => {
      this.identify(socket).then(next, (error: unknown) => {
        const problem = problemFor(error, log);
        next(Object.assign(new Error(problem.code), { data: problem }));
      });
    });
    this.io.on('connection', (socket) => this.welcome(socket.data as Device));
    bus.subscribe('socket:send', ({ userIds, name, payload }) => this.emit(userIds, name, payload));
    bus.subscribe('user:changed', ({ userId }) => {
      this.emit([userId], 'account:changed', {});
      return this.recheck(this.devicesOf(userId));
    });
  }

  serve<E extends ClientEvent>(event: E, handler: EventHandler<E>): void {
    this.served.set(event.name, { event, handler: handler as EventHandler<ClientEvent> });
  }

  on(change: 'connect' | 'disconnect', listener: DeviceListener): void {
    this.listeners[change].push(listener);
  }

  /** Sends to every device of these users, on any node, at most once. */
  send<Name extends keyof ServerEvents>(
    userIds: readonly string[],
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    this.emit(userIds, name, payload);
    this.bus.publishToOthers('socket:send', { userIds, name, payload });
  }

  /** Sends to one device on this node. */
  sendTo<Name extends keyof ServerEvents>(device: Device, name: Name, payload: ServerEvents[Name]): void {
    if (device.socket.connected) device.link.send(eventPacket(name, payload));
  }

  /** The user's devices on this node. */
  devicesOf(userId: string): readonly Device[] {
    return this.devicesByUser.get(userId) ?? [];
  }

  /** The users with a device on this node. */
  connectedUsers(): string[] {
    return [...this.devicesByUser.keys()];
  }

  /** Cuts off the devices whose token or account no longer allows a socket, and refreshes the rest. */
  async recheck(devices: readonly Device[] = [...this.devicesByUser.values()].flat()): Promise<void> {
    for (let start = 0; start < devices.length; start += RECHECK_BATCH) {
      const batch = devices.slice(start, start + RECHECK_BATCH);
      const callers = await this.authenticator.byTokenHashes(batch.map(({ caller }) => caller.tokenHash));
      const byHash = new Map<string, Caller>(callers.map((caller) => [caller.tokenHash, caller]));
      for (const device of batch) {
        try {
          device.caller = admit(byHash.get(device.caller.tokenHash), 'member');
        } catch {
          device.socket.disconnect(true);
        }
      }
    }
  }

  /** Closes the links in the way that makes apps reconnect. */
  close(): void {
    this.io.engine.close();
  }

  private emit(userIds: readonly string[], name: string, payload: unknown): void {
    // One encoding serves every device.
    let packet: string | undefined;
    for (const userId of userIds)
      for (const { link } of this.devicesOf(userId)) link.send((packet ??= eventPacket(name, payload)));
  }

  private async identify(socket: Socket): Promise<undefined> {
    const token: unknown = bearerToken(socket.handshake.headers.authorization) ?? socket.handshake.auth.token;
    const caller = typeof token === 'string' ? await this.authenticator.byToken(token) : undefined;
    socket.data = { caller: admit(caller, 'member'), socket, link: linkOf(socket) } satisfies Device;
  }

  private welcome(device: Device): void {
    const { socket } = device;
    const { userId } = device.caller;
    forgetHandshake(socket);
    this.devicesByUser.set(userId, this.devicesOf(userId).concat(device));
    this.answerer.listenTo(device);
    socket.on('disconnect', () => {
      const others = this.devicesOf(userId).filter((other) => other !== device);
      if (others.length > 0) this.devicesByUser.set(userId, others);
      else this.devicesByUser.delete(userId);
      for (const listener of this.listeners.disconnect) listener(device);
    });
    for (const listener of this.listeners.connect) listener(device);
  }
}
