import type { Correction } from '@sle/core';
import { isNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment } from '../../platform/db/columns';
import { users } from '../accounts/tables';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey(),
    /** The members' ids in sorted order, so that a pair has one conversation whoever opens it. */
    pair: text().notNull().unique(),
    openerId: uuid()
      .notNull()
      .references(() => users.id),
    lastSeq: integer().notNull().default(0),
    /** Rises with each change to a message, under this row's lock, so revisions commit in order. */
    rev: integer().notNull().default(0),
    /** What each member has not read, kept here because a send writes this row anyway. Null until first counted. */
    openerUnread: integer(),
    inviteeUnread: integer(),
    createdAt: moment().notNull(),
    activeAt: moment().notNull(),
  },
  (table) => [index().on(table.openerId, table.createdAt)],
);

export const conversationMembers = pgTable(
  'conversation_members',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    partnerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Whether they have said hi, which lists the conversation for them while it is still empty. */
    opened: boolean().notNull().default(false),
    readSeq: integer().notNull().default(0),
    /** The revision at which they last read to the end. Later corrections are unread. */
    readRev: integer().notNull().default(0),
    muted: boolean().notNull().default(false),
    /** Counts the changes that they can see and that take no revision: read marks, muting and blocks. */
    changes: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.conversationId] })],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    seq: integer().notNull(),
    rev: integer().notNull(),
    text: text().notNull(),
    /** The text as it is searched. Where it is null, the conversation's next search fills it in. */
    searchText: text(),
    state: text({ enum: ['sent', 'hidden'] })
      .notNull()
      .default('sent'),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.seq),
    uniqueIndex().on(table.senderId, table.clientId),
    index().on(table.conversationId, table.rev),
    index().on(table.senderId, table.createdAt),
    index('messages_unfolded_index').on(table.conversationId).where(isNull(table.searchText)),
  ],
);

export const corrections = pgTable(
  'corrections',
  {
    id: uuid().primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    targetType: text().$type<Correction['targetType']>().notNull(),
    targetId: uuid().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    rev: integer().notNull(),
    original: text().notNull(),
    corrected: text().notNull(),
    note: text(),
    diff: jsonb().$type<Correction['diff']>().notNull(),
    /** By a moderator, alone or with its message. The row stays so that a repeat cannot bring it back. */
    hidden: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.authorId, table.clientId),
    index().on(table.targetId),
    index().on(table.conversationId, table.rev),
    index().on(table.authorId, table.createdAt),
  ],
);

/** A sender's row is locked while their messages are stored, so that their sends take turns on every node. */
export const messageSenders = pgTable('message_senders', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  /** Never below their messages of the last minute, which need counting only once this passes the limit. */
  recent: integer().notNull(),
  /** Rises with each batch that stores messages of theirs, so that one which overlapped it can tell. */
  turn: bigint({ mode: 'number' }).notNull(),
});
