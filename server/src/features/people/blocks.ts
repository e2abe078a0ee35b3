import { idField, Refusal, timeField, type Block, type Page } from '@sle/core';
import { and, desc, eq, exists, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { decodeCursor, pageFrom } from '../../platform/cursor';
import type { Database } from '../../platform/db';
import { notFound } from '../../platform/failures';
import { conversationMembers } from '../chat/tables';
import { hasBlocked, withinReach } from './reach';
import { blocks, profiles } from './tables';

/** The list of blocks shows names, so only someone whom the blocker can see or already knows may go on it. */
async function mayBlock(db: Database, blockerId: string, blockedId: string, now: Date): Promise<boolean> {
  const conversation = db
    .select()
    .from(conversationMembers)
    .where(and(eq(conversationMembers.userId, blockerId), eq(conversationMembers.partnerId, blockedId)));
  const { rows } = await db.execute<{ allowed: boolean }>(
    sql`select ${or(withinReach(blockerId, blockedId, now), hasBlocked(blockerId, blockedId), exists(conversation))} as allowed`,
  );
  return rows[0]?.allowed ?? false;
}

export async function block(
  { db, clock, bus }: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw new Refusal('invalid', 'userId: You cannot block yourself');
  if (!(await mayBlock(db, blockerId, blockedId, clock.now()))) throw notFound('user');
  await db.insert(blocks).values({ blockerId, blockedId, createdAt: clock.now() }).onConflictDoNothing();
  await bus.publish('block:changed', { blockerId, blockedId, blocked: true });
}

export async function unblock({ db, bus }: Context, blockerId: string, blockedId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  await bus.publish('block:changed', { blockerId, blockedId, blocked: false });
}

export async function listBlocks(
  { db }: Context,
  blockerId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Block>> {
  const after = decodeCursor(z.tuple([timeField, idField]), cursor);
  const rows = await db
    .select({ userId: blocks.blockedId, displayName: profiles.displayName, createdAt: blocks.createdAt })
    .from(blocks)
    .leftJoin(profiles, eq(profiles.userId, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, blockerId),
        after &&
          sql`(${blocks.createdAt}, ${blocks.blockedId}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`,
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(limit + 1);
  const items = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return pageFrom(items, limit, (item) => [item.createdAt, item.userId]);
}
