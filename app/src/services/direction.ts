import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Direction } from '@sle/core';
import { reloadAppAsync } from 'expo';
import { I18nManager, type TextStyle, type ViewProps, type ViewStyle } from 'react-native';

const RESTARTED_FOR = 'restarted-for-direction';

/** A phone reads the direction when the app starts, so a change of it restarts the app. */
export async function applyLanguage(_tag: string, direction: Direction): Promise<void> {
  const rightToLeft = direction === 'rtl';
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  if (I18nManager.isRTL === rightToLeft) return AsyncStorage.removeItem(RESTARTED_FOR);
  // Where a restart does not change it, as in Expo Go, the app must not restart for ever.
  if ((await AsyncStorage.getItem(RESTARTED_FOR)) === direction) return;
  await AsyncStorage.setItem(RESTARTED_FOR, direction);
  await reloadAppAsync('The layout direction changed');
}

/** Lays out a view and all that it holds in one direction. */
export function directionProps(direction: Direction, style?: ViewStyle): ViewProps {
  return { style: [style, { direction }] };
}

/** The side on which a text's lines start. In a right-to-left interface, a phone swaps left and right by itself. */
export function startSide(text: Direction, around: Direction): TextStyle['textAlign'] {
  return text === around ? 'left' : 'right';
}
