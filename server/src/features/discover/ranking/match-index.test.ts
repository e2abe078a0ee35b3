import { DAY_MS, interests, languages, learningLevels, matchTermsOf } from '@sle/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plainRanking } from '../../../testing/plain-ranking';
import { sampleProfile } from '../sample-profile';
import { SLOTS } from './bitmaps';
import { MatchIndex } from './match-index';

const now = new Date('2030-05-10T12:00:00Z');

let state = 1;
const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;

function entry(overrides = {}) {
  const profile = sampleProfile(random, 'adult', now);
  const activeAt = random() < 0.1 ? null : profile.lastActiveAt.getTime();
  const standing = { version: 1, listed: true, suspendedUntil: null, adultYear: 2020 };
  return { ...profile, ...standing, activeAt, online: random() < 0.2, ...overrides };
}

const tenLanguages = languages.slice(0, 10).map(({ code }) => code);
const fullest = {
  languages: tenLanguages.flatMap((langCode) => [
    { langCode, kind: 'speaks', level: 'native' },
    { langCode, kind: 'learning', level: 'A1' },
  ]),
  interests: interests.slice(0, 10),
};

test('over several segments, after edits and removals, any page is that of a plain sort', () => {
  const index = new MatchIndex();
  // More people of one shape than a segment holds.
  const alike = { languages: entry().languages, interests: ['music', 'chess'] };
  const first = [
    entry(fullest),
    ...Array.from({ length: 2 * SLOTS + 77 }, (_, number) => entry(number % 2 === 0 ? alike : {})),
  ];
  for (const person of first) index.put(person, person.online);
  const people = first.flatMap((person, number) => {
    if (number % 7 === 1) {
      index.remove(person.userId);
      return [];
    }
    const edited = number % 7 === 2 ? entry({ userId: person.userId }) : person;
    index.put(edited, edited.online);
    return edited;
  });

  const anyFilters = fc.record(
    {
      lang: fc.constantFrom('en', 'ja'),
      online: fc.constant('true'),
      learnsMine: fc.constant('true'),
      level: fc.subarray([...learningLevels]),
      interest: fc.subarray(['music', 'chess']),
    },
    { requiredKeys: [] },
  );
  const places = (ranks) => ranks.map(({ userId, score }) => [userId, score]);
  fc.assert(
    fc.property(
      fc.nat(people.length - 1),
      anyFilters,
      fc.constantFrom(0, DAY_MS / 2),
      (viewer, filters, later) => {
        const asOf = new Date(now.getTime() + later);
        const terms = matchTermsOf(people[viewer]);
        const all = plainRanking(people, terms, filters, asOf);
        for (const from of [0, 20, 980, all.length >> 1, all.length - 5].filter((n) => all[n])) {
          const search = {
            ageGroup: 'adult',
            terms,
            asOf,
            now: asOf,
            filters,
            after: all[from - 1],
            limit: 21,
          };
          expect(places(index.search(search))).toEqual(places(all.slice(from, from + 21)));
        }
      },
    ),
    {
      numRuns: 15,
      examples: [
        [0, {}, 0],
        [2, {}, 0],
      ],
    },
  );
});
