import { chatLimits, DAY_MS, MINUTE_MS, type Refusal } from '@sle/core';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/db';
import { rateLimited } from '../../platform/failures';
import { conversations } from './tables';

export interface Limit {
  allowed: number;
  windowMs: number;
  message: string;
  reason: string;
}

/** A limit on the rows of one table. */
export interface RowLimit extends Limit {
  owner: AnyPgColumn;
  createdAt: AnyPgColumn<{ data: Date; notNull: true }>;
}

export function messageLimit(allowed: number): Limit {
  return {
    allowed,
    windowMs: MINUTE_MS,
    message: `You can send ${allowed} messages a minute`,
    reason: 'message_limit',
  };
}

export const correctionLimit: Limit = {
  allowed: chatLimits.correctionsPerMinute,
  windowMs: MINUTE_MS,
  message: `You can post ${chatLimits.correctionsPerMinute} corrections a minute`,
  reason: 'correction_limit',
};

export const conversationLimit: RowLimit = {
  owner: conversations.openerId,
  createdAt: conversations.createdAt,
  allowed: chatLimits.newConversationsPerDay,
  windowMs: DAY_MS,
  message: `You can start ${chatLimits.newConversationsPerDay} conversations a day`,
  reason: 'conversation_limit',
};

/** The refusal for a full window, which has room again when what was stored at `oldestMs` leaves it. */
export function limitReached(limit: Limit, oldestMs: number, now: Date): Refusal {
  return rateLimited(limit.message, oldestMs + limit.windowMs - now.getTime(), limit.reason);
}

/**
 * Refuses when the user's stored rows already fill the window. Counting rows makes the limit exact
 * across nodes and restarts, and makes repeats and refusals free. Hold the user's turn while calling.
 */
export async function enforce(tx: Database, limit: RowLimit, userId: string, now: Date): Promise<void> {
  const windowStart = now.getTime() - limit.windowMs;
  const [oldest] = await tx
    .select({ createdAt: limit.createdAt })
    .from(limit.owner.table)
    .where(and(eq(limit.owner, userId), gt(limit.createdAt, new Date(windowStart))))
    .orderBy(desc(limit.createdAt))
    .offset(limit.allowed - 1)
    .limit(1);
  if (oldest) throw limitReached(limit, oldest.createdAt.getTime(), now);
}
