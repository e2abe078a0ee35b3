import { translationInputSchema } from '@sle/core';
import { expect, test } from 'vitest';
import { ownLanguage, translateInParts } from './requests';
import { seedFromTranslation } from './seed';

test('a message of 2,000 characters is translated in parts that the server accepts', async () => {
  const text = `${'Una frase corta. '.repeat(58)}Fin.\n\n${'Otra frase más larga. '.repeat(45)}`.trim();
  const sent = [];
  const api = async (_, { body }) => {
    sent.push(translationInputSchema.parse(body));
    return { result: sent.at(-1).text.toUpperCase(), sourceLang: 'es' };
  };
  const translation = await translateInParts(api, { text, target: 'en', hints: ['pt', 'pt', 'und'] });
  expect(translation).toEqual({ result: text.toUpperCase(), sourceLang: 'es' });
  expect(sent.map(({ hints }) => hints)).toEqual([['pt'], ['es', 'pt']]);
});

test('a reader gets their native language before one that they are fluent in', () => {
  const languages = [
    { kind: 'learning', langCode: 'es', level: 'B1' },
    { kind: 'speaks', langCode: 'en', level: 'fluent' },
    { kind: 'speaks', langCode: 'ja', level: 'native' },
  ];
  expect(ownLanguage(languages)).toBe('ja');
});

test('a saved translation has the language being learned on its front, in either direction', () => {
  const languages = [
    { kind: 'speaks', langCode: 'en', level: 'native' },
    { kind: 'learning', langCode: 'pt-BR', level: 'A2' },
  ];
  const seed = { source: 'translate', text: 'Oi', meaning: 'Hi', langCodes: ['pt-BR'] };
  const from = (text, sourceLang, result, target) =>
    seedFromTranslation({ text, target }, { result, sourceLang }, languages);
  expect([from('Oi', 'pt', 'Hi', 'en'), from('Hi', 'en', 'Oi', 'pt')]).toEqual([seed, seed]);
});
