import { randomUUID } from 'node:crypto';
import { foldForSearch, type Message, type MessageInput, type Refusal } from '@sle/core';
import type { Member } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db';
import { plainArray } from '../../platform/db/statement';
import { notFound } from '../../platform/failures';
import type { PracticeAction } from '../practice/record';
import { readMessages } from './history';
import { limitReached, type Limit } from './limits';
import { unreachable } from './membership';
import {
  countRecent,
  insertMessages,
  lockConversations,
  lockSenders,
  type Standing,
} from './send-statements';
import { practiceActionOf } from './writing';

export interface Send {
  sender: Member;
  input: MessageInput;
}

export interface StoredMessage {
  message: Message;
  recipientId: string;
  /** Whether the recipient has muted the conversation. */
  muted: boolean;
}

/** Applies the rules to a batch's sends in the order they came, as if each were stored before the next. */
class Ledger {
  readonly stored: StoredMessage[] = [];
  readonly actions: PracticeAction[] = [];
  private readonly byClientId = new Map<string, Message>();
  private readonly newest = new Map<string, Message>();
  private readonly createdAt: string;

  constructor(
    private readonly limit: Limit,
    private readonly now: Date,
    /** For senders near the limit, the times of their messages in its window. */
    private readonly recent: Map<string, number[]>,
    private readonly repeated: Map<string, Message>,
  ) {
    this.createdAt = now.toISOString();
  }

  enter({ sender, input }: Send, standing: Standing | undefined): Message | Refusal {
    const { userId: senderId } = sender;
    const { clientId, conversationId, text } = input;
    const first = this.repeated.get(standing?.storedId ?? '') ?? this.byClientId.get(senderId + clientId);
    if (first) return first;
    if (!standing?.recipientId) return notFound('conversation');
    if (!standing.reachable) return unreachable();

    const times = this.recent.get(senderId);
    const oldest = times?.at(-this.limit.allowed);
    if (oldest !== undefined) return limitReached(this.limit, oldest, this.now);
    times?.push(this.now.getTime());

    const last = this.newest.get(conversationId) ?? standing;
    const message: Message = {
      id: randomUUID(),
      conversationId,
      senderId,
      clientId,
      seq: last.seq + 1,
      rev: last.rev + 1,
      text,
      state: 'sent',
      createdAt: this.createdAt,
      corrections: [],
    };
    this.newest.set(conversationId, message);
    this.byClientId.set(senderId + clientId, message);
    this.stored.push({ message, recipientId: standing.recipientId, muted: standing.muted });
    this.actions.push(practiceActionOf(sender, input, this.now));
    return message;
  }
}

async function recentTimes(
  tx: Database,
  senderIds: string[],
  windowStart: Date,
): Promise<Map<string, number[]>> {
  if (senderIds.length === 0) return new Map();
  const rows = await countRecent(tx, { senderIds, windowStart: windowStart.toISOString() });
  return new Map(rows.map(({ userId, times }) => [userId, times]));
}

async function insert(tx: Database, { stored, actions }: Ledger, now: Date): Promise<void> {
  if (stored.length === 0) return;
  const column = <Key extends keyof Message>(key: Key): Message[Key][] =>
    stored.map(({ message }) => message[key]);
  const values = {
    ids: plainArray(column('id')),
    conversationIds: plainArray(column('conversationId')),
    senderIds: plainArray(column('senderId')),
    seqs: plainArray(column('seq')),
    revs: plainArray(column('rev')),
    clientIds: column('clientId'),
    texts: column('text'),
    searchTexts: column('text').map(foldForSearch),
    now: now.toISOString(),
  };
  await insertMessages(tx, values, actions, now);
}

/**
 * Stores a batch of sends with one commit. `outcomes` has each send's message or refusal, and `stored`
 * the messages that are new: a repeated `clientId` gives the first message and changes nothing.
 */
export function storeMessages(
  { db, clock }: Context,
  limit: Limit,
  sends: readonly Send[],
): Promise<{ outcomes: (Message | Refusal)[]; stored: StoredMessage[] }> {
  const senderIds = sends.map(({ sender }) => sender.userId);
  return db.transaction(async (tx) => {
    const [locked] = await lockSenders(tx, { senderIds: plainArray(senderIds), allowed: limit.allowed });
    const now = clock.now();
    const nearLimit = new Set(locked?.nearLimit);
    const toCount = senderIds.filter((id) => nearLimit.has(id));
    const recent = await recentTimes(tx, toCount, new Date(now.getTime() - limit.windowMs));

    const standings = await lockConversations(tx, {
      senderIds: plainArray(senderIds),
      conversationIds: plainArray(sends.map(({ input }) => input.conversationId)),
      clientIds: sends.map(({ input }) => input.clientId),
      now: now.toISOString(),
    });
    standings.sort((a, b) => a.index - b.index);
    const repeated = await readMessages(
      tx,
      standings.flatMap(({ storedId }) => storedId ?? []),
    );

    const ledger = new Ledger(limit, now, recent, new Map(repeated.map((message) => [message.id, message])));
    const outcomes = sends.map((send, index) => ledger.enter(send, standings[index]));
    await insert(tx, ledger, now);
    return { outcomes, stored: ledger.stored };
  });
}
