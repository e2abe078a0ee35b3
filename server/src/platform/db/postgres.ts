import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { migrationsFolder } from '../../paths';
import type { Log } from '../log';
import { StartupError } from '../settings';
import type { Database, Store } from './types';

const MIGRATION_LOCK = 'migrations';

async function migrateOnce(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    throw new StartupError(
      `DATABASE_URL: Cannot connect (${error instanceof Error ? error.message : 'unknown cause'})`,
    );
  }
  try {
    await client.query('select pg_advisory_lock(hashtextextended($1, 1))', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string, log: Log): Promise<Store> {
  await migrateOnce(connectionString);
  const connect = (max: number): pg.Pool => {
    const pool = new pg.Pool({ connectionString, max, connectionTimeoutMillis: 5000, keepAlive: true });
    pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
    // A connection lost inside a transaction also fails that transaction's query, which reports it.
    pool.on('connect', (client) => client.on('error', () => undefined));
    return pool;
  };
  const pool = connect(12);
  // Locks have connections of their own, so that jobs holding them cannot starve their own queries.
  const lockPool = connect(8);

  return {
    db: drizzle(pool, { casing: 'snake_case' }) as unknown as Database,
    async unlessLocked(name, work) {
      const client = await lockPool.connect();
      try {
        const { rows } = await client.query<{ held: boolean }>(
          'select pg_try_advisory_lock(hashtextextended($1, 1)) as held',
          [name],
        );
        if (rows[0]?.held) await work();
        await client.query('select pg_advisory_unlock_all()');
        client.release();
      } catch (error) {
        client.release(true);
        throw error;
      }
    },
    async close() {
      await Promise.all([pool.end(), lockPool.end()]);
    },
  };
}
