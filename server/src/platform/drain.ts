import { EventEmitter, once } from 'node:events';
import type { FastifyInstance } from 'fastify';
import type { Log } from './log';

// A client that never finishes its request must not hold up a restart.
const REQUESTS_FINISH_WITHIN_MS = 15_000;

/**
 * Gives the way to stop serving once the requests under way are answered. Fastify's `close` alone
 * waits for every connection, also one that is kept alive or whose phone has lost its network.
 */
export function prepareDrain(http: FastifyInstance, log: Log): () => Promise<void> {
  const progress = new EventEmitter();
  let underWay = 0;
  const answered = (): void => void (--underWay === 0 && progress.emit('idle'));
  http.addHook('onRequest', (_request, reply, done) => {
    underWay++;
    reply.raw.on('close', answered);
    done();
  });

  return async () => {
    http.server.close();
    void http.close();
    if (underWay > 0) {
      await once(progress, 'idle', { signal: AbortSignal.timeout(REQUESTS_FINISH_WITHIN_MS) }).catch(() =>
        log.warn({ requests: underWay }, 'Stopping with requests unfinished'),
      );
    }
    http.server.closeAllConnections();
  };
}
