import { eq, gt, lt } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db';
import { voiceNodes } from './tables';

export const HEARTBEAT_MS = 2000;

// Short enough for another node to take a room over within the 15 seconds that its members keep trying.
const DEAD_AFTER_MS = 3 * HEARTBEAT_MS;

/** This node, and in a cluster the others that have shown lately that they are running. */
export async function readLiveNodes({ bus, clock, redis }: Context, db: Database): Promise<Set<string>> {
  const since = new Date(clock.now().getTime() - DEAD_AFTER_MS);
  const seen = redis ? await db.select().from(voiceNodes).where(gt(voiceNodes.seenAt, since)) : [];
  return new Set([bus.nodeId, ...seen.map(({ id }) => id)]);
}

export async function forgetNodes({ db }: Context, silentSince: Date): Promise<void> {
  await db.delete(voiceNodes).where(lt(voiceNodes.seenAt, silentSince));
}

/** Uses the database, so that rooms stay where they are while Redis is away. */
export async function startHeartbeat({ bus, clock, db, jobs, log, redis, onClose }: Context): Promise<void> {
  if (!redis) return;
  const beat = async (): Promise<void> => {
    const seenAt = clock.now();
    await db
      .insert(voiceNodes)
      .values({ id: bus.nodeId, seenAt })
      .onConflictDoUpdate({ target: voiceNodes.id, set: { seenAt } });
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
