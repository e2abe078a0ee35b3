import { boolean, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

export const practiceDays = pgTable(
  'practice_days',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    localDate: text().notNull(),
    actions: integer().notNull(),
    goalMet: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.localDate] })],
);

/** What `streakFrom` gives for the user's met days, kept so that reading it costs one row. */
export const streaks = pgTable('streaks', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  current: integer().notNull(),
  longest: integer().notNull(),
  lastGoalDate: text(),
});
