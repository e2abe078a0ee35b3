import { DAY_MS, matchTermsOf, profileInputSchema } from '@sle/core';
import { expect, test } from 'vitest';
import { users } from '../features/accounts/tables';
import { profiles } from '../features/people/tables';
import { readConfig } from '../platform/config';
import { openStore } from '../platform/db';
import { createLog } from '../platform/log';
import { emptyDatabase } from '../testing/databases';
import { seed } from './seed';

test('seeding adds valid samples, skewed like real users', async ({ onTestFinished }) => {
  const { env, remove } = await emptyDatabase();
  onTestFinished(remove);
  await seed(env, '2500');

  const config = readConfig(env);
  const store = await openStore(config, createLog(config));
  const rows = await store.db.select().from(profiles);
  const accounts = await store.db.selectDistinct({ email: users.email }).from(users);
  await store.close();

  expect(rows.filter((row) => row.sample && profileInputSchema.safeParse(row).success)).toHaveLength(2500);
  expect(accounts).toEqual([{ email: null }]);
  // Within 0.05, which is five standard deviations.
  const share = (holds) => rows.filter(holds).length / rows.length;
  expect(share((row) => matchTermsOf(row).speaks.includes('en'))).toBeCloseTo(0.45, 1);
  expect(share((row) => matchTermsOf(row).learning.includes('en'))).toBeCloseTo(0.5, 1);
  expect(share((row) => Date.now() - row.lastActiveAt < DAY_MS)).toBeCloseTo(0.1, 1);
  expect(new Set(rows.flatMap((row) => row.languages.map(({ langCode }) => langCode))).size).toBe(60);
});

test.each([undefined, '', '0', '-3', '1.5', 'many'])('a count of %s is refused', async (count) => {
  await expect(seed({}, count)).rejects.toThrow('--profiles');
});

test('seeding is refused in production', async () => {
  await expect(seed({ NODE_ENV: 'production' }, '10')).rejects.toThrow('production');
});
