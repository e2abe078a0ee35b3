import { expect, test } from 'vitest';

test('counting and diffing work without Intl.Segmenter', async () => {
  Reflect.deleteProperty(Intl, 'Segmenter');
  const { countCharacters, diffTexts } = await import('@sle/core');
  expect(countCharacters('🏳️‍🌈ร์')).toBe(2);
  expect(diffTexts('𠮷田', '吉田').map(({ text }) => text)).toEqual(['𠮷', '吉', '田']);
});
