import type { Message, Page } from '@sle/core';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { decodeCursor, pageFrom } from '../../platform/cursor';
import { requireMember } from './membership';
import { messages } from './tables';
import { withCorrections } from './views';

const positionSchema = z.int32().positive();

export async function listMessages(
  { db }: Context,
  userId: string,
  conversationId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Message>> {
  const before = decodeCursor(positionSchema, cursor);
  await requireMember(db, userId, conversationId);
  const rows = await db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), before ? lt(messages.seq, before) : undefined))
    .orderBy(desc(messages.seq))
    .limit(limit + 1);
  return pageFrom(rows.map(await withCorrections(db, rows)), limit, ({ seq }) => seq);
}

/** What a device that knows the revision `since` has missed. */
export async function listChangedMessages(
  { db }: Context,
  userId: string,
  conversationId: string,
  { since, cursor, limit }: { since: number; cursor?: string; limit: number },
): Promise<Page<Message>> {
  const after = decodeCursor(positionSchema, cursor) ?? since;
  await requireMember(db, userId, conversationId);
  const rows = await db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), sql`${messages.rev} > ${after}::bigint`))
    .orderBy(messages.rev)
    .limit(limit + 1);
  return pageFrom(rows.map(await withCorrections(db, rows)), limit, ({ rev }) => rev);
}
