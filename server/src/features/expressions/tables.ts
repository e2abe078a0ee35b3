import type { ExpressionSource, Grade } from '@sle/core';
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
  },
  (table) => [unique().on(table.userId, table.fingerprint), index().on(table.userId, table.position)],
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
  },
  (table) => [primaryKey({ columns: [table.expressionId, table.clientId] })],
);
