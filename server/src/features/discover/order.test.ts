import { DAY_MS, matchReasons, matchScore, matchTermsOf, primaryLanguage } from '@sle/core';
import { eq, ne } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { profileInput } from '../../testing/clients';
import { startTestServer } from '../../testing/server';
import { users } from '../accounts/tables';
import { blocks, profiles } from '../people/tables';

const now = new Date('2030-05-10T12:00:00Z');
const ago = (ms) => new Date(now.getTime() - ms);

let server;
let viewer;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set(now);
  viewer = await server.signUp();
});
afterAll(() => server.stop());

const mostly = (usual, ...others) =>
  fc.oneof(
    { arbitrary: fc.constant(usual), weight: 6 },
    { arbitrary: fc.constantFrom(...others), weight: 1 },
  );
const someLanguages = fc.subarray(['en', 'es', 'pt', 'pt-BR', 'ja'], { minLength: 1, maxLength: 3 });
const anyProfile = fc
  .record({
    speaks: someLanguages,
    learning: someLanguages,
    interests: fc.subarray(['music', 'art', 'chess'], { minLength: 1 }),
  })
  .map((chosen) => profileInput(chosen));
const anyPerson = fc.record({
  id: fc.uuid(),
  profile: anyProfile,
  lastActiveAt: fc.constantFrom(0, 1, DAY_MS, DAY_MS + 1, 9 * DAY_MS).map(ago),
  adultYear: mostly(2014, 2030, 2031),
  standing: mostly(
    { status: 'active' },
    { status: 'deleting' },
    { status: 'suspended' },
    { status: 'suspended', suspendedUntil: ago(-1) },
    { status: 'suspended', suspendedUntil: ago(1) },
  ),
  block: mostly(undefined, 'byViewer', 'ofViewer'),
  hiddenFromDiscover: mostly(false, true),
  hidesPresence: mostly(false, true),
});

async function populate(own, people) {
  await server.context.db.transaction(async (tx) => {
    await tx.delete(blocks);
    await tx.delete(profiles).where(ne(profiles.userId, viewer.id));
    await tx.delete(users).where(ne(users.id, viewer.id));
    await tx.update(profiles).set(own).where(eq(profiles.userId, viewer.id));
    for (const { id, profile, adultYear, standing, block, ...rest } of people) {
      await tx.insert(users).values({ id, adultYear, createdAt: now, ...standing });
      await tx.insert(profiles).values({ userId: id, ...profile, ...rest });
      const [blockerId, blockedId] = block === 'byViewer' ? [viewer.id, id] : [id, viewer.id];
      if (block) await tx.insert(blocks).values({ blockerId, blockedId, createdAt: now });
    }
  });
}

function plainSort(own, people, lang) {
  return people
    .filter(({ standing }) => standing.status === 'active' || standing.suspendedUntil <= now)
    .filter(({ adultYear, block, hiddenFromDiscover }) => adultYear <= 2030 && !block && !hiddenFromDiscover)
    .filter(({ profile }) => !lang || matchTermsOf(profile).speaks.includes(primaryLanguage(lang)))
    .map(({ id, profile, lastActiveAt, hidesPresence }) => {
      const shown = { ...profile, lastActiveAt: hidesPresence ? null : lastActiveAt.toISOString() };
      const reasons = matchReasons(matchTermsOf(own), shown, now);
      return { id, reasons, score: matchScore(reasons), active: hidesPresence ? 0 : lastActiveAt.getTime() };
    })
    .sort((a, b) => b.score - a.score || b.active - a.active || (a.id < b.id ? -1 : 1))
    .map(({ id, score, reasons }) => ({ id, score, reasons }));
}

async function walk(query) {
  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await viewer.get(`/discover?${query}&cursor=${cursor}`);
    listed.push(...body.items.map(({ profile, score, reasons }) => ({ id: profile.userId, score, reasons })));
    cursor = body.nextCursor;
  }
  return listed;
}

test('walking every page gives a plain sort by the core score', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyProfile,
      fc.uniqueArray(anyPerson, { selector: ({ id }) => id, minLength: 5, maxLength: 30, size: 'max' }),
      fc.constantFrom('', '', 'es', 'PT-pt'),
      fc.integer({ min: 1, max: 7 }),
      async (own, people, lang, limit) => {
        await populate(own, people);
        expect(await walk(`lang=${lang}&online=&limit=${limit}`)).toEqual(plainSort(own, people, lang));
      },
    ),
    { numRuns: 25 },
  );
});
