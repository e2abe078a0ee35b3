import type { ServerEvents } from '@sle/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { withinReach } from '../people/reach';
import { profiles } from '../people/tables';
import { Lanes } from './lanes';
import { conversationMembers as members } from './tables';

/**
 * Tells chat partners within reach when someone comes or goes. Every node hears of every change,
 * so each tells only its own devices.
 */
export function sharePresence({ db, clock, log, bus, presence, sockets, onClose }: Context): void {
  const shownOnline = new Set<string>();
  const lanes = new Lanes();
  let closed = false;

  async function showsPresence(userId: string): Promise<boolean> {
    return (
      (await db.$count(profiles, and(eq(profiles.userId, userId), eq(profiles.hidesPresence, false)))) > 0
    );
  }

  async function announce(userId: string, inForeground: boolean): Promise<void> {
    if (closed) return;
    const online = inForeground && (await showsPresence(userId));
    // Silence when nothing shown changes, since even `online: false` would give a hidden user away.
    if (online === shownOnline.has(userId)) return;
    shownOnline[online ? 'add' : 'delete'](userId);
    const partners = await db
      .select({ id: members.partnerId })
      .from(members)
      .where(and(eq(members.userId, userId), withinReach(userId, members.partnerId, clock.now())));
    const change: ServerEvents['presence'] = { userId, online };
    for (const { socket } of partners.flatMap(({ id }) => sockets.devicesOf(id)))
      socket.emit('presence', change);
  }

  function enqueue(userId: string, inForeground: boolean): void {
    lanes
      .run(userId, () => announce(userId, inForeground))
      .catch((err: unknown) => log.warn({ err }, 'A change of presence was not announced'));
  }

  presence.onChange(enqueue);
  bus.subscribe('user:changed', ({ userId }) => enqueue(userId, presence.isOnline(userId)));
  onClose(() => {
    closed = true;
    return lanes.settled();
  });
}
