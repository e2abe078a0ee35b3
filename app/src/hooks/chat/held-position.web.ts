import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

/** A bubble's element has its key as id, and lies in a cell of the list. */
function offsetOf(key: string | undefined): number | undefined {
  return key === undefined ? undefined : document.getElementById(key)?.parentElement?.offsetTop;
}

/** Browsers hold the position by themselves, apart from Safari, and none does at the very end. */
export function useHeldPosition<Row>(
  list: RefObject<FlatList<Row> | null>,
  newestKey: string | undefined,
  holding: boolean,
): void {
  const before = useRef<{ key?: string; offset?: number }>({});
  useLayoutEffect(() => {
    const { key, offset } = before.current;
    // Reading an offset forces a layout, which sending a message need not wait for.
    before.current = holding ? { key: newestKey, offset: offsetOf(newestKey) } : {};
    if (!holding || key === newestKey || offset === undefined) return;
    const scroller = list.current?.getScrollableNode() as HTMLElement | undefined;
    if (scroller && (scroller.scrollTop === 0 || !CSS.supports('overflow-anchor', 'auto')))
      scroller.scrollTop += (offsetOf(key) ?? offset) - offset;
  }, [list, newestKey, holding]);
}
