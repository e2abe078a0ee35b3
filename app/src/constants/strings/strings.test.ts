import { errorStatuses, languages } from '@sle/core';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { translations } from '.';
import { formatAgo, formatDateTime } from '../../lib/dates';
import { describeProblem, formatNumber, i18n, loadLanguage } from '../../lib/i18n';
import { bestInterfaceLanguage } from '../../lib/interface-languages';
import { languageName, searchLanguages } from '../../lib/languages';
import { en } from './en';

const PLURAL = /_(zero|one|two|few|many|other)$/;
// "One day" or a dual can say the number without a figure.
const EXACT_NUMBER = /_(zero|one|two)$/;

function flatten(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const english = new Map(flatten(en));

function placeholders(key: string, text: string) {
  const all = text.replaceAll(', lowercase}}', '}}').match(/{{.*?}}/g) ?? [];
  return all.filter((name) => !(EXACT_NUMBER.test(key) && name.startsWith('{{count'))).sort();
}

describe.each(['en', ...Object.keys(translations)])('%s', (language) => {
  const load = async () => flatten(language === 'en' ? en : (await translations[language]()).strings);

  test('has every key, in each of its plural forms, and no other', async () => {
    const forms = i18n.services.pluralResolver.getSuffixes(language);
    const needed = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, form)) : key,
    );
    const present = new Set((await load()).flatMap(([key, text]) => (text === '' ? [] : key)));
    expect({
      missing: [...new Set(needed)].filter((key) => !present.has(key)),
      extra: [...present].filter((key) => !needed.includes(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('has the placeholders of the English', async () => {
    for (const [key, text] of await load()) {
      const original = english.get(key.replace(PLURAL, '_other')) ?? '';
      expect(placeholders(key, text), key).toEqual(placeholders(key, original));
    }
  });
});

test.each(Object.keys(translations))('%s names every language in the catalogue', async (language) => {
  const { languageNames } = await translations[language]();
  expect(Object.keys(languageNames)).toEqual(languages.map(({ code }) => code));
});

test('every error code and every reason for a refusal has words', () => {
  const root = join(import.meta.dirname, '../../../..');
  const source = ['core/src', 'server/src', 'app/src']
    .flatMap((folder) =>
      readdirSync(join(root, folder), { recursive: true }).map((file) => join(folder, file)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && !file.includes('testing'))
    .map((file) => readFileSync(join(root, file), 'utf8'))
    .join('\n');
  const places = source.match(
    /\breason: '\w+'|(?<!function )\brateLimited\([^;]*;|\btype FailureReason =[^;]*;/g,
  );
  const reasons = places.flatMap((place) => place.match(/(?<=')[a-z_]+(?=')/g) ?? []);
  expect(reasons).toEqual(expect.arrayContaining(['code_expired', 'too_many_rooms', 'engine_timeout']));
  expect(reasons.filter((reason) => !(reason in en.reasons))).toEqual([]);
  expect(Object.keys(en.errors).sort()).toEqual(Object.keys(errorStatuses).sort());
});

test.each([
  [['pt-BR', 'en-US'], 'pt'],
  [['fr-FR', 'ja-JP', 'en-US'], 'ja'],
  [['zh-Hans-CN'], 'zh'],
  [['de-DE'], 'en'],
])('a device that prefers %j gets %s', (preferred, language) => {
  expect(bestInterfaceLanguage(preferred)).toBe(language);
});

describe('in another language', () => {
  const switchTo = (language) => loadLanguage(language).then(() => i18n.changeLanguage(language));
  const visible = (text: string) => text.replace(/[\u2068\u2069\u200f]/g, '');
  afterEach(() => i18n.changeLanguage('en'));

  test('counts take their plural form, in the same digits as dates', async () => {
    await switchTo('ar');
    const daysAgo = (days: number) => visible(formatAgo(0, days * 86_400_000));
    expect([1, 2, 3, 11, 100].map(daysAgo)).toEqual([
      'قبل يوم',
      'قبل يومين',
      'قبل 3 أيام',
      'قبل 11 يومًا',
      'قبل 100 يوم',
    ]);
    expect(formatDateTime('2027-03-15T12:00:00Z', { day: 'numeric', month: 'long', timeZone: 'UTC' })).toBe(
      '15 مارس',
    );
  });

  test('numbers, refusals and validation messages follow it', async () => {
    await switchTo('pt');
    expect(i18n.t('discover.speaksLanguage', { language: languageName('en') })).toBe('Fala inglês');
    expect(formatNumber(20_000)).toBe('20.000');
    expect(i18n.t('transfer.preview.rows', { count: 20_000 })).toBe('20.000 linhas');
    expect(describeProblem({ code: 'conflict', reason: 'room_full', message: '' })).toBe(
      'Esta sala está lotada.',
    );
    expect(describeProblem({ code: 'too_large', reason: 'from_a_newer_server', message: '' })).toBe(
      'É grande demais.',
    );
    expect(z.string().max(2).safeParse('abc').error.issues[0].message).toBe('Use no máximo 2 caracteres');
    expect(z.int().safeParse(1.5).error.issues[0].message).toMatch(/^Algo não é válido/);
  });

  test('languages are named and found in it, and still by their other names', async () => {
    await switchTo('ja');
    expect(languageName('pt-BR')).toBe('ポルトガル語');
    for (const typed of ['ドイツ', 'germ', 'Deutsch']) expect(searchLanguages(typed)[0].code).toBe('de');
  });
});
