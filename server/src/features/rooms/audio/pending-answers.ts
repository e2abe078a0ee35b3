import { randomUUID } from 'node:crypto';
import { Refusal, type Problem } from '@sle/core';
import { audioUnavailable } from './forwarder';

/** Offers that have gone to another process, and wait for their answers. */
export class PendingAnswers {
  private readonly waiting = new Map<string, (outcome: string | Problem) => void>();

  constructor(private readonly timeoutMs: number) {}

  ask(send: (requestId: string) => void): Promise<string> {
    const requestId = randomUUID();
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => this.settle(requestId, audioUnavailable().problem),
        this.timeoutMs,
      ).unref();
      this.waiting.set(requestId, (outcome) => {
        clearTimeout(timer);
        this.waiting.delete(requestId);
        if (typeof outcome === 'string') resolve(outcome);
        else reject(Refusal.from(outcome));
      });
      send(requestId);
    });
  }

  settle(requestId: string, outcome: string | Problem): void {
    this.waiting.get(requestId)?.(outcome);
  }

  abandonAll(): void {
    for (const settle of this.waiting.values()) settle(audioUnavailable().problem);
  }
}
