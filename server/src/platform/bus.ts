import { randomUUID } from 'node:crypto';
import type { Redis } from 'ioredis';
import type { Log } from './log';

/** What nodes tell each other, by topic. A feature adds its own by declaration merging. */
export interface Topics {
  /** The account, its tokens, its profile or its preferences changed. */
  'user:changed': { userId: string };
  /** They confirmed that they have turned 18, and so meet other people from now on. */
  'user:adult': { userId: string };
  /** One of the two blocked or unblocked the other. */
  'block:changed': { blockerId: string; blockedId: string; blocked: boolean };
}

type Listener<Payload> = (payload: Payload, from: { nodeId: string; local: boolean }) => void | Promise<void>;

// Redis shares channels between its numbered databases, which may belong to different installations.
const channelOf = (redis: Redis): string => `social-language-exchange:${redis.options.db ?? 0}`;

/**
 * Tells every node, this one included, that something happened. Publish after the commit.
 * Delivery to other nodes is at most once, so whatever relies on it must also heal without it.
 */
export class Bus {
  readonly nodeId = randomUUID();
  private readonly listeners = new Map<string, Listener<never>[]>();
  private unsent: [string, unknown][] = [];

  constructor(
    private readonly log: Log,
    private readonly publisher?: Redis,
  ) {}

  /** Gives a way to subscribe again, which is harmless while the subscription stands. */
  async listenOn(subscriber: Redis): Promise<() => void> {
    subscriber.on('message', (_channel: string, message: string) => {
      const [nodeId, batch] = JSON.parse(message) as [string, [string, unknown][]];
      if (nodeId !== this.nodeId)
        for (const [topic, payload] of batch) void this.deliver(topic, payload, nodeId);
    });
    const subscribe = (): Promise<unknown> => subscriber.subscribe(channelOf(subscriber));
    await subscribe();
    return () => void subscribe().catch(() => undefined);
  }

  subscribe<Topic extends keyof Topics>(topic: Topic, listener: Listener<Topics[Topic]>): void {
    this.listeners.set(topic, [...(this.listeners.get(topic) ?? []), listener]);
  }

  /** Resolves once this node's listeners have finished. It never rejects. */
  publish<Topic extends keyof Topics>(topic: Topic, payload: Topics[Topic]): Promise<void> {
    this.publishToOthers(topic, payload);
    return this.deliver(topic, payload, this.nodeId);
  }

  publishToOthers<Topic extends keyof Topics>(topic: Topic, payload: Topics[Topic]): void {
    if (this.publisher && this.unsent.push([topic, payload]) === 1) setImmediate(() => void this.flush());
  }

  /** Resolves once Redis has taken every notice so far, or has failed to. */
  async flush(): Promise<void> {
    const message = JSON.stringify([this.nodeId, this.unsent]);
    this.unsent = [];
    await this.publisher
      ?.publish(channelOf(this.publisher), message)
      .catch((err: unknown) => this.log.debug({ err }, 'Notice lost'));
  }

  private async deliver(topic: string, payload: unknown, nodeId: string): Promise<void> {
    const from = { nodeId, local: nodeId === this.nodeId };
    await Promise.all(
      (this.listeners.get(topic) ?? []).map(async (listener) => {
        try {
          await listener(payload as never, from);
        } catch (err) {
          this.log.error({ err, topic }, 'A listener failed');
        }
      }),
    );
  }
}
