import { Socket } from 'node:net';
import pg from 'pg';
import type { Log } from '../log';
import { MAX_BACKLOG, overloaded } from './backlog';

type Connected = Parameters<pg.Pool['connect']>[0];

// Otherwise PostgreSQL keeps the locks of a node that lost power for two hours, and other nodes wait on them.
const SESSION_SETTINGS = `
  set idle_in_transaction_session_timeout = '15s';
  set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3`;

/** A pool whose queue is bounded, and which outlives any lost connection. */
export class BoundedPool extends pg.Pool {
  private readonly streams: Set<Socket>;

  constructor(connectionString: string, max: number, log: Log, settings = '') {
    const streams = new Set<Socket>();
    super({
      connectionString,
      max,
      connectionTimeoutMillis: 5000,
      // A new connection costs a fork, and plans every prepared statement again.
      idleTimeoutMillis: 600_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 5000,
      stream() {
        const stream: Socket = new Socket().on('close', () => streams.delete(stream));
        streams.add(stream);
        return stream;
      },
      onConnect: (client) => client.query(`${SESSION_SETTINGS}; ${settings}`),
    });
    this.streams = streams;
    this.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
    // A connection lost inside a transaction also fails that transaction's query, which reports it.
    this.on('connect', (client) => client.on('error', () => undefined));
  }

  /** Fails every query under way. Later ones get new connections. */
  dropConnections(): void {
    for (const stream of this.streams) stream.destroy();
  }

  override connect(): Promise<pg.PoolClient>;
  override connect(connected: Connected): void;
  override connect(connected?: Connected): Promise<pg.PoolClient> | void {
    if (this.waitingCount < MAX_BACKLOG) return connected ? super.connect(connected) : super.connect();
    return connected ? connected(overloaded(), undefined, () => undefined) : Promise.reject(overloaded());
  }
}
