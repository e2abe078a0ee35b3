import { events } from '@sle/core';
import type { Bus } from './bus';
import type { Jobs } from './jobs';
import type { Device, Sockets } from './sockets';

declare module './bus' {
  interface Topics {
    'presence:change': { userId: string; online: boolean };
    'presence:roster': { userIds: string[] };
    'presence:joined': Record<string, never>;
  }
}

const ROSTER_EVERY_MS = 5000;
const MISSED_ROSTERS_ALLOWED = 3;

/**
 * Who has the app in the foreground, on any node. Nodes announce each change and repeat their
 * whole roster, so a lost notice heals and a crashed node's users go offline. Nothing is stored.
 */
export class Presence {
  private readonly foreground = new Set<Device>();
  private readonly nodes = new Map<string, { users: Set<string>; missedRosters: number }>();
  private readonly listeners: ((userId: string, online: boolean) => void)[] = [];

  constructor(
    private readonly sockets: Sockets,
    private readonly bus: Bus,
    jobs: Jobs,
  ) {
    sockets.on('connect', (device) => this.move(device, true));
    sockets.on('disconnect', (device) => this.move(device, false));
    sockets.serve(events.people.presence, ({ state }, device) => this.move(device, state === 'foreground'));
    bus.subscribe('presence:change', ({ userId, online }, { nodeId }) => this.set(nodeId, userId, online));
    bus.subscribe('presence:roster', ({ userIds }, { nodeId }) => this.replaceRoster(nodeId, userIds));
    bus.subscribe('presence:joined', () => this.announceRoster());
    bus.publishToOthers('presence:joined', {});
    jobs.onEveryNode('presence', ROSTER_EVERY_MS, () => {
      this.announceRoster();
      this.forgetSilentNodes();
    });
  }

  isOnline(userId: string): boolean {
    for (const { users } of this.nodes.values()) if (users.has(userId)) return true;
    return false;
  }

  everyoneOnline(): Set<string> {
    return new Set([...this.nodes.values()].flatMap(({ users }) => [...users]));
  }

  /** The users in the foreground on this node. */
  onlineHere(): string[] {
    return [...(this.nodes.get(this.bus.nodeId)?.users ?? [])];
  }

  /** Called on every node when someone's first device comes to the foreground or their last one leaves it. */
  onChange(listener: (userId: string, online: boolean) => void): void {
    this.listeners.push(listener);
  }

  private move(device: Device, inForeground: boolean): void {
    if (inForeground === this.foreground.has(device)) return;
    if (inForeground) this.foreground.add(device);
    else this.foreground.delete(device);
    const { userId } = device.caller;
    const online = this.sockets.devicesOf(userId).some((other) => this.foreground.has(other));
    this.set(this.bus.nodeId, userId, online);
    this.bus.publishToOthers('presence:change', { userId, online });
  }

  private node(nodeId: string): { users: Set<string>; missedRosters: number } {
    const node = this.nodes.get(nodeId) ?? { users: new Set<string>(), missedRosters: 0 };
    this.nodes.set(nodeId, node);
    return node;
  }

  private set(nodeId: string, userId: string, onlineThere: boolean): void {
    const before = this.isOnline(userId);
    this.node(nodeId).users[onlineThere ? 'add' : 'delete'](userId);
    if (this.isOnline(userId) !== before) for (const listener of this.listeners) listener(userId, !before);
  }

  private replaceRoster(nodeId: string, userIds: string[]): void {
    const node = this.node(nodeId);
    node.missedRosters = 0;
    const roster = new Set(userIds);
    for (const userId of node.users) if (!roster.has(userId)) this.set(nodeId, userId, false);
    for (const userId of roster) if (!node.users.has(userId)) this.set(nodeId, userId, true);
  }

  private announceRoster(): void {
    this.bus.publishToOthers('presence:roster', { userIds: this.onlineHere() });
  }

  private forgetSilentNodes(): void {
    for (const [nodeId, node] of this.nodes) {
      if (nodeId === this.bus.nodeId || ++node.missedRosters <= MISSED_ROSTERS_ALLOWED) continue;
      this.replaceRoster(nodeId, []);
      this.nodes.delete(nodeId);
    }
  }
}
