import type { Conversation, Correction, Message } from '@sle/core';

/** What the device knows of one conversation. */
export interface Thread {
  conversation: Conversation;
  /** By rising `seq`. Those before `firstSeq` wait unseen until the history reaches them. */
  messages: Message[];
  /** Where the unbroken part of the history starts. */
  firstSeq: number;
  /** Every change up to this revision has been applied. */
  syncedRev: number;
}

export interface ThreadChange {
  conversation?: Conversation;
  messages?: Message[];
  correction?: Correction;
  firstSeq?: number;
  syncedRev?: number;
}

export function startThread(conversation: Conversation): Thread {
  const last = conversation.lastMessage;
  return { conversation, messages: last ? [last] : [], firstSeq: last?.seq ?? 1, syncedRev: last?.rev ?? 0 };
}

function withCorrections(message: Message, more: Correction[]): Message {
  const unknown = more.filter(({ id }) => !message.corrections.some((known) => known.id === id));
  if (unknown.length === 0 || message.state === 'hidden') return message;
  return { ...message, corrections: [...message.corrections, ...unknown] };
}

function newerOf(held: Message | undefined, incoming: Message): Message {
  if (!held) return incoming;
  // A live correction has no revision, so the held copy may know one that a newer copy lacks.
  return incoming.rev < held.rev ? held : withCorrections(incoming, held.corrections);
}

/** Every change to a thread goes through here. Changes may repeat and come in any order. */
export function applyChange(thread: Thread, change: ThreadChange): Thread {
  const byId = new Map(thread.messages.map((message) => [message.id, message]));
  for (const message of change.messages ?? []) byId.set(message.id, newerOf(byId.get(message.id), message));
  const { correction } = change;
  const target = correction && byId.get(correction.targetId);
  if (target) byId.set(target.id, withCorrections(target, [correction]));

  const messages = [...byId.values()].sort((a, b) => a.seq - b.seq);
  const revisions = new Set(messages.map(({ rev }) => rev));
  let syncedRev = Math.max(thread.syncedRev, change.syncedRev ?? 0);
  while (revisions.has(syncedRev + 1)) syncedRev++;

  return {
    conversation: change.conversation ?? thread.conversation,
    messages,
    firstSeq: Math.min(thread.firstSeq, change.firstSeq ?? Infinity),
    syncedRev,
  };
}

/** Whether a change was seen while an earlier one is still missing. */
export function hasGap({ messages, syncedRev }: Thread): boolean {
  return messages.some(({ rev }) => rev > syncedRev);
}

export function shownMessages({ messages, firstSeq }: Thread): Message[] {
  return messages.filter(({ seq }) => seq >= firstSeq);
}

/** The thread cut down to its newest messages. */
export function newestPart(thread: Thread, count: number): Thread {
  const messages = shownMessages(thread).slice(-count);
  const newestSeq = messages.at(-1)?.seq ?? 0;
  return { ...thread, messages, firstSeq: Math.max(thread.firstSeq, newestSeq - count + 1) };
}
