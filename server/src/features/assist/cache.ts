import { DAY_MS } from '@sle/core';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { EngineQueue } from './queue';
import { translationCache } from './tables';

// With an hourly sweep, nothing is older than 29 days, so a deleted account's words are gone within its 30.
const LIFETIME_MS = 28 * DAY_MS;

interface Question {
  /** Everything besides the text that decides the answer. */
  key: (string | undefined)[];
  text: string;
  sourceLang: string;
  targetLang: string;
}

const expiry = ({ clock }: Context): Date => new Date(clock.now().getTime() - LIFETIME_MS);

/** Asks one engine each question once: answers are stored, failures are not, and equal questions share a run. */
export class CachedAnswers {
  private readonly inFlight = new Map<string, Promise<string>>();
  private readonly queue: EngineQueue;

  constructor(
    private readonly context: Context,
    private readonly engine: { id: string; concurrency: number },
    timeoutMs: number,
  ) {
    this.queue = new EngineQueue(engine.concurrency, timeoutMs);
  }

  get(userId: string, { key, ...row }: Question, ask: () => Promise<string>): Promise<string> {
    const { db, clock } = this.context;
    const hash = this.context.hash('engine answer', JSON.stringify([this.engine.id, ...key, row.text]));
    const askAndStore = async (): Promise<string> => {
      // A run that its caller gave up on may have finished while this one waited.
      const late = await this.stored(hash);
      if (late !== undefined) return late;
      const set = { result: await ask(), createdAt: clock.now() };
      await db
        .insert(translationCache)
        .values({ hash, ...row, ...set })
        .onConflictDoUpdate({ target: translationCache.hash, set });
      return set.result;
    };
    const answer =
      this.inFlight.get(hash) ??
      this.stored(hash)
        .then((stored) => stored ?? this.queue.run(userId, askAndStore))
        .finally(() => this.inFlight.delete(hash));
    this.inFlight.set(hash, answer);
    return answer;
  }

  private async stored(hash: string): Promise<string | undefined> {
    const [row] = await this.context.db
      .select({ result: translationCache.result })
      .from(translationCache)
      .where(and(eq(translationCache.hash, hash), gt(translationCache.createdAt, expiry(this.context))));
    return row?.result;
  }
}

export async function sweepCache(context: Context): Promise<void> {
  await context.db.delete(translationCache).where(lte(translationCache.createdAt, expiry(context)));
}
