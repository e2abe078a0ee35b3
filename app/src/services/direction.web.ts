import type { Direction } from '@sle/core';
import type { TextStyle, ViewProps, ViewStyle } from 'react-native';

export async function applyLanguage(tag: string, direction: Direction): Promise<void> {
  document.documentElement.lang = tag;
  document.documentElement.dir = direction;
}

/** react-native-web resolves `start` and `end` styles by the nearest view's `dir`, not by the page's. */
export function directionProps(direction: Direction, style?: ViewStyle): ViewProps & { dir: Direction } {
  return { style, dir: direction };
}

export function startSide(text: Direction, _around: Direction): TextStyle['textAlign'] {
  return text === 'rtl' ? 'right' : 'left';
}
