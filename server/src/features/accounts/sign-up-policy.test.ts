import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/server';
import { readSignUpPolicy } from './sign-up-policy';
import { users } from './tables';

test('a list admits its addresses and exactly its domains', () => {
  const maySignUp = readSignUpPolicy({ SIGNUP_ALLOW: 'School.example, @club.example, guest@example.com' });
  const listed = ['a@school.example', 'a@club.example', 'guest@example.com'];
  const unlisted = ['other@example.com', 'a@highschool.example', 'a@old.school.example'];
  expect([...listed, ...unlisted].filter(maySignUp)).toEqual(listed);
});

test('a bad list is named', () => {
  expect(() => readSignUpPolicy({ SIGNUP_ALLOW: 'a.example b.example' })).toThrow(/^SIGNUP_ALLOW: /);
});

test('an unlisted address cannot register, and keeps an account that it already has', async () => {
  const server = await startTestServer({ SIGNUP_ALLOW: 'school.example' });
  onTestFinished(server.stop);
  const earlier = { id: randomUUID(), email: 'earlier@example.com', createdAt: server.clock.now() };
  await server.context.db.insert(users).values(earlier);

  await expect(server.signIn('new@example.com')).rejects.toThrow(/403.*sign_up_closed/);
  expect(await server.signIn(earlier.email)).toMatchObject({ id: earlier.id });
  await server.signIn('pupil@school.example');
  expect(await server.context.db.$count(users)).toBe(2);
});
