import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/server';
import { withinReach } from './reach';

// PostgreSQL keeps a plan until it next counts the rows, and by then every pair can be millions.
test('among few users, too, the rule is worked out for the pairs asked about and not for every pair', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const { db } = server.context;
  const [{ id }] = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  await db.execute(sql`analyze`);

  const { rows } = await db.execute(sql`explain
    select ${withinReach(sql`pair.a`, sql`pair.b`, server.clock.now())}
    from (select ${id}::uuid as a, gen_random_uuid() as b from generate_series(1, 100)) pair`);
  const plan = rows.map((row) => row['QUERY PLAN']).join('\n');
  expect(plan).toContain('= pair.b');
  expect(plan).not.toContain('hashed');
});
