import type { RefObject } from 'react';
import type { FlatList } from 'react-native';

/**
 * Keeps what is being read in place when newer messages are added below it. On a phone the list's
 * `maintainVisibleContentPosition` does that.
 */
export function useHeldPosition<Row>(
  _list: RefObject<FlatList<Row> | null>,
  _newestKey: string | undefined,
  _holding: boolean,
): void {
  return undefined;
}
