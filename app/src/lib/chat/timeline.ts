import { diffTexts, type Conversation, type Correction, type Message } from '@sle/core';
import { isSameDay } from 'date-fns/isSameDay';
import type { OutboxEntry } from '../outbox';
import { unsentIn } from './outbox';
import { shownMessages, type Excerpt, type Thread } from './thread';

export type Delivery = 'pending' | 'failed' | 'sent' | 'seen';

export interface ShownCorrection extends Pick<Correction, 'note' | 'diff'> {
  key: string;
  own: boolean;
  stored?: Correction;
  unsent?: OutboxEntry;
}

/** One bubble: a stored message, or one that is still in the outbox. */
export interface TimelineItem {
  /** The same before and after delivery. */
  key: string;
  own: boolean;
  text: string;
  time: string | number;
  /** Only for the user's own messages. */
  delivery?: Delivery;
  startsDay: boolean;
  /** Bubbles that follow each other closely form a run, with one time and state below its last. */
  startsRun: boolean;
  endsRun: boolean;
  corrections: ShownCorrection[];
  message?: Message;
  unsent?: OutboxEntry;
}

type Bubble = Omit<TimelineItem, 'startsDay' | 'startsRun' | 'endsRun'>;

const RUN_GAP_MS = 5 * 60_000;

const keyOf = (userId: string, clientId: string): string => `${userId}/${clientId}`;

/** What the server already has is shown once, even while its outbox entry waits for an acknowledgement. */
function thenUnsent<Item extends { key: string }>(stored: Item[], unsent: Item[]): Item[] {
  return [...stored, ...unsent.filter(({ key }) => !stored.some((item) => item.key === key))];
}

function correctionsOf(
  message: Message,
  queued: OutboxEntry<'correction'>[],
  userId: string,
): ShownCorrection[] {
  const stored = message.corrections.map((correction) => ({
    key: keyOf(correction.authorId, correction.clientId),
    own: correction.authorId === userId,
    note: correction.note,
    diff: correction.diff,
    stored: correction,
  }));
  const unsent = queued
    .filter(({ payload }) => payload.targetId === message.id)
    .map((entry) => ({
      key: keyOf(userId, entry.id),
      own: true,
      note: entry.payload.note ?? null,
      diff: diffTexts(entry.payload.original, entry.payload.corrected),
      unsent: entry,
    }));
  return thenUnsent<ShownCorrection>(stored, unsent);
}

export function deliveryOf({ seq }: Message, { seenSeq }: Conversation): Delivery {
  return seq <= seenSeq ? 'seen' : 'sent';
}

function formRun(earlier?: Bubble, later?: Bubble): boolean {
  if (!earlier || !later || earlier.delivery !== later.delivery) return false;
  if (earlier.delivery === 'failed' || earlier.corrections.length > 0) return false;
  const gap = new Date(later.time).getTime() - new Date(earlier.time).getTime();
  return Math.abs(gap) < RUN_GAP_MS && isSameDay(earlier.time, later.time);
}

/** The oldest of the partner's messages that were unread when the conversation was in this state. */
export function firstUnread(
  items: TimelineItem[],
  { readSeq, lastMessage }: Conversation,
): TimelineItem | undefined {
  // Further back than the history reaches, there may be an older one.
  if ((items.at(-1)?.message?.seq ?? 1) > readSeq + 1) return undefined;
  const newestSeq = lastMessage?.seq ?? 0;
  return items
    .filter(({ own, message }) => !own && message && message.seq > readSeq && message.seq <= newestSeq)
    .at(-1);
}

/** The bubbles of a chat, or of an excerpt from it, newest first. */
export function timelineOf(
  thread: Thread,
  entries: readonly OutboxEntry[],
  userId: string,
  excerpt?: Excerpt,
): TimelineItem[] {
  const { conversation } = thread;
  const queuedCorrections = unsentIn(entries, conversation.id, 'correction');
  const stored = shownMessages(thread, excerpt).map((message) => ({
    key: keyOf(message.senderId, message.clientId),
    own: message.senderId === userId,
    text: message.text,
    time: message.createdAt,
    delivery: message.senderId === userId ? deliveryOf(message, conversation) : undefined,
    corrections: correctionsOf(message, queuedCorrections, userId),
    message,
  }));
  const reachesLatest = !excerpt || excerpt.upTo === Infinity;
  const unsent = (reachesLatest ? unsentIn(entries, conversation.id, 'message') : []).map((entry) => ({
    key: keyOf(userId, entry.id),
    own: true,
    text: entry.payload.text,
    time: entry.queuedAt,
    delivery: entry.state,
    corrections: [],
    unsent: entry,
  }));
  const bubbles = thenUnsent<Bubble>(stored, unsent);
  const continuesRun = bubbles.map((bubble, index) => formRun(bubbles[index - 1], bubble));
  return bubbles
    .map((bubble, index) => {
      const before = bubbles[index - 1];
      const startsRun = !continuesRun[index];
      const startsDay = startsRun && (!before || !isSameDay(before.time, bubble.time));
      return { ...bubble, startsDay, startsRun, endsRun: !continuesRun[index + 1] };
    })
    .reverse();
}

/** Whether two items draw the same bubble. */
export function looksTheSame(a: TimelineItem, b: TimelineItem): boolean {
  const fields = ['key', 'text', 'time', 'delivery', 'startsDay', 'startsRun', 'endsRun', 'unsent'] as const;
  return (
    fields.every((field) => a[field] === b[field]) &&
    a.message?.rev === b.message?.rev &&
    a.corrections.length === b.corrections.length &&
    a.corrections.every(
      ({ key, unsent }, at) => key === b.corrections[at]?.key && unsent === b.corrections[at].unsent,
    )
  );
}
