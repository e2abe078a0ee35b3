import { createHash, randomUUID } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { migrationsFolder } from '../paths';
import { openEmbedded } from '../platform/db/embedded';

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'sle-'));

// Initialising the embedded database takes seconds and copying it does not.
async function migratedDataDir() {
  const hash = createHash('sha256');
  for (const file of readdirSync(migrationsFolder).filter((name) => name.endsWith('.sql'))) {
    hash.update(readFileSync(join(migrationsFolder, file)));
  }
  hash.update(readFileSync(join(migrationsFolder, 'meta/_journal.json')));
  const template = join(tmpdir(), `sle-template-${hash.digest('hex').slice(0, 16)}`);
  if (!existsSync(template)) {
    const draft = temporaryFolder();
    await (await openEmbedded(draft)).close();
    if (existsSync(template)) rmSync(draft, { recursive: true });
    else renameSync(draft, template);
  }
  return template;
}

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Settings for an empty database: on the given PostgreSQL server, which in the `postgres` test
 * project is the shared one, and otherwise embedded.
 */
export async function emptyDatabase(
  postgresUrl = process.env.TEST_DATABASE === 'postgres' ? process.env.TEST_POSTGRES_URL : undefined,
) {
  const DATA_DIR = temporaryFolder();
  const removeFolder = async () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) {
    cpSync(await migratedDataDir(), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR } as Record<string, string>, remove: removeFolder };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: new URL(name, postgresUrl).href } as Record<string, string>,
    async remove() {
      await removeFolder();
      await administer(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}
