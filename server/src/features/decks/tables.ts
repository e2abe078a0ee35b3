import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../platform/db/columns';
import { users } from '../accounts/tables';

/** That a practice card was answered. What was typed or said never leaves the device. */
export const cardAnswers = pgTable(
  'card_answers',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    cardId: text().notNull(),
    answeredAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.clientId] })],
);
