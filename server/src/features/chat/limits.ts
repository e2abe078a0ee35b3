import { chatLimits, DAY_MS, MINUTE_MS } from '@sle/core';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/db';
import { rateLimited } from '../../platform/failures';
import { conversations, corrections, messages } from './tables';

export interface Limit {
  owner: AnyPgColumn;
  createdAt: AnyPgColumn<{ data: Date; notNull: true }>;
  allowed: number;
  windowMs: number;
  message: string;
  reason: string;
}

export function messageLimit(allowed: number): Limit {
  return {
    owner: messages.senderId,
    createdAt: messages.createdAt,
    allowed,
    windowMs: MINUTE_MS,
    message: `You can send ${allowed} messages a minute`,
    reason: 'message_limit',
  };
}

export const correctionLimit: Limit = {
  owner: corrections.authorId,
  createdAt: corrections.createdAt,
  allowed: chatLimits.correctionsPerMinute,
  windowMs: MINUTE_MS,
  message: `You can post ${chatLimits.correctionsPerMinute} corrections a minute`,
  reason: 'correction_limit',
};

export const conversationLimit: Limit = {
  owner: conversations.openerId,
  createdAt: conversations.createdAt,
  allowed: chatLimits.newConversationsPerDay,
  windowMs: DAY_MS,
  message: `You can start ${chatLimits.newConversationsPerDay} conversations a day`,
  reason: 'conversation_limit',
};

/**
 * Refuses when the user's stored rows already fill the window. Counting rows makes the limit exact
 * across nodes and restarts, and makes repeats and refusals free. Hold the user's turn while calling.
 */
export async function enforce(tx: Database, limit: Limit, userId: string, now: Date): Promise<void> {
  const windowStart = now.getTime() - limit.windowMs;
  const [oldest] = await tx
    .select({ createdAt: limit.createdAt })
    .from(limit.owner.table)
    .where(and(eq(limit.owner, userId), gt(limit.createdAt, new Date(windowStart))))
    .orderBy(desc(limit.createdAt))
    .offset(limit.allowed - 1)
    .limit(1);
  if (oldest) throw rateLimited(limit.message, oldest.createdAt.getTime() - windowStart, limit.reason);
}
