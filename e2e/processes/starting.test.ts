import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { version } from '../../package.json';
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

test('a wrong command or option is named, and --version and help start nothing', async () => {
  expect(await refusal({}, ['backup'])).toMatch(/^There is no command "backup"/);
  expect(await refusal({}, ['--profiles', '3'])).toMatch(/^--profiles: /);
  expect(await text(spawnServer({}, ['--version']).stdout)).toBe(`${version}\n`);
  expect(existsSync(/\S+operating\.md/.exec(await text(spawnServer({}, ['help']).stdout))[0])).toBe(true);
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

test('SIGTERM finishes the requests under way, and waits for no connection that is silent', async () => {
  const user = await server.signUp();
  const socket = await user.connect();
  const open = (head: string) => {
    const link = connect(Number(server.env.PORT), '127.0.0.1').on('error', () => undefined);
    onTestFinished(() => void link.destroy());
    link.write(head && `${head}\r\nHost: localhost\r\n\r\n`);
    return link;
  };
  open('');
  const lostPhone = open(
    'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n' +
      'Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: dGhlIHNhbXBsZSBub25jZQ==',
  );
  const body = JSON.stringify({ email: 'late@example.com' });
  const request = open(
    `POST /auth/code HTTP/1.1\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\nExpect: 100-continue`,
  );
  await Promise.all([once(lostPhone, 'data'), once(request, 'data')]);

  const stopped = server.kill('SIGTERM');
  await expect.poll(() => socket.connected).toBe(false);
  request.write(body);
  expect(await text(request)).toMatch(/^HTTP\/1.1 204/);
  await stopped;
  expect(server.child().exitCode).toBe(0);
  expect(server.output()).toMatch(/has stopped\n$/);
  expect(server.output()).not.toContain('unfinished');
});
