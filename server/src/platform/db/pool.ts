import pg from 'pg';
import type { Log } from '../log';
import { MAX_BACKLOG, overloaded } from './backlog';

type Connected = Parameters<pg.Pool['connect']>[0];

/** A pool whose queue is bounded, and which outlives any lost connection. */
export class BoundedPool extends pg.Pool {
  constructor(connectionString: string, max: number, log: Log) {
    super({
      connectionString,
      max,
      connectionTimeoutMillis: 5000,
      // A new connection costs a fork, and plans every prepared statement again.
      idleTimeoutMillis: 600_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 5000,
    });
    this.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
    // A connection lost inside a transaction also fails that transaction's query, which reports it.
    this.on('connect', (client) => client.on('error', () => undefined));
  }

  override connect(): Promise<pg.PoolClient>;
  override connect(connected: Connected): void;
  override connect(connected?: Connected): Promise<pg.PoolClient> | void {
    if (this.waitingCount < MAX_BACKLOG) return connected ? super.connect(connected) : super.connect();
    return connected ? connected(overloaded(), undefined, () => undefined) : Promise.reject(overloaded());
  }
}
