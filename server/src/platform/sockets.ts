import type { Server as HttpServer } from 'node:http';
import { Refusal, type AckOf, type ClientEvent, type OutputOf, type ServerEvents } from '@sle/core';
import { Server, type Socket } from 'socket.io';
import type { Bus } from './bus';
import { admit, bearerToken, type Authenticator, type Caller, type Member } from './caller';
import { invalidInput, problemFor } from './failures';
import type { Log } from './log';
import {
  eventPacket,
  forgetHandshake,
  forgetUpgrade,
  GatheringEngine,
  RoomlessAdapter,
} from './socket-links';

declare module './bus' {
  interface Topics {
    'socket:send': { userIds: readonly string[]; name: string; payload: unknown };
  }
}

/** One device's connection. `caller` is refreshed when the account changes, and once a minute. */
export interface Device {
  caller: Member;
  readonly socket: Socket;
}

type EventHandler<E extends ClientEvent> = (
  payload: OutputOf<E['payload']>,
  device: Device,
) => Promise<AckOf<E>> | AckOf<E>;
type DeviceListener = (device: Device) => void;

// Far above any valid event, so that an oversized one still gets an answer; past it the link is closed.
const MAX_EVENT_BYTES = 4 * 1024 * 1024;
const RECHECK_BATCH = 1000;

/** The members' sockets on this node, and the way to reach their sockets on every node. */
export class Sockets {
  readonly served = new Map<string, { event: ClientEvent; handler: EventHandler<ClientEvent> }>();
  private readonly io: Server;
  private readonly devicesByUser = new Map<string, Device[]>();
  private readonly listeners = { connect: [] as DeviceListener[], disconnect: [] as DeviceListener[] };

  constructor(
    server: HttpServer,
    private readonly authenticator: Authenticator,
    private readonly bus: Bus,
    private readonly log: Log,
  ) {
    this.io = new Server(server, {
      transports: ['websocket'],
      wsEngine: GatheringEngine,
      adapter: RoomlessAdapter,
      serveClient: false,
      maxHttpBufferSize: MAX_EVENT_BYTES,
    });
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
      for (const { socket } of this.devicesOf(userId))
        socket.conn.send((packet ??= eventPacket(name, payload)));
  }

  private async identify(socket: Socket): Promise<undefined> {
    const token: unknown = bearerToken(socket.handshake.headers.authorization) ?? socket.handshake.auth.token;
    const caller = typeof token === 'string' ? await this.authenticator.byToken(token) : undefined;
    socket.data = { caller: admit(caller, 'member'), socket } satisfies Device;
  }

  private welcome(device: Device): void {
    const { socket } = device;
    const { userId } = device.caller;
    forgetHandshake(socket);
    this.devicesByUser.set(userId, this.devicesOf(userId).concat(device));
    socket.onAny((name: unknown, ...args: unknown[]) => void this.answer(device, name, args));
    socket.on('disconnect', () => {
      const others = this.devicesOf(userId).filter((other) => other !== device);
      if (others.length > 0) this.devicesByUser.set(userId, others);
      else this.devicesByUser.delete(userId);
      for (const listener of this.listeners.disconnect) listener(device);
    });
    for (const listener of this.listeners.connect) listener(device);
  }

  private async answer(device: Device, name: unknown, args: unknown[]): Promise<void> {
    const acknowledge =
      typeof args.at(-1) === 'function' ? (args.pop() as (answer: unknown) => void) : undefined;
    const served = this.served.get(String(name));
    try {
      if (!served) throw new Refusal('invalid', 'No such event');
      const payload = served.event.payload.safeParse(args[0]);
      if (!payload.success) throw invalidInput(payload.error.issues);
      const answer = await served.handler(payload.data, device);
      acknowledge?.(answer ?? {});
    } catch (error) {
      const problem = problemFor(error, this.log);
      acknowledge?.({ ...served?.event.refusal?.(problem), error: problem });
    }
  }
}
