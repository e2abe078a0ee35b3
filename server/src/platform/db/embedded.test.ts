import { existsSync, fsyncSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { temporaryFolder } from '../../testing/databases';
import { openEmbedded } from './embedded';

vi.mock('node:fs', async (importOriginal) => {
  const fs = await importOriginal<typeof import('node:fs')>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

const dataDir = temporaryFolder();
const halfMade = join(dataDir, 'database.new');
let store;
const run = async (statement: string) => (await store.db.execute(sql.raw(statement))).rows;

beforeAll(async () => {
  mkdirSync(halfMade);
  writeFileSync(join(halfMade, 'PG_VERSION'), '17');
  store = await openEmbedded(dataDir);
  await run('create table notes (id int, body text)');
});

afterAll(async () => {
  await store.close();
  rmSync(dataDir, { recursive: true });
});

test('what a kill left of the first initialisation is replaced', async () => {
  expect(existsSync(halfMade)).toBe(false);
  expect(await run('select id from users')).toEqual([]);
});

test('the folder cannot be opened twice', async () => {
  await expect(openEmbedded(dataDir)).rejects.toThrow(/^DATA_DIR: .* is in use by another server/);
});

test('every commit is synced to disk', async () => {
  for (let id = 0; id < 5; id++) {
    vi.mocked(fsyncSync).mockClear();
    await run(`insert into notes values (${id}, '')`);
    expect(fsyncSync).toHaveBeenCalled();
  }
});

test('maintenance makes the space of old rows reusable, and checkpoints', async () => {
  const state = async () =>
    (await run("select pg_relation_size('notes')::int as bytes, redo_lsn from pg_control_checkpoint()"))[0];
  await run("insert into notes select id, repeat('x', 200) from generate_series(1, 2000) id");
  const before = await state();
  await run('delete from notes');
  await store.maintain();
  const after = await state();
  expect(after.bytes).toBeLessThan(before.bytes / 10);
  expect(after.redo_lsn).not.toBe(before.redo_lsn);
});

test('a run of queries lets the event loop turn', async () => {
  let turned = false;
  setImmediate(() => (turned = true));
  for (let query = 0; query < 200 && !turned; query++) await run('select pg_sleep(0.001)');
  expect(turned).toBe(true);
});

test('using the database inside its own transaction fails instead of hanging', async () => {
  const mistake = store.db.transaction(() => run('select 1'));
  await expect(mistake).rejects.toMatchObject({
    cause: { message: expect.stringMatching(/use the transaction/) },
  });
  expect(await run('select 1 as one')).toEqual([{ one: 1 }]);
}, 10_000);
