import { sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database } from './types';

const dialect = new PgDialect({ casing: 'snake_case' });

/** A typed placeholder, such as `slot('ids', 'uuid[]')`. */
export function slot(name: string, type: string): SQL {
  return sql`${sql.placeholder(name)}::${sql.raw(type)}`;
}

/** An array's text, for values that need no quoting, such as ids, dates and numbers. It spares the driver escaping each. */
export function plainArray(values: readonly (string | number)[]): string {
  return `{${values.join()}}`;
}

/** SQL for a hot path. It is built once, PostgreSQL parses it once per connection, and it runs in any transaction. */
export function statement<Row = never>(
  name: string,
  source: SQL,
): (db: Database, values: Record<string, unknown>) => Promise<Row[]> {
  const query = dialect.sqlToQuery(source);
  return async (db, values) => {
    const result = await db._.session.prepareQuery(query, undefined, name, false).execute(values);
    return (result as { rows: Row[] }).rows;
  };
}

/** Builds a prepared query on first use, once for each database. */
export function perDatabase<Query>(build: (db: Database) => Query): (db: Database) => Query {
  const built = new WeakMap<Database, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}
