import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { emptyDatabase } from '../../server/src/testing/databases';
import { spawnServer, startServerProcess } from '../support/server-process';

let server;
beforeAll(async () => void (server = await startServerProcess()));
afterAll(() => server.stop());

/** What a server that must refuse to start says. */
async function refusal(env: Record<string, string>, args: string[] = []) {
  const child = spawnServer(env, args);
  onTestFinished(() => void child.kill());
  const [said, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  expect(exitCode).toBe(1);
  expect(said).not.toMatch(/^\s+at /m);
  return said;
}

test('a second server on the same data folder refuses to start and says why', async () => {
  const { DATA_DIR } = server.env;
  expect(await refusal({ DATA_DIR, PORT: '0' })).toContain(`${DATA_DIR} is in use by another server`);
  expect((await server.anonymous.get('/health')).status).toBe(200);
});

test('every bad setting is named', async () => {
  expect(await refusal({ PORT: 'eighty', SMTP_URL: 'mail' })).toMatch(/^PORT: .*\nSMTP_URL: /);
});

test('a data folder that cannot be made is named', async () => {
  expect(await refusal({ DATA_DIR: `${server.env.DATA_DIR}/secret/data`, PORT: '0' })).toMatch(/^DATA_DIR: /);
});

test('a port that is taken is named', async () => {
  const database = await emptyDatabase();
  onTestFinished(database.remove);
  expect(await refusal({ ...database.env, PORT: server.env.PORT })).toMatch(/^HOST, PORT: Cannot listen/);
});

test('production says everything that it lacks', async () => {
  expect(await refusal({ NODE_ENV: 'production' })).toMatch(/TRUST_PROXY\nSMTP_URL: .*\nMODERATOR_EMAILS: /);
});

test('a kill frees the folder and loses nothing that was acknowledged', async () => {
  const user = await server.signUp({ displayName: 'Still here' });
  await server.kill();
  await server.resume();
  expect((await user.get('/me')).body.profile.displayName).toBe('Still here');
});

test('SIGTERM stops the server cleanly while a socket is open', async () => {
  await (await server.signUp()).connect();
  await server.kill('SIGTERM');
  expect(server.child().exitCode).toBe(0);
});
