import { Redis } from 'ioredis';
import { reasonFor, type Log } from './log';
import { StartupError } from './settings';

/** A connection whose commands fail at once while Redis is away, and which comes back by itself. */
export async function connectRedis(url: string, log: Log): Promise<Redis> {
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    commandTimeout: 2000,
    socketTimeout: 5000,
    retryStrategy: (attempt) => Math.min(attempt * 100, 1000),
  });
  // `connect` itself only says that the connection closed.
  let firstError: unknown;
  redis.on('error', (error) => (firstError ??= error));
  try {
    await redis.connect();
  } catch (error) {
    redis.disconnect();
    throw new StartupError(`REDIS_URL: Cannot connect (${reasonFor(firstError ?? error)})`);
  }
  return redis.on('error', (err) => log.warn({ err }, 'Redis is away'));
}
