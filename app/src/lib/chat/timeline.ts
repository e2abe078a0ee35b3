import { diffTexts, type Conversation, type Correction, type Message } from '@sle/core';
import { isSameDay } from 'date-fns/isSameDay';
import type { OutboxEntry } from '../outbox';
import { unsentIn } from './outbox';
import { shownMessages, type Thread } from './thread';

export interface ShownCorrection extends Pick<Correction, 'corrected' | 'note' | 'diff'> {
  key: string;
  own: boolean;
  unsent?: OutboxEntry;
}

/** One bubble: a stored message, or one that is still in the outbox. */
export interface TimelineItem {
  /** The same before and after delivery. */
  key: string;
  own: boolean;
  text: string;
  time: string | number;
  startsDay: boolean;
  corrections: ShownCorrection[];
  message?: Message;
  unsent?: OutboxEntry;
}

const keyOf = (userId: string, clientId: string): string => `${userId}/${clientId}`;

function correctionsOf(
  message: Message,
  queued: OutboxEntry<'correction'>[],
  userId: string,
): ShownCorrection[] {
  const stored = message.corrections.map(({ authorId, clientId, corrected, note, diff }) => ({
    key: keyOf(authorId, clientId),
    own: authorId === userId,
    corrected,
    note,
    diff,
  }));
  const unsent = queued
    .filter(({ payload }) => payload.targetId === message.id)
    .map((entry) => ({
      key: keyOf(userId, entry.id),
      own: true,
      corrected: entry.payload.corrected,
      note: entry.payload.note ?? null,
      diff: diffTexts(entry.payload.original, entry.payload.corrected),
      unsent: entry,
    }));
  return thenUnsent<ShownCorrection>(stored, unsent);
}

/** What the server already has is shown once, even while its outbox entry waits for an acknowledgement. */
function thenUnsent<Item extends { key: string }>(stored: Item[], unsent: Item[]): Item[] {
  return [...stored, ...unsent.filter(({ key }) => !stored.some((item) => item.key === key))];
}

/** The oldest of the partner's messages that were unread when the conversation was in this state. */
export function firstUnread(
  items: TimelineItem[],
  { readSeq, lastMessage }: Conversation,
): TimelineItem | undefined {
  const newestSeq = lastMessage?.seq ?? 0;
  return items
    .filter(({ own, message }) => !own && message && message.seq > readSeq && message.seq <= newestSeq)
    .at(-1);
}

/** The bubbles of a chat, newest first. */
export function timelineOf(thread: Thread, entries: readonly OutboxEntry[], userId: string): TimelineItem[] {
  const { id } = thread.conversation;
  const queuedCorrections = unsentIn(entries, id, 'correction');
  const stored = shownMessages(thread).map((message) => ({
    key: keyOf(message.senderId, message.clientId),
    own: message.senderId === userId,
    text: message.text,
    time: message.createdAt,
    corrections: correctionsOf(message, queuedCorrections, userId),
    message,
  }));
  const unsent = unsentIn(entries, id, 'message').map((entry) => ({
    key: keyOf(userId, entry.id),
    own: true,
    text: entry.payload.text,
    time: entry.queuedAt,
    corrections: [],
    unsent: entry,
  }));
  return thenUnsent<Omit<TimelineItem, 'startsDay'>>(stored, unsent)
    .map((item, index, all) => {
      const before = all[index - 1];
      return { ...item, startsDay: !before || !isSameDay(before.time, item.time) };
    })
    .reverse();
}
