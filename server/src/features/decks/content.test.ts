import { readdirSync } from 'node:fs';
import { findLanguage } from '@sle/core';
import { expect, test } from 'vitest';
import { cardIds, deckLanguages, decks } from './content';

const SCRIPTS = {
  ru: /\p{sc=Cyrillic}/u,
  zh: /\p{sc=Han}/u,
  ja: /[\p{sc=Han}\p{scx=Hiragana}\p{scx=Katakana}]/u,
  ko: /\p{sc=Hangul}/u,
  ar: /\p{sc=Arabic}/u,
  hi: /\p{sc=Devanagari}/u,
};
const lettersOf = (text: string) => text.toLowerCase().match(/\p{L}/gu);

test('every file is served under a known language, and no two cards share an id', () => {
  const files = readdirSync(new URL('cards', import.meta.url)).map((name) => name.replace('.json', ''));
  expect(deckLanguages.toSorted()).toEqual(files.toSorted());
  expect(deckLanguages).toEqual(expect.arrayContaining('en es fr de it pt ru zh ja ko ar hi'.split(' ')));
  expect(deckLanguages.filter((code) => !findLanguage(code))).toEqual([]);
  expect(cardIds.size).toBe(decks.flatMap(({ cards }) => cards).length);
});

test.each(decks)(
  '$id has ten or more different cards whose answers fit their prompts',
  ({ id, langCode, theme, cards }) => {
    expect(new Set(cards.map(({ prompt }) => prompt)).size).toBe(cards.length);
    expect(cards.length).toBeGreaterThanOrEqual(10);
    if (theme === 'sentence') expect(cards.map(({ task }) => task)).toContain('reply');

    const script = SCRIPTS[langCode] ?? /\p{sc=Latin}/u;
    for (const { id: cardId, task, prompt, modelAnswer } of cards) {
      expect(cardId).toMatch(new RegExp(`^${id}-\\d+$`));
      expect(prompt).not.toBe(modelAnswer);
      expect(
        lettersOf(prompt + modelAnswer).filter((letter) => !script.test(letter)),
        cardId,
      ).toEqual([]);
      if (task === 'read') expect(prompt).toContain(modelAnswer);
      if (task === 'order') expect(lettersOf(prompt).sort(), cardId).toEqual(lettersOf(modelAnswer).sort());
      if (task === 'fill') {
        const [, before, after] = /^\P{L}+? (.*)____(.*)$/u.exec(prompt);
        expect(modelAnswer.startsWith(before) && modelAnswer.endsWith(after), cardId).toBe(true);
      }
    }
  },
);
