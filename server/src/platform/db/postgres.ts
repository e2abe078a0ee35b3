import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { migrationsFolder } from '../../paths';
import type { Log } from '../log';
import { StartupError } from '../settings';
import { BoundedPool } from './pool';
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

function databaseOver(pool: pg.Pool): Database {
  const over = (client: pg.Pool | pg.PoolClient): Database =>
    drizzle(client, { casing: 'snake_case' }) as unknown as Database;
  const byClient = new WeakMap<pg.PoolClient, Database>();
  const db = over(pool);
  // Drizzle's own keeps the connection for ever when `begin` fails, so outages would empty the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const connection = byClient.get(client) ?? over(client);
    byClient.set(client, connection);
    return connection.transaction(work, config).finally(() => client.release());
  };
  return db;
}

export async function openPostgres(connectionString: string, log: Log): Promise<Store> {
  await migrateOnce(connectionString);
  const pool = new BoundedPool(connectionString, 12, log);
  // Locks have connections of their own, so that jobs holding them cannot starve their own queries.
  const lockPool = new BoundedPool(connectionString, 8, log);

  return {
    db: databaseOver(pool),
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
