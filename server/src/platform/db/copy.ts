import { sql } from 'drizzle-orm';
import { arrayOf } from './columns';
import type { Database } from './types';

// Few enough that a batch of photos fits in memory.
const BATCH_ROWS = 500;

type Table = { name: string; parents: string[]; columns: string[]; identities: string[] };

/** Every table, each after the ones that it refers to. */
async function tablesInOrder(db: Database): Promise<Table[]> {
  const { rows } = await db.execute<Table>(sql`
    select c.oid::regclass::text as name,
      array(select confrelid::regclass::text from pg_constraint
        where conrelid = c.oid and contype = 'f' and confrelid <> c.oid) as parents,
      array(select quote_ident(attname) from pg_attribute
        where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '' order by attnum) as columns,
      array(select attname::text from pg_attribute where attrelid = c.oid and attidentity <> '') as identities
    from pg_class c where relnamespace = 'public'::regnamespace and relkind = 'r'`);
  const ordered = new Set<Table>();
  const add = (table: Table): void => {
    rows.filter(({ name }) => table.parents.includes(name)).forEach(add);
    ordered.add(table);
  };
  rows.forEach(add);
  return [...ordered];
}

async function copyTable(
  from: Database,
  to: Database,
  { name, columns, identities }: Table,
): Promise<number> {
  const [table, list] = [sql.raw(name), sql.raw(columns.join())];
  // A row's text form carries every type exactly, which JavaScript's values do not.
  await from.execute(sql`declare source cursor for select whole::text as row from ${table} whole`);
  let copied = 0;
  for (;;) {
    const { rows } = await from.execute<{ row: string }>(sql.raw(`fetch ${BATCH_ROWS} from source`));
    if (rows.length === 0) break;
    const texts = rows.map(({ row }) => row);
    await to.execute(sql`
      insert into ${table} (${list}) overriding system value
      select ${list} from unnest(${arrayOf('text', texts)}::${table}[])`);
    copied += rows.length;
  }
  await from.execute(sql`close source`);
  for (const column of identities) {
    const sequence = sql`pg_get_serial_sequence(${name}, ${column})`;
    const { rows } = await from.execute<{ last: string | null }>(
      sql`select pg_sequence_last_value(${sequence}::regclass)::text as last`,
    );
    await to.execute(sql`select setval(${sequence}, ${rows[0]?.last}::bigint)`);
  }
  return copied;
}

/** Copies all rows between two migrated databases, or none, and gives the count of each table. */
export function copyDatabase(from: Database, to: Database): Promise<Record<string, number>> {
  return from.transaction((source) =>
    to.transaction(async (target) => {
      const counts: Record<string, number> = {};
      for (const table of await tablesInOrder(source))
        counts[table.name] = await copyTable(source, target, table);
      await target.execute(sql`analyze`);
      return counts;
    }),
  );
}
