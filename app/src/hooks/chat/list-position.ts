import { useCallback, useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { History } from './history';
import { useHeldPosition } from './held-position';

interface ListPosition<Row> {
  /** False until the list has scrolled to the place it was opened at. */
  placed: boolean;
  /** The latest message is in view, and new ones scroll in. */
  following: boolean;
  scrollToLatest: () => void;
  listProps: Partial<FlatListProps<Row>>;
}

/** Distances from the newest end of what is shown, in points. */
const FOLLOW_WITHIN = 150;
const PAGE_WITHIN = 600;

/** Scrolls an inverted list to its place, follows new messages, and pages towards the latest. */
export function useListPosition<Row>(
  list: RefObject<FlatList<Row> | null>,
  { items, place, newer }: History,
): ListPosition<Row> {
  const index = place ? items.findIndex(({ message }) => message?.seq === place.seq) : -1;
  const [placed, setPlaced] = useState(index === -1);
  const [laidOut, setLaidOut] = useState(false);
  const [following, setFollowing] = useState(!newer.more);
  const measured = useRef(true);
  const offset = useRef(0);

  useEffect(() => {
    if (placed || !laidOut) return;
    // The list can scroll to a row only once it has measured it, which it does not announce.
    let frame = requestAnimationFrame(function attempt() {
      measured.current = true;
      // In an inverted list, position 1 is the top.
      const viewPosition = place?.why === 'unread' ? 1 : 0.5;
      if (index !== -1) list.current?.scrollToIndex({ index, viewPosition, animated: false });
      if (measured.current) setPlaced(true);
      else frame = requestAnimationFrame(attempt);
    });
    return () => cancelAnimationFrame(frame);
  }, [list, placed, laidOut, index, place]);

  useEffect(() => {
    // New data makes the list forget what is in view, and by itself it looks again only once the browser is idle.
    if (placed && laidOut) list.current?.recordInteraction();
  });

  const newestKey = items[0]?.key;
  useHeldPosition(list, newestKey, !following);
  const scrollToLatest = useCallback(() => {
    // Scrolling forces a layout even when there is nowhere to go.
    if (offset.current > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list]);
  const follows = useRef(false);
  useLayoutEffect(() => {
    if (follows.current) scrollToLatest();
  }, [scrollToLatest, newestKey]);
  useLayoutEffect(() => {
    follows.current = following && placed;
  });

  return {
    placed,
    following,
    scrollToLatest,
    listProps: {
      onLayout: ({ nativeEvent }) => nativeEvent.layout.height > 0 && setLaidOut(true),
      onScrollToIndexFailed({ highestMeasuredFrameIndex: index }) {
        measured.current = false;
        // Only rows near the view are drawn, so a place beyond them is reached in steps.
        if (index > 0) list.current?.scrollToIndex({ index, animated: false });
      },
      onScroll({ nativeEvent: { contentOffset } }) {
        offset.current = contentOffset.y;
        setFollowing(!newer.more && contentOffset.y < FOLLOW_WITHIN);
        if (contentOffset.y < PAGE_WITHIN && newer.more && !newer.busy && !newer.error) newer.load();
      },
      scrollEventThrottle: 50,
      maintainVisibleContentPosition: {
        minIndexForVisible: 0,
        autoscrollToTopThreshold: following ? FOLLOW_WITHIN : undefined,
      },
    },
  };
}
