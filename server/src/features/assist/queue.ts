import PQueue from 'p-queue';
import { EngineError } from './engines';

export const MAX_WAITING = 100;

/** The bounded line in front of one engine. Users take turns, so one with many texts does not hold up the rest. */
export class EngineQueue {
  private readonly queue: PQueue;
  private readonly openByUser = new Map<string, number>();

  constructor(
    concurrency: number,
    private readonly timeoutMs: number,
  ) {
    this.queue = new PQueue({ concurrency });
  }

  /** At the time-out, work that is still waiting is dropped. Work under way goes on, so a retry can find it cached. */
  run<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    if (this.queue.size >= MAX_WAITING) return Promise.reject(new EngineError('engine_busy'));
    const priority = -this.count(userId, 1);
    const waiting = new AbortController();
    return new Promise((resolve, reject) => {
      let started = false;
      const timer = setTimeout(() => {
        reject(new EngineError(started ? 'engine_timeout' : 'engine_busy'));
        if (!started) waiting.abort();
      }, this.timeoutMs);
      const start = (): Promise<Result> => {
        started = true;
        return work();
      };
      void this.queue
        .add(start, { priority, signal: waiting.signal })
        .then(resolve, reject)
        .finally(() => {
          clearTimeout(timer);
          this.count(userId, -1);
        });
    });
  }

  private count(userId: string, change: number): number {
    const open = (this.openByUser.get(userId) ?? 0) + change;
    if (open === 0) this.openByUser.delete(userId);
    else this.openByUser.set(userId, open);
    return open;
  }
}
