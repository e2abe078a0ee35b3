import { expect, test } from 'vitest';
import { cardFromCorrection, hasOwnMeaning } from './correction-card';
import { checkAnswer } from './typed-answer';
import { voiceFor } from './voices';

const word = { text: 'el café', meaning: 'coffee; café', correction: null };
const sentence = { text: 'I went home.', meaning: 'x', correction: { original: 'i went home', note: null } };

test.each([
  [word, ' Coffee! ', 'right'],
  [word, 'coffee; café', 'right'],
  [word, 'cafe', 'close'],
  [word, 'tea', 'different'],
  [word, '?', 'different'],
  [sentence, 'I  went home.', 'right'],
  [sentence, 'i went home', 'close'],
  [sentence, 'I goed home.', 'different'],
])('typed answer %#: %o, %s is %s', (expression, typed, match) => {
  expect(checkAnswer(expression as never, typed).match).toBe(match);
});

test('a typed answer is compared with the sense that it comes closest to', () => {
  expect(checkAnswer(word as never, 'cafe').diff).toEqual([
    { op: 'removed', text: 'cafe' },
    { op: 'added', text: 'café' },
  ]);
});

test('a card from a correction is the corrected sentence, with the note or the mistake as its meaning', () => {
  const correction = { original: 'ذهبت بيت', corrected: 'ذهبت إلى البيت', note: null };
  const plain = cardFromCorrection(correction, 'ar');
  const noted = cardFromCorrection({ ...correction, note: 'It needs إلى' }, 'ar');
  expect(plain).toMatchObject({ text: 'ذهبت إلى البيت', meaning: 'The right way to say “ذهبت بيت”' });
  expect(noted?.meaning).toBe('It needs إلى');
  const cards = [plain, noted, { ...plain, meaning: 'I went home' }];
  expect(cards.map((card) => hasOwnMeaning(card as never))).toEqual([false, false, true]);
  expect(cardFromCorrection({ ...correction, corrected: 'x'.repeat(2001) }, 'ar')).toBeUndefined();
});

test.each([
  ['pt-BR', 'pt_BR'],
  ['pt', 'pt-PT'],
  ['he', 'iw-IL'],
  ['no', 'nb-NO'],
  ['zh', 'zh-CN'],
  ['yue', 'zh-HK'],
  ['sw', undefined],
])('the voice for %s is %s', (tag, language) => {
  const voices = ['pt-PT', 'pt_BR', 'iw-IL', 'nb-NO', 'zh-HK', 'zh-CN'].map((code) => ({ language: code }));
  expect(voiceFor(voices, tag)?.language).toBe(language);
});
