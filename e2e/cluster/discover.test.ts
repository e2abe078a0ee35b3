import { execFile, execFileSync } from 'node:child_process';
import { promisify } from 'node:util';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { INDEX_JOB } from '../../server/src/features/discover';
import { profiles } from '../../server/src/features/people/tables';
import { connectSocket, profileInput } from '../../server/src/testing/clients';
import { startTestServer } from '../../server/src/testing/server';
import { startCable } from '../support/cable';
import { startServerProcess } from '../support/server-process';
import { postgresProgram, startPostgres, startRedis } from '../support/services';

let postgres;
let redis;
let here;
let there;
let viewer;

// One node is in this process, so that its jobs can be run rather than waited for.
beforeAll(async () => {
  [postgres, redis] = await Promise.all([startPostgres({ fsync: 'off' }), startRedis()]);
  const shared = { DATABASE_URL: postgres.url, REDIS_URL: redis.url, APP_SECRET: 'the same on both nodes' };
  [here, there] = await Promise.all([startTestServer(shared), startServerProcess(shared)]);
  viewer = await here.signUp();
});

afterAll(async () => {
  await Promise.all([here?.stop(), there?.stop()]);
  await Promise.all([postgres?.stop(), redis?.stop()]);
});

const listed = async (query) =>
  (await viewer.get(`/discover?${query}`)).body.items.map(({ profile }) => profile.userId);
const online = () => listed('online=true');

test('a profile made or edited on one node is ranked on the other', async () => {
  const user = await there.signUp({ speaks: ['fi'] });
  await expect.poll(() => listed('lang=fi')).toEqual([user.id]);
  await user.put('/me/profile', profileInput({ speaks: ['hu'] }));
  expect(await listed('lang=fi')).toEqual([]);
  await expect.poll(() => listed('lang=hu')).toEqual([user.id]);
});

test('a change that commits after a later one is not missed', async () => {
  const { db, jobs } = here.context;
  const [slow, fast] = [await there.signUp(), await there.signUp()];
  const { languages } = profileInput({ speaks: ['cs'] });
  await db.transaction(async (tx) => {
    await tx.update(profiles).set({ languages }).where(eq(profiles.userId, slow.id));
    await fast.put('/me/profile', profileInput({ speaks: ['cs'] }));
    await jobs.run(INDEX_JOB);
    expect(await listed('lang=cs')).toEqual([fast.id]);
  });
  await jobs.run(INDEX_JOB);
  expect(await listed('lang=cs')).toEqual([fast.id, slow.id]);
});

test('someone is online while any of their devices, on any node, is in the foreground', async () => {
  const user = await here.signUp();
  const cable = await startCable(there);
  const [phone, laptop] = [await user.connect(), await user.connect()];
  await phone.emitWithAck('presence', { state: 'background' });
  expect(await online()).toEqual([user.id]);
  await laptop.emitWithAck('presence', { state: 'background' });
  expect(await online()).toEqual([]);

  await connectSocket(cable.url, user.token);
  await expect.poll(online).toEqual([user.id]);
  await phone.emitWithAck('presence', { state: 'foreground' });
  await phone.emitWithAck('presence', { state: 'background' });
  expect(await online()).toEqual([user.id]);

  cable.cut();
  await expect.poll(online).toEqual([]);
  for (const socket of [phone, laptop]) socket.close();
});

test("a crashed node's users go offline, except those with a device elsewhere", async () => {
  const [stranded, mobile] = [await there.signUp(), await there.signUp({ speaks: ['es'] })];
  await Promise.all([stranded.connect(), mobile.connect()]);
  await expect.poll(online).toEqual([mobile.id, stranded.id]);
  const other = await connectSocket(here.url, mobile.token);

  await there.kill();
  await expect.poll(() => here.context.jobs.run('presence').then(online)).toEqual([mobile.id]);
  other.close();
  await there.resume();
  await expect.poll(async () => (await stranded.get('/discover?online=true')).body.items).toEqual([]);
});

test('after a dump is restored under running nodes, they rank the profiles as they were', async () => {
  const [moved, hidden] = [await here.signUp({ speaks: ['ro'] }), await here.signUp({ speaks: ['ro'] })];
  const before = await listed('lang=ro');
  const dump = execFileSync(postgresProgram('pg_dump'), ['--format=custom', postgres.url]);
  await moved.put('/me/profile', profileInput({ speaks: ['bg'] }));
  await hidden.patch('/me/preferences', { hiddenFromDiscover: true });
  await here.signUp({ speaks: ['ro'] });
  await here.context.jobs.run(INDEX_JOB);

  // Not `execFileSync`: the restore waits for locks that this process must be free to release.
  const restore = promisify(execFile)(postgresProgram('pg_restore'), ['--clean', '--dbname', postgres.url]);
  restore.child.stdin?.end(dump);
  await restore;
  await here.context.jobs.run(INDEX_JOB);
  expect(before).toHaveLength(2);
  expect(await listed('lang=ro')).toEqual(before);
  await moved.put('/me/profile', profileInput({ speaks: ['bg'] }));
  expect(await listed('lang=bg')).toEqual([moved.id]);
});

test('the index heals by itself when every notice is lost', async () => {
  const [moving, hiding] = [await there.signUp({ speaks: ['da'] }), await there.signUp({ speaks: ['el'] })];
  await expect.poll(() => listed('lang=el')).toEqual([hiding.id]);
  await redis.halt();
  await hiding.patch('/me/preferences', { hiddenFromDiscover: true });
  expect(await listed('lang=el')).toEqual([]);
  await moving.put('/me/profile', profileInput({ speaks: ['el'] }));
  await expect.poll(() => listed('lang=el')).toEqual([moving.id]);
  await redis.resume();
});
