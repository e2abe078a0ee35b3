export type Direction = 'ltr' | 'rtl';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** The direction of the first letter, or undefined for text without letters. */
export function directionOf(text: string): Direction | undefined {
  const letter = /\p{L}/u.exec(text)?.[0];
  if (letter === undefined) return undefined;
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}

/** Makes text safe to place inside other text, which it then cannot reorder. */
export function isolate(text: string, surrounding: Direction = 'ltr'): string {
  const plain = text.replace(DIRECTION_CONTROLS, '');
  const mayReorder = surrounding === 'rtl' || RIGHT_TO_LEFT.test(plain) || plain.includes('\u200f');
  return mayReorder ? `\u2068${plain}\u2069` : plain;
}
