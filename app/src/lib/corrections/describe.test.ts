import { diffTexts } from '@sle/core';
import { expect, test } from 'vitest';
import { describeDiff, withVisibleBlanks } from './describe';

test('a screen reader hears the corrected text, then each change once', () => {
  expect(describeDiff(diffTexts('I goed to home now', 'I went to home, now')).split('\n')).toEqual([
    'Correction: I went to home, now',
    'Replaced “goed” with “went”.',
    'Added “,”.',
  ]);
});

test('a change of only a space can be heard and seen', () => {
  expect(describeDiff(diffTexts('Hello , you', 'Hello, you'))).toContain('Removed a space.');
  expect(describeDiff(diffTexts('Hi you', 'Hi\nyou'))).toContain('Replaced a space with a line break.');
  expect([' ', '\n', 'two words'].map(withVisibleBlanks)).toEqual(['␣', '↵\n', 'two words']);
});
