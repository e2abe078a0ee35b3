import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { migrationsFolder } from '../../paths';
import { connectSocket, httpClient } from '../../testing/clients';
import { temporaryFolder } from '../../testing/databases';
import { answersOf } from '../../testing/sample-life';
import { startTestServer, testClock } from '../../testing/server';
import { embeddedFolder } from './embedded';

// Each file holds the rows that a release stored for `liveALittle`, and what its routes answered.
const releases = new URL('../../testing/releases/', import.meta.url);

async function dataDirOf({ lastMigration, tables }) {
  const dataDir = temporaryFolder();
  const folder = join(dataDir, 'migrations');
  cpSync(migrationsFolder, folder, { recursive: true });
  const journalFile = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalFile, 'utf8'));
  const entries = journal.entries.filter(({ tag }) => tag <= lastMigration);
  writeFileSync(journalFile, JSON.stringify({ ...journal, entries }));

  const client = await PGlite.create(embeddedFolder(dataDir));
  await migrate(drizzle(client), { migrationsFolder: folder });
  for (const [table, rows] of Object.entries(tables)) {
    await client.query(
      `insert into ${table} overriding system value select * from unnest($1::text[]::${table}[])`,
      [rows],
    );
  }
  await client.exec('select setval(oid, 100) from pg_class where relkind = $$S$$');
  await client.close();
  return dataDir;
}

test.each(readdirSync(releases))('the data of %s opens whole', async (file) => {
  const release = JSON.parse(readFileSync(new URL(file, releases), 'utf8'));
  const DATA_DIR = await dataDirOf(release);
  const clock = testClock();
  clock.set(release.now);
  const server = await startTestServer({ DATA_DIR, DATABASE_URL: '', APP_SECRET: release.secret }, clock);
  onTestFinished(() => server.stop().then(() => rmSync(DATA_DIR, { recursive: true })));

  const answers = await answersOf(httpClient(server.url, release.token), Object.keys(release.answers));
  expect(answers).toMatchObject(release.answers);

  const socket = await connectSocket(server.url, release.token);
  const send = (clientId) =>
    socket.emitWithAck('message:send', { clientId, conversationId: release.conversationId, text: 'Again' });
  expect(await send('one')).toMatchObject({ state: 'sent', seq: 1 });
  expect(await send('new')).toMatchObject({ state: 'sent', seq: 3 });
});
