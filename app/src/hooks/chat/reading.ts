import { useCallback, useEffect, useState } from 'react';
import { newestSeq, type Thread } from '../../lib/chat/thread';
import { firstUnread } from '../../lib/chat/timeline';
import { useHistory, type History } from './history';
import { useOpening, useReadMark } from './thread';

export interface Reading {
  history: History;
  /** The key of the bubble below the unread divider. */
  firstUnreadKey?: string;
  /** The `seq` of each of the user's messages with a new correction that has not been in view. */
  corrected: number[];
  dismissCorrected: () => void;
  /** Takes the `seq` of each message that is in view. */
  onInView: (seqs: number[]) => void;
}

/** Reading clears the server's list at once, so what it has named is kept here until it is seen. */
function useUnseenCorrections({ conversation, messages }: Thread, inView: number[]): [number[], () => void] {
  const [named, setNamed] = useState<number[]>([]);
  // A copy stored by an earlier version of the app has no such list.
  const { correctedSeqs = [] } = conversation;
  const added = [...new Set(correctedSeqs)].filter((seq) => !named.includes(seq));
  if (added.length > 0) setNamed([...named, ...added]);

  // By revision, so that a further correction of the same message is announced again.
  const [seenAt, setSeenAt] = useState<Record<number, number>>({});
  const revOf = (seq: number): number => messages.find((message) => message.seq === seq)?.rev ?? 0;
  const see = (seqs: number[]): void =>
    setSeenAt({ ...seenAt, ...Object.fromEntries(seqs.map((seq) => [seq, revOf(seq)])) });
  const unseen = named.filter((seq) => revOf(seq) > (seenAt[seq] ?? -1));
  const nowSeen = unseen.filter((seq) => inView.includes(seq));
  if (nowSeen.length > 0) see(nowSeen);
  return [unseen, () => see(unseen)];
}

/** Where a chat opens, what in it is new to the user, and how far they have read. */
export function useReading(thread: Thread, catchingUp: boolean, sought?: { seq: number }): Reading {
  const history = useHistory(thread);
  const { jumpTo, items, visit } = history;
  const { opened, settled } = useOpening(thread.conversation, catchingUp);
  const { readSeq, unread, lastMessage } = opened;
  const unreadFrom = unread > 0 && (lastMessage?.seq ?? 0) > readSeq ? readSeq + 1 : undefined;
  useEffect(() => {
    if (sought?.seq) jumpTo({ seq: sought.seq, why: 'sought' });
  }, [jumpTo, sought]);
  const openAt = sought ? undefined : unreadFrom;
  useEffect(() => {
    if (openAt !== undefined) jumpTo({ seq: openAt, why: 'unread' });
  }, [jumpTo, openAt]);

  const [view, setView] = useState<{ visit: number; seqs: number[] }>();
  const onInView = useCallback((seqs: number[]) => setView({ visit, seqs }), [visit]);
  // What was in view before a jump says nothing of where it leads.
  const inView = view?.visit === visit ? view.seqs : [];
  const [furthest, setFurthest] = useState(0);
  // While the unread messages are being fetched, the latest ones are on screen but not yet read.
  const awaitsUnread = openAt !== undefined && visit === 0 && thread.firstSeq > openAt;
  const readTo = awaitsUnread ? 0 : Math.min(newestSeq(thread), Math.max(0, ...inView));
  if (settled && readTo > furthest) setFurthest(readTo);
  useReadMark(thread, furthest);

  const [corrected, dismissCorrected] = useUnseenCorrections(thread, inView);

  return {
    history,
    firstUnreadKey: firstUnread(items, opened)?.key,
    corrected: settled && view ? corrected : [],
    dismissCorrected,
    onInView,
  };
}
