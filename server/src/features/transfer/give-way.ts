import { performance } from 'node:perf_hooks';
import { setTimeout as pause } from 'node:timers/promises';

const LOOK_MS = 2;
/** So that a server that is never idle still finishes the work. */
const MAX_WAIT_MS = 100;

/**
 * Waits for a quiet moment between two batches. The embedded database runs on the server's own thread,
 * where a request that makes several queries would otherwise wait for a whole batch before each.
 */
export async function giveWay(): Promise<void> {
  const deadline = performance.now() + MAX_WAIT_MS;
  let busy = true;
  while (busy && performance.now() < deadline) {
    const before = performance.eventLoopUtilization();
    await pause(LOOK_MS);
    busy = performance.eventLoopUtilization(before).utilization > 0.5;
  }
}
