import { Refusal } from '@sle/core';
import { overloaded } from './db/backlog';

export interface BatcherOptions<Item, Result> {
  /** Gives each item's result or refusal, in order. If it throws, every item fails. */
  run(items: Item[]): Promise<(Result | Refusal)[]>;
  batchesAtOnce: number;
  largestBatch: number;
  /** How many items may wait. Further ones are refused. */
  capacity: number;
  /** Items that share a key keep their order, and are never in two running batches. */
  keysOf?(item: Item): string[];
}

interface Waiting<Item, Result> {
  item: Item;
  keys: string[];
  expiresAt: number;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

// Behind a silent database each batch takes this long to fail, so a long queue would take minutes.
const LONGEST_WAIT_MS = 5000;

/** Does work in groups. Nothing waits for a timer: a batch is whatever arrived while earlier ones ran. */
export class Batcher<Item, Result> {
  private waiting: Waiting<Item, Result>[] = [];
  private readonly running = new Set<Promise<void>>();
  private readonly busyKeys = new Set<string>();
  private scheduled = false;

  constructor(private readonly options: BatcherOptions<Item, Result>) {}

  add(item: Item): Promise<Result> {
    if (this.waiting.length >= this.options.capacity) return Promise.reject(overloaded());
    return new Promise((resolve, reject) => {
      const keys = this.options.keysOf?.(item) ?? [];
      this.waiting.push({ item, keys, expiresAt: performance.now() + LONGEST_WAIT_MS, resolve, reject });
      this.schedule();
    });
  }

  /** Resolves once no work is left. */
  async settled(): Promise<void> {
    for (this.start(); this.running.size > 0; this.start()) await Promise.all(this.running);
  }

  private schedule(): void {
    if (this.scheduled) return;
    this.scheduled = true;
    setImmediate(() => {
      this.scheduled = false;
      this.start();
    });
  }

  private start(): void {
    const now = performance.now();
    while (this.waiting[0] && this.waiting[0].expiresAt < now) this.waiting.shift()?.reject(overloaded());
    while (this.running.size < this.options.batchesAtOnce) {
      const batch = this.take();
      if (batch.length === 0) return;
      for (const { keys } of batch) for (const key of keys) this.busyKeys.add(key);
      const run = this.answer(batch).then(() => {
        for (const { keys } of batch) for (const key of keys) this.busyKeys.delete(key);
        this.running.delete(run);
        this.start();
      });
      this.running.add(run);
    }
  }

  private take(): Waiting<Item, Result>[] {
    const batch: Waiting<Item, Result>[] = [];
    const passedOver = new Set<string>();
    const isHeld = (key: string): boolean => this.busyKeys.has(key) || passedOver.has(key);
    this.waiting = this.waiting.filter((next) => {
      if (batch.length === this.options.largestBatch) return true;
      const held = next.keys.some(isHeld);
      if (held) for (const key of next.keys) passedOver.add(key);
      else batch.push(next);
      return held;
    });
    return batch;
  }

  private async answer(batch: Waiting<Item, Result>[]): Promise<void> {
    try {
      const outcomes = await this.options.run(batch.map(({ item }) => item));
      outcomes.forEach((outcome, index) =>
        outcome instanceof Refusal ? batch[index]?.reject(outcome) : batch[index]?.resolve(outcome),
      );
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }
}
