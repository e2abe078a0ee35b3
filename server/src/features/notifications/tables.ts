import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { tokens, users } from '../accounts/tables';

export const pushDevices = pgTable(
  'push_devices',
  {
    /** The row goes with its sign-in, however that ends. */
    signIn: text()
      .primaryKey()
      .references(() => tokens.hash, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    token: text().notNull().unique(),
    platform: text({ enum: ['ios', 'android'] }).notNull(),
  },
  (table) => [index().on(table.userId)],
);
