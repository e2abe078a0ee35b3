import { useMutation } from '@tanstack/react-query';
import { useCallback, useMemo, useRef, useState } from 'react';
import { chatCacheOf } from '../../lib/chat/cache';
import { newestSeq, type Excerpt, type Thread } from '../../lib/chat/thread';
import { timelineOf, type TimelineItem } from '../../lib/chat/timeline';
import { describeError } from '../../lib/i18n';
import { toast } from '../../stores/overlays';
import { useOutboxEntries, useSession } from '../account';

/** A message that the history was opened at. */
export interface Place {
  seq: number;
  why: 'unread' | 'sought';
}

export interface Paging {
  more: boolean;
  busy: boolean;
  error: Error | null;
  load: () => void;
}

export interface History {
  /** Newest first. */
  items: TimelineItem[];
  place?: Place;
  /** Differs after each jump. */
  visit: number;
  older: Paging;
  newer: Paging;
  jumpTo: (place: Place) => void;
  jumpToLatest: () => void;
}

interface Shown {
  visit: number;
  place?: Place;
  excerpt?: Excerpt;
}

/** How many messages are shown on each side of a place, and added by each step towards the latest. */
export const EXCERPT_STEP = 30;

/** The part of a chat that is on screen. A jump loads only the messages around its target, however far back. */
export function useHistory(given: Thread): History {
  const session = useSession();
  const cache = chatCacheOf(session);
  const entries = useOutboxEntries();
  const { id } = given.conversation;
  // The query tells its screen a moment late, and an excerpt must not show before its messages.
  const thread = cache.thread(id) ?? given;
  const [{ visit, place, excerpt }, setShown] = useState<Shown>({ visit: 0 });
  const latestJump = useRef(0);
  const items = useMemo(
    () => timelineOf(thread, entries, session.userId, excerpt),
    [thread, entries, session.userId, excerpt],
  );

  /** Loads from one `seq` to a step past another, and gives how far the history can then be shown. */
  const reach = useCallback(
    async (from: number, past: number): Promise<number> => {
      const held = cache.thread(id);
      const newest = held ? newestSeq(held) : 0;
      const upTo = past + EXCERPT_STEP;
      await cache.load(id, from, Math.min(upTo, newest));
      return upTo < newest ? upTo : Infinity;
    },
    [cache, id],
  );

  const jumpTo = useCallback(
    (target: Place): void => {
      const jump = ++latestJump.current;
      const { seq } = target;
      const isHeld = cache.thread(id)?.messages.some((message) => message.seq === seq);
      // What lies before a held message pages in later, so that jumping to one also works offline.
      reach(isHeld ? seq : seq - EXCERPT_STEP, seq).then(
        (upTo) =>
          jump === latestJump.current &&
          setShown({ visit: jump, place: target, excerpt: { around: seq, upTo } }),
        (error: unknown) => target.why === 'sought' && toast(describeError(error)),
      );
    },
    [cache, id, reach],
  );

  const oldestSeq = items.at(-1)?.message?.seq ?? 1;
  const older = useMutation({ mutationFn: () => cache.loadBefore(id, oldestSeq) });
  const newer = useMutation({
    async mutationFn(from: Excerpt) {
      const upTo = await reach(from.upTo + 1, from.upTo);
      setShown((shown) => (shown.excerpt === from ? { ...shown, excerpt: { ...from, upTo } } : shown));
    },
  });
  const hasNewer = excerpt !== undefined && excerpt.upTo !== Infinity;
  const jumpToLatest = useCallback(() => {
    const jump = ++latestJump.current;
    if (hasNewer) setShown({ visit: jump });
  }, [hasNewer]);

  return {
    items,
    place,
    visit,
    older: { more: oldestSeq > 1, busy: older.isPending, error: older.error, load: () => older.mutate() },
    newer: {
      more: hasNewer,
      busy: newer.isPending,
      error: newer.error,
      load: () => excerpt && newer.mutate(excerpt),
    },
    jumpTo,
    jumpToLatest,
  };
}
