import { between, eq, gt, lt } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db';
import { voiceNodes } from './tables';

export const HEARTBEAT_MS = 2000;

// Short enough for another node to take a room over within the 15 seconds that its members keep trying.
const MISSED_BEATS = 4;

/** In a cluster, when this node's latest heartbeats were stored, oldest first. */
const ownBeats = new WeakMap<Context, Date[]>();

/**
 * This node, and the others that have shown lately that they are running. Silence is measured in this
 * node's own heartbeats, so time during which the database was away counts against nobody.
 */
export async function readLiveNodes(context: Context, db: Database): Promise<Set<string>> {
  const since = ownBeats.get(context)?.[0];
  const seen = since ? await db.select().from(voiceNodes).where(gt(voiceNodes.seenAt, since)) : [];
  return new Set([context.bus.nodeId, ...seen.map(({ id }) => id)]);
}

/** Whether a node of a cluster has shown that it is running within this long of `now`, by its own clock. */
export async function anyNodeSeen(db: Database, now: Date, withinMs: number): Promise<boolean> {
  const [from, to] = [new Date(now.getTime() - withinMs), new Date(now.getTime() + withinMs)];
  return (await db.$count(voiceNodes, between(voiceNodes.seenAt, from, to))) > 0;
}

export async function forgetNodes({ db }: Context, silentSince: Date): Promise<void> {
  await db.delete(voiceNodes).where(lt(voiceNodes.seenAt, silentSince));
}

/** Uses the database, so that rooms stay where they are while Redis is away. */
export async function startHeartbeat(context: Context): Promise<void> {
  const { bus, clock, db, hotDb, jobs, log, redis, onClose } = context;
  if (!redis) return;
  const beats = [new Date(clock.now().getTime() - MISSED_BEATS * HEARTBEAT_MS)];
  ownBeats.set(context, beats);
  const beat = async (): Promise<void> => {
    const seenAt = clock.now();
    await hotDb
      .insert(voiceNodes)
      .values({ id: bus.nodeId, seenAt })
      .onConflictDoUpdate({ target: voiceNodes.id, set: { seenAt } });
    if (beats.push(seenAt) > MISSED_BEATS) beats.shift();
  };
  await beat();
  jobs.onEveryNode('voice heartbeat', HEARTBEAT_MS, beat);
  onClose(() =>
    db
      .delete(voiceNodes)
      .where(eq(voiceNodes.id, bus.nodeId))
      .catch((err: unknown) =>
        log.warn({ err }, 'Other nodes will take over the voice rooms a little later'),
      ),
  );
}
