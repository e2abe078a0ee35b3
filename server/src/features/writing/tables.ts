import type { Correction, EntryCorrection, WritingVisibility } from '@sle/core';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../platform/db/columns';
import { users } from '../accounts/tables';

export const writingEntries = pgTable(
  'writing_entries',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text(),
    langCode: text().notNull(),
    /** The primary subtag, so that `pt` and `pt-BR` share a day's one entry. */
    language: text().notNull(),
    promptId: text().notNull(),
    /** Copied, so that prompts can be reworded or dropped. */
    prompt: text().notNull(),
    text: text().notNull(),
    visibility: text().$type<WritingVisibility>().notNull(),
    hidden: boolean().notNull().default(false),
    localDate: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.localDate, table.language),
    uniqueIndex().on(table.userId, table.clientId),
    index().on(table.userId, table.createdAt),
  ],
);

export const writingCorrections = pgTable(
  'writing_corrections',
  {
    id: uuid().primaryKey(),
    entryId: uuid()
      .notNull()
      .references(() => writingEntries.id, { onDelete: 'cascade' }),
    /** A user's id, or `ai`. */
    authorId: text().notNull(),
    /** The same user's id; null for `ai`. */
    partnerId: uuid().references(() => users.id),
    clientId: text().notNull(),
    original: text().notNull(),
    corrected: text().notNull(),
    note: text(),
    diff: jsonb().$type<Correction['diff']>().notNull(),
    checked: text().$type<EntryCorrection['checked']>(),
    unread: boolean().notNull(),
    /** By a moderator. The row stays so that a repeat cannot bring it back. */
    hidden: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.authorId, table.clientId),
    index().on(table.entryId),
    index().on(table.partnerId, table.createdAt),
  ],
);
