import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  interests,
  languages,
  learningLevels,
  profileLimits,
  type AgeGroup,
  type ProfileLanguage,
} from '@sle/core';
import type { profiles } from '../people/tables';

/** Gives a number from 0 up to 1. */
export type Random = () => number;

const SHARE = { speaksEnglish: 0.45, learnsEnglish: 0.5, activeToday: 0.1, withBio: 0.6 };
const LANGUAGES_IN_USE = 60;
const DAYS_AWAY_AT_MOST = 90;
const AGES = { teen: [14, 17], adult: [20, 65] } as const;

const otherLanguages = languages
  .map(({ code }) => code)
  .filter((code) => code !== 'en')
  .slice(0, LANGUAGES_IN_USE - 1);

// prettier-ignore
const NAMES = [
  'Aiko', 'Amara', 'Ana', 'Arjun', 'Bilal', 'Camille', 'Chen', 'Dara', 'Diego', 'Elif', 'Emeka', 'Freya',
  'Giulia', 'Hana', 'Ilya', 'Inês', 'Jonas', 'Kofi', 'Leila', 'Linh', 'Lucía', 'Mateo', 'Mei', 'Min-jun',
  'Nadia', 'Noor', 'Olga', 'Omar', 'Priya', 'Rafael', 'Sanna', 'Tomasz', 'Wanjiru', 'Yusuf', 'Zoë',
];
const INITIALS = [...'ABCDFGHKLMNOPRSTVW'];
const BIOS = [
  'I read well but freeze when I have to answer. Short daily chats would help.',
  'Please correct everything. I am glad to do the same for you.',
  'Getting ready for a long trip, so everyday phrases are what I need most.',
  'Back to studying after a few years away. Patient partners welcome.',
  'I learn from songs and series, and now I want to use it all.',
];
const TIMEZONES = ['America/Mexico_City', 'America/Sao_Paulo', 'Europe/Berlin', 'Asia/Kolkata', 'Asia/Tokyo'];

function between(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

function itemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`There is no item ${index}`);
  return item;
}

function anyOf<Item>(random: Random, items: readonly Item[]): Item {
  return itemAt(items, between(random, 0, items.length - 1));
}

/** Adds to `chosen` until it has `count`. The nth of the options comes up about 1/n as often as the first. */
function fillFromLongTail<Item>(
  random: Random,
  chosen: Item[],
  count: number,
  options: readonly Item[],
): Item[] {
  const filled = new Set(chosen);
  while (filled.size < count) filled.add(itemAt(options, Math.floor((options.length + 1) ** random()) - 1));
  return [...filled];
}

function sampleLanguages(random: Random): ProfileLanguage[] {
  const howMany = (): number => anyOf(random, [1, 1, 1, 2, 2, 3]);
  // One draw decides both, since nobody here learns a language that they speak.
  const english = random();
  const spoken = fillFromLongTail(
    random,
    english < SHARE.speaksEnglish ? ['en'] : [],
    howMany(),
    otherLanguages,
  );
  const learned = fillFromLongTail(
    random,
    english >= 1 - SHARE.learnsEnglish ? ['en'] : [],
    howMany(),
    otherLanguages.filter((code) => !spoken.includes(code)),
  );
  return [
    ...spoken.map(
      (langCode, index) => ({ langCode, kind: 'speaks', level: index ? 'fluent' : 'native' }) as const,
    ),
    ...learned.map(
      (langCode) => ({ langCode, kind: 'learning', level: anyOf(random, learningLevels) }) as const,
    ),
  ];
}

/** A made-up profile, skewed as real ones are. */
export function sampleProfile(random: Random, ageGroup: AgeGroup, now: Date): typeof profiles.$inferInsert {
  const [youngest, oldest] = AGES[ageGroup];
  const daysAway = random() < SHARE.activeToday ? random() : 1 + random() * (DAYS_AWAY_AT_MOST - 1);
  return {
    userId: randomUUID(),
    displayName: `${anyOf(random, NAMES)} ${anyOf(random, INITIALS)}.`,
    birthYear: now.getUTCFullYear() - between(random, youngest, oldest),
    bio: random() < SHARE.withBio ? anyOf(random, BIOS) : null,
    interests: fillFromLongTail(random, [], between(random, 1, profileLimits.interests), interests),
    languages: sampleLanguages(random),
    timezone: anyOf(random, TIMEZONES),
    sample: true,
    lastActiveAt: new Date(now.getTime() - daysAway * DAY_MS),
  };
}
