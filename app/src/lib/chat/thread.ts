import type { Conversation, Message } from '@sle/core';

/** What the device knows of one conversation. */
export interface Thread {
  conversation: Conversation;
  /** By rising `seq`. Before `firstSeq` there are gaps: only what was changed or jumped to is held. */
  messages: Message[];
  /** Where the unbroken part of the history starts. */
  firstSeq: number;
  /** Every change up to this revision has been applied. */
  syncedRev: number;
  /** The message that came with `syncedRev`, by which the server can tell that its history is another. */
  syncedId?: string;
}

export interface ThreadChange {
  conversation?: Conversation;
  messages?: Message[];
  /** Every change up to this one has now been applied. */
  syncedTo?: Pick<Message, 'id' | 'rev'>;
}

/** A part of the history: what is held around one message, no further than `upTo`. */
export interface Excerpt {
  around: number;
  upTo: number;
}

export function startThread(conversation: Conversation): Thread {
  const { lastMessage: last, rev } = conversation;
  return {
    conversation,
    messages: last ? [last] : [],
    firstSeq: last?.seq ?? 1,
    syncedRev: rev,
    syncedId: last?.rev === rev ? last.id : undefined,
  };
}

/** The start of the unbroken run of messages that leads up to this `seq`. */
function startOfRun(messages: Message[], seq: number): number {
  return messages.reduceRight((start, message) => (message.seq === start - 1 ? message.seq : start), seq);
}

/** Every change to a thread goes through here. Changes may repeat and come in any order. */
export function applyChange(thread: Thread, change: ThreadChange): Thread {
  const bySeq = new Map(thread.messages.map((message) => [message.seq, message]));
  for (const message of change.messages ?? [])
    if (message.rev >= (bySeq.get(message.seq)?.rev ?? 0)) bySeq.set(message.seq, message);
  const messages = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  const { syncedTo } = change;
  return {
    ...thread,
    conversation: change.conversation ?? thread.conversation,
    messages,
    firstSeq: startOfRun(messages, thread.firstSeq),
    ...(syncedTo && syncedTo.rev > thread.syncedRev && { syncedRev: syncedTo.rev, syncedId: syncedTo.id }),
  };
}

/** Counts as synced the held changes that follow on without a gap. */
export function advanceSynced(thread: Thread): Thread {
  const idByRev = new Map(thread.messages.map(({ rev, id }) => [rev, id]));
  let rev = thread.syncedRev;
  while (idByRev.has(rev + 1)) rev++;
  return rev === thread.syncedRev ? thread : { ...thread, syncedRev: rev, syncedId: idByRev.get(rev) };
}

/** Whether a change was seen while an earlier one is still missing. */
export function hasGap({ messages, syncedRev }: Thread): boolean {
  return messages.some(({ rev }) => rev > syncedRev);
}

export function newestSeq({ messages }: Thread): number {
  return messages.at(-1)?.seq ?? 0;
}

export function shownMessages({ messages, firstSeq }: Thread, excerpt?: Excerpt): Message[] {
  const from = excerpt && excerpt.around < firstSeq ? startOfRun(messages, excerpt.around) : firstSeq;
  return messages.filter(({ seq }) => seq >= from && seq <= (excerpt?.upTo ?? Infinity));
}

/** The thread cut down to its newest messages. */
export function newestPart(thread: Thread, count: number): Thread {
  const firstSeq = Math.max(thread.firstSeq, newestSeq(thread) - count + 1);
  return { ...thread, firstSeq, messages: thread.messages.filter(({ seq }) => seq >= firstSeq) };
}
