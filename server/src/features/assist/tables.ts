import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../platform/db/columns';
import { users } from '../accounts/tables';

/** Engines' answers, tied to no user. A suggested correction has one language on both sides. */
export const translationCache = pgTable(
  'translation_cache',
  {
    hash: text().primaryKey(),
    sourceLang: text().notNull(),
    targetLang: text().notNull(),
    text: text().notNull(),
    result: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.createdAt)],
);

/** One row for each suggestion that a user got in the last day. */
export const suggestionUses = pgTable(
  'suggestion_uses',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);
