import { expect, test, vi } from 'vitest';
import { themes } from './theme';

vi.mock('react-native', () => ({}));

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function pairsBelow(ratio: number, inks: string[], grounds: string[]) {
  return inks.flatMap((ink) =>
    grounds.flatMap((ground) => {
      const both = [luminance(ink) + 0.05, luminance(ground) + 0.05];
      return Math.max(...both) / Math.min(...both) >= ratio ? [] : [`${ink} on ${ground}`];
    }),
  );
}

test.for(Object.entries(themes))('the %s theme has AA contrast', ([, { colors, tones }]) => {
  const grounds = [colors.page, colors.welcomePage, colors.surface, colors.sunken];
  expect([
    ...pairsBelow(4.5, [colors.text, colors.softText], [...grounds, tones.brand.tint]),
    ...Object.values(tones).flatMap(({ text, tint }) => pairsBelow(4.5, [text], [...grounds, tint])),
    ...pairsBelow(4.5, [colors.onFill], [colors.brandFill, colors.dangerFill, colors.toast]),
    ...pairsBelow(4.5, [colors.softOnFill], [colors.brandFill, colors.toast]),
    ...pairsBelow(3, [colors.brand, colors.inputBorder], grounds),
  ]).toEqual([]);
});
