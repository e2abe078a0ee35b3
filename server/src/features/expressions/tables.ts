import type { ExpressionSource, Grade } from '@sle/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment } from '../../platform/db/columns';
import { users } from '../accounts/tables';

/** An expression with its card. The card's columns hold the replay of its `reviews`. */
export const expressions = pgTable(
  'expressions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The order of saving, which times alone cannot give within one millisecond. */
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    text: text().notNull(),
    meaning: text().notNull(),
    example: text(),
    reading: text(),
    langCode: text().notNull(),
    source: text().$type<ExpressionSource>().notNull(),
    /** A digest of `duplicateKey`, which itself can be too long for an index. */
    fingerprint: text().notNull(),
    searchText: text().notNull(),
    createdAt: moment().notNull(),
    easeHundredths: integer().notNull(),
    intervalDays: integer().notNull(),
    repetitions: integer().notNull(),
    dueAt: moment().notNull(),
    /** The sentence that `text` corrects, and the corrector's note. */
    mistake: text(),
    note: text(),
    revision: bigint({ mode: 'number' }).notNull().default(0),
    /** Set while one of the `deletions` is not among the `restorations`. Both hold `clientId`s. */
    deletedAt: moment(),
    deletions: text().array(),
    restorations: text().array(),
  },
  (table) => {
    const language = sql`split_part(lang_code, '-', 1)`;
    const imported = sql`(source = 'import')`;
    const learned = sql`interval_days > 0 and deleted_at is null`;
    const unseen = sql`interval_days = 0 and deleted_at is null`;
    return [
      unique().on(table.userId, table.fingerprint),
      index().on(table.userId, table.position),
      index('expressions_learned').on(table.userId, table.dueAt, table.position).where(learned),
      index('expressions_learned_by_language')
        .on(table.userId, language, table.dueAt, table.position)
        .where(learned),
      index('expressions_new').on(table.userId, imported, table.position).where(unseen),
      index('expressions_new_by_language').on(table.userId, language, imported, table.position).where(unseen),
      index('expressions_deleted')
        .on(table.deletedAt)
        .where(sql`deleted_at is not null`),
    ];
  },
);

/** One row a user, locked by every change. While it exists, the user's `cardTallies` are right. */
export const collections = pgTable('collections', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  revision: bigint({ mode: 'number' }).notNull(),
});

/** How many cards fall due at each moment, so that counting costs the same for any number of cards. */
export const cardTallies = pgTable(
  'card_tallies',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    language: text().notNull(),
    /** In milliseconds since 1970, and 0 for cards that were never graded. */
    dueTime: bigint({ mode: 'number' }).notNull(),
    cards: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.language, table.dueTime] })],
);

/** What each `clientId` saved. A row outlives its expression, so that a retry cannot bring it back. */
export const expressionSaves = pgTable(
  'expression_saves',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    expressionId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.clientId] })],
);

export const reviews = pgTable(
  'reviews',
  {
    expressionId: uuid()
      .notNull()
      .references(() => expressions.id, { onDelete: 'cascade' }),
    clientId: text().notNull(),
    grade: text().$type<Grade>().notNull(),
    reviewedAt: moment().notNull(),
    utcOffsetMinutes: integer().notNull(),
    /** Whether it has been recorded as a practice action. */
    counted: boolean().notNull().default(false),
    /** The profile's zone on receipt, so that a later move does not change the replay. */
    timezone: text(),
    /** The card's owner while the replay applies this grade, which then counts in their recall rate. */
    appliedFor: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.expressionId, table.clientId] }),
    index().on(table.appliedFor, table.reviewedAt),
  ],
);

/** The entries of a card's log that cancel the grade with that `clientId`. */
export const reviewUndos = pgTable(
  'review_undos',
  {
    expressionId: uuid()
      .notNull()
      .references(() => expressions.id, { onDelete: 'cascade' }),
    clientId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.expressionId, table.clientId] })],
);
