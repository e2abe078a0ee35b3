import { DAY_MS, matchTermsOf } from '@sle/core';
import { eq, ne } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { INDEX_JOB } from '.';
import { plainRanking } from '../../testing/plain-ranking';
import { startTestServer } from '../../testing/server';
import { users } from '../accounts/tables';
import { ACTIVITY_JOB } from '../people/activity';
import { blocks, profiles } from '../people/tables';

const START = Date.parse('2030-12-30T12:00:00Z');
const at = (ms) => new Date(START + ms);

let server;
let viewer;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set(at(0));
  viewer = await server.signUp();
});
afterAll(() => server.stop());

const mostly = (usual, ...others) =>
  fc.oneof(
    { arbitrary: fc.constant(usual), weight: 4 },
    { arbitrary: fc.constantFrom(...others), weight: 1 },
  );
const languagesOf = (kind, ...levels) =>
  fc.uniqueArray(
    fc.record({
      langCode: fc.constantFrom('en', 'es', 'pt', 'pt-BR', 'ja'),
      kind: fc.constant(kind),
      level: fc.constantFrom(...levels),
    }),
    { selector: ({ langCode }) => langCode, minLength: 1, maxLength: 3 },
  );
const terms = {
  languages: fc
    .tuple(languagesOf('speaks', 'native'), languagesOf('learning', 'A1', 'B1', 'C2'))
    .map((kinds) => kinds.flat()),
  interests: fc.subarray(['music', 'art', 'chess'], { minLength: 1 }),
};
const anyProfile = fc.record({
  ...terms,
  lastActiveAt: fc.constantFrom(0, -1, -DAY_MS, -DAY_MS - 1, -9 * DAY_MS).map(at),
  hiddenFromDiscover: mostly(false, true),
  hidesPresence: mostly(false, true),
});
const standings = [
  { status: 'deleting', suspendedUntil: null },
  { status: 'suspended', suspendedUntil: null },
  ...[-1, 1, DAY_MS].map((ms) => ({ status: 'suspended', suspendedUntil: at(ms) })),
];
const ACTIVE = { status: 'active', suspendedUntil: null };
const anyPerson = fc.record({
  id: fc.uuid(),
  profile: anyProfile,
  adultYear: fc.constantFrom(2014, 2030, 2031, 2032),
  standing: mostly(ACTIVE, ...standings),
});
const anyChange = fc.oneof(
  fc.record({ who: fc.nat(), profile: anyProfile }),
  fc.record({ who: fc.nat(), standing: fc.constantFrom(ACTIVE, ...standings) }),
  fc.record({ who: fc.nat(), block: fc.constantFrom('byViewer', 'ofViewer', 'lifted') }),
  fc.record({ who: fc.nat(), online: fc.constantFrom(true, true, false) }),
  fc.record({ own: fc.record(terms) }),
  fc.record({ wait: fc.constantFrom(1, DAY_MS, 2 * DAY_MS) }),
);
const anyQuery = fc.record({
  lang: mostly('', 'es', 'PT-pt'),
  online: mostly('', 'true'),
  learnsMine: fc.constantFrom('', 'true'),
  level: fc.constantFrom([], [], ['A1'], ['B1', 'C2']),
  interest: mostly([], ['art'], ['music', 'chess']),
  limit: fc.integer({ min: 2, max: 9 }),
});

async function populate({ own, adultYear, people }) {
  const { db, jobs } = server.context;
  server.clock.set(at(0));
  await db.transaction(async (tx) => {
    await tx.delete(blocks);
    await tx.delete(profiles).where(ne(profiles.userId, viewer.id));
    await tx.delete(users).where(ne(users.id, viewer.id));
    await tx.update(users).set({ adultYear });
    await tx.update(profiles).set(own);
    await tx.insert(users).values(
      people.map(({ id, standing, ...rest }) => ({
        id,
        adultYear: rest.adultYear,
        createdAt: at(0),
        ...standing,
      })),
    );
    const rest = { displayName: 'Someone', birthYear: 2000, timezone: 'UTC' };
    await tx.insert(profiles).values(people.map(({ id, profile }) => ({ userId: id, ...rest, ...profile })));
  });
  await jobs.run(INDEX_JOB);
}

/** Makes the change in the database and in `world`. Profile edits go unannounced, as if the notice was lost. */
async function apply(world, { who = 0, wait, own, ...change }) {
  const { db, bus, jobs } = server.context;
  if (wait) return server.clock.advance(wait);
  if (own) {
    world.own = own;
    return db.update(profiles).set(own).where(eq(profiles.userId, viewer.id));
  }
  const { id } = Object.assign(world.people[who % world.people.length], change);
  if (change.profile) {
    await db.update(profiles).set(change.profile).where(eq(profiles.userId, id));
    await jobs.run(INDEX_JOB);
  } else if (change.standing) {
    await db.update(users).set(change.standing).where(eq(users.id, id));
    await bus.publish('user:changed', { userId: id });
  } else if (change.block) {
    await db.delete(blocks).where(eq(blocks.blockerId, id));
    await db.delete(blocks).where(eq(blocks.blockedId, id));
    const [blockerId, blockedId] = change.block === 'byViewer' ? [viewer.id, id] : [id, viewer.id];
    if (change.block !== 'lifted') await db.insert(blocks).values({ blockerId, blockedId, createdAt: at(0) });
  } else await bus.publish('presence:change', { userId: id, online: change.online });
}

function expectedIn(world, query) {
  const now = server.clock.now();
  const isAdult = ({ adultYear }) => adultYear <= now.getUTCFullYear();
  const eligible = world.people
    .filter(
      ({ standing: { status, suspendedUntil } }) =>
        status === 'active' || (suspendedUntil && suspendedUntil <= now),
    )
    .filter((person) => isAdult(person) === isAdult(world))
    .filter(({ block = 'lifted', profile }) => block === 'lifted' && !profile.hiddenFromDiscover)
    .map(({ id, profile, online }) => ({
      ...profile,
      userId: id,
      online,
      activeAt: profile.hidesPresence ? null : profile.lastActiveAt.getTime(),
    }));
  return plainRanking(eligible, matchTermsOf(world.own), query, now).map(({ userId, score, reasons }) => ({
    userId,
    score,
    reasons,
  }));
}

async function walk(query) {
  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await viewer.get(`/discover?${new URLSearchParams({ ...query, cursor })}`);
    listed.push(...body.items.map(({ profile: { userId }, score, reasons }) => ({ userId, score, reasons })));
    cursor = body.nextCursor;
  }
  return listed;
}

test('through edits, blocks, suspensions and a new year, every page is a plain sort by the core score', async () => {
  // Its writes would race with the last active times that are set here.
  server.context.jobs.onEveryNode(ACTIVITY_JOB, 0, () => undefined);
  await fc.assert(
    fc.asyncProperty(
      fc.record({
        own: fc.record(terms),
        adultYear: fc.constantFrom(2014, 2031, 2032),
        people: fc.uniqueArray(anyPerson, {
          selector: ({ id }) => id,
          minLength: 10,
          maxLength: 40,
          size: 'max',
        }),
      }),
      fc.array(fc.tuple(fc.array(anyChange, { minLength: 2, maxLength: 8 }), anyQuery), {
        minLength: 3,
        maxLength: 5,
      }),
      async (start, rounds) => {
        const world = structuredClone(start);
        await populate(world);
        try {
          for (const [changes, query] of rounds) {
            for (const change of changes) await apply(world, change);
            expect(await walk(query)).toEqual(expectedIn(world, query));
          }
        } finally {
          for (const { id } of world.people) {
            await server.context.bus.publish('presence:change', { userId: id, online: false });
          }
        }
      },
    ),
    { numRuns: 25 },
  );
});
