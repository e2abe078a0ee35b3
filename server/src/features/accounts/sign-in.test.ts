import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sle/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { httpClient, profileInput } from '../../testing/clients';
import { startTestServer } from '../../testing/server';
import { signInCodes, tokens } from './tables';

let server;
beforeAll(async () => {
  server = await startTestServer({ MODERATOR_EMAILS: ' Staff@example.com ,' });
});
afterAll(() => server.stop());

const ask = (email) => server.anonymous.post('/auth/code', { email });
const verify = (email, code) => server.anonymous.post('/auth/verify', { email, code });
const wrongCode = (email) => (server.codeFor(email) === '000000' ? '111111' : '000000');

test('a code works once, whatever the case and spacing', async () => {
  await ask('  Once@Example.com ');
  const code = server.codeFor('once@example.com');
  const first = await verify('ONCE@example.com', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(first.body).toEqual({ token: expect.any(String), onboarded: false });
  expect((await verify('once@example.com', code)).body.error.code).toBe('invalid_code');
});

test('a code lasts ten minutes', async () => {
  await ask('late@example.com');
  server.clock.advance(10 * MINUTE_MS);
  const { body } = await verify('late@example.com', server.codeFor('late@example.com'));
  expect(body.error).toMatchObject({ code: 'invalid_code', reason: 'code_expired' });
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong guesses at once, the right code gives %i', async (guesses, status) => {
  const email = `guess${guesses}@example.com`;
  await ask(email);
  await Promise.all(Array.from({ length: guesses }, () => verify(email, wrongCode(email))));
  expect((await verify(email, server.codeFor(email))).status).toBe(status);
});

test('an address gets 5 codes an hour and 20 a day', async () => {
  const burst = async () => Promise.all(Array.from({ length: 7 }, () => ask('flood@example.com')));
  for (let hour = 0; hour < 4; hour++) {
    expect((await burst()).filter(({ status }) => status === 204)).toHaveLength(5);
    server.clock.advance(HOUR_MS);
  }
  const refused = await ask('flood@example.com');
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(19 * 3600);
  server.clock.advance(20 * HOUR_MS);
  expect((await ask('flood@example.com')).status).toBe(204);
});

test('codes and tokens are stored hashed', async () => {
  const user = await server.signIn();
  const { db } = server.context;
  const stored = JSON.stringify([await db.select().from(tokens), await db.select().from(signInCodes)]);
  for (const secret of [user.token, user.email, `"${server.codeFor(user.email)}"`])
    expect(stored).not.toContain(secret);
});

test('a token lapses after 90 days unused, and use keeps it', async () => {
  const [idle, busy] = [await server.signIn(), await server.signIn()];
  server.clock.advance(89 * DAY_MS);
  await busy.get('/me');
  server.clock.advance(2 * DAY_MS);
  expect((await idle.get('/me')).status).toBe(401);
  expect((await busy.get('/me')).status).toBe(200);
});

test('signing out revokes that token alone, and closes its socket', async () => {
  const phone = await server.signUp();
  const laptop = await server.signIn(phone.email);
  const [phoneSocket, laptopSocket] = [await phone.connect(), await laptop.connect()];
  await phone.post('/auth/logout');
  await expect.poll(() => phoneSocket.connected).toBe(false);
  await expect(phone.connect()).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
  expect(laptopSocket.connected).toBe(true);
  expect((await laptop.get('/me')).status).toBe(200);
});

test('a new account must finish onboarding first', async () => {
  const user = await server.signIn('staff@example.com');
  expect((await user.get('/me')).body).toMatchObject({ role: 'moderator', status: 'active', profile: null });
  expect((await user.get('/blocks')).body.error.code).toBe('onboarding_required');
  await user.put('/me/profile', profileInput());
  expect((await user.get('/blocks')).body).toEqual({ items: [], nextCursor: null });
  expect((await server.anonymous.get('/openapi.json')).body.paths).toHaveProperty('/me/profile');
});

test('a sign-out key revokes its own token and socket, and cannot sign in', async () => {
  const user = await server.signUp();
  const [socket, otherDevice] = await Promise.all([user.connect(), server.signIn(user.email)]);
  const { signOutKey } = (await user.get('/me')).body;
  expect((await httpClient(server.url, signOutKey).get('/me')).status).toBe(401);
  const revoke = async () => (await server.anonymous.post('/auth/revoke', { signOutKey })).status;
  expect([await revoke(), await revoke()]).toEqual([204, 204]);
  expect([(await user.get('/me')).status, (await otherDevice.get('/me')).status]).toEqual([401, 200]);
  await expect.poll(() => socket.connected).toBe(false);
});
