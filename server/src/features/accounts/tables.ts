import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../../platform/db/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    /** Null for samples, which nobody can sign in to, and after deletion. */
    email: text().unique(),
    status: text({ enum: ['active', 'suspended', 'deleting'] })
      .notNull()
      .default('active'),
    /** With the status `suspended`: when it ends, or null for never. */
    suspendedUntil: moment(),
    /** The UTC year from which they count as an adult. Null until onboarding is done. */
    adultYear: integer(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('users_suspended_index')
      .on(table.id)
      .where(sql`${table.status} = 'suspended'`),
  ],
);

/** An account that was deleted in the last 30 days. */
export const deletions = pgTable(
  'deletions',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    emailHash: text().notNull(),
    requestedAt: moment().notNull(),
    /** When the last pass of erasure that ran to its end began. */
    erasedAt: moment(),
  },
  (table) => [index().on(table.emailHash)],
);

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    emailHash: text().notNull(),
    codeHash: text().notNull(),
    tries: integer().notNull().default(0),
    used: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.emailHash)],
);
