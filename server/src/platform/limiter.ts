import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimited } from './failures';

export interface Limit {
  name: string;
  count: number;
  seconds: number;
  message: string;
}

/** Counts one use for the key, and throws `rate_limited` past the limit. */
export type Limiter = (key: string) => Promise<void>;

/** A fixed window shared by all nodes. Limits that must be exact are derived from stored rows instead. */
export function createLimiter(redis: Redis | undefined, { name, count, seconds, message }: Limit): Limiter {
  const options = { keyPrefix: name, points: count, duration: seconds };
  const counter = redis
    ? new RateLimiterRedis({ ...options, storeClient: redis })
    : new RateLimiterMemory(options);
  return async (key) => {
    try {
      await counter.consume(key);
    } catch (outcome) {
      throw outcome instanceof RateLimiterRes ? rateLimited(message, outcome.msBeforeNext) : outcome;
    }
  };
}
