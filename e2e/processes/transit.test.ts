import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../server/src/platform/config';
import { createMailer } from '../../server/src/platform/mail';
import { temporaryFolder } from '../../server/src/testing/databases';
import { startServerProcess } from '../support/server-process';
import { startSmtp } from '../support/smtp';

const production = { NODE_ENV: 'production', MODERATOR_EMAILS: 'moderator@example.com' };
const overHttps = { 'x-forwarded-proto': 'https' };
let server, user;

beforeAll(async () => {
  server = await startServerProcess();
  user = await server.signUp();
});
afterAll(() => server.stop());

async function restartWith(settings) {
  await server.kill('SIGTERM');
  Object.assign(server.env, production, settings);
  await server.resume();
}

const fetchMe = (headers = {}) =>
  fetch(`${server.url}/me`, { headers: { authorization: `Bearer ${user.token}`, ...headers } });

function connects(url, options = {}) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token: user.token },
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.disconnect());
  return new Promise((resolve) =>
    socket.on('connect', () => resolve(true)).on('connect_error', () => resolve(false)),
  );
}

test('pages have a content security policy, and outside production no HSTS', async () => {
  const { headers } = await fetch(`${server.url}/app/`);
  expect(headers.get('content-security-policy')).toMatch(/^default-src 'self';/);
  expect(headers.get('strict-transport-security')).toBeNull();
});

test('behind a named proxy, only what reached the proxy encrypted is served', async () => {
  await restartWith({ TRUST_PROXY: 'loopback' });
  const served = await fetchMe(overHttps);
  expect(served.status).toBe(200);
  expect(served.headers.get('strict-transport-security')).toMatch(/^max-age=\d{8}/);
  expect(await connects(server.url, { extraHeaders: overHttps })).toBe(true);

  expect((await fetchMe()).status).toBe(403);
  expect((await fetchMe({ 'x-forwarded-proto': 'https, http' })).status).toBe(403);
  expect(await connects(server.url)).toBe(false);
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('a sender that is not the named proxy is not believed', async () => {
  await restartWith({ TRUST_PROXY: '192.0.2.1' });
  expect((await fetchMe(overHttps)).status).toBe(403);
  expect(await connects(server.url, { extraHeaders: overHttps })).toBe(false);
});

test('with a certificate the server speaks HTTPS and WSS, and nothing plain', async () => {
  const folder = temporaryFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const request =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', request.split(' '), { cwd: folder, stdio: 'ignore' });
  await restartWith({
    TRUST_PROXY: '',
    TLS_CERT_FILE: join(folder, 'cert.pem'),
    TLS_KEY_FILE: join(folder, 'key.pem'),
  });

  const ca = readFileSync(join(folder, 'cert.pem'));
  const url = server.url.replace('http:', 'https:');
  const [response] = await once(
    get(`${url}/me`, { ca, headers: { authorization: `Bearer ${user.token}` } }),
    'response',
  );
  response.resume();
  expect(response.statusCode).toBe(200);
  expect(response.headers['strict-transport-security']).toMatch(/^max-age=/);
  expect(await connects(url, { ca })).toBe(true);
  await expect(fetchMe()).rejects.toThrow();
});

test('mail is not handed to another host that offers no TLS', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.stop);
  // The same listener, under an address that does not say that it is this machine.
  const mailer = createMailer(readConfig({ SMTP_URL: smtp.url.replace('127.0.0.1', '0.0.0.0') }));
  await expect(mailer.send({ to: 'learner@example.com', subject: 'Code', text: '123456' })).rejects.toThrow(
    /STARTTLS/,
  );
  expect(smtp.mails).toEqual([]);
});

test("a mail server's own certificate is accepted only on this machine", async () => {
  const smtp = await startSmtp({ selfSigned: true });
  onTestFinished(smtp.stop);
  const mail = { to: 'learner@example.com', subject: 'Code', text: '123456' };
  const sendTo = (host) =>
    createMailer(readConfig({ SMTP_URL: smtp.url.replace('127.0.0.1', host) })).send(mail);
  await expect(sendTo('0.0.0.0')).rejects.toThrow(/certificate/);
  await sendTo('127.0.0.1');
  expect(smtp.mails).toMatchObject([{ subject: 'Code' }]);
});
