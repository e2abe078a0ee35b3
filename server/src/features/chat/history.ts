import type { Message, Page } from '@sle/core';
import { and, desc, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { decodeCursor, pageFrom } from '../../platform/cursor';
import type { Database } from '../../platform/db';
import { perDatabase, slot, statement } from '../../platform/db/statement';
import { notFound } from '../../platform/failures';
import { memberRow, requireMember } from './membership';
import { conversationMembers as members, messages } from './tables';
import { messageColumns, showMessages } from './views';

export const positionSchema = z.int32().positive();

export interface Paging {
  cursor?: string;
  limit: number;
}

// Rows prove that the user is a member, so that only an empty answer needs `requireMember`.
const inConversation = and(
  eq(messages.conversationId, sql.placeholder('conversationId')),
  sql`exists (select from ${members} where ${memberRow(sql.placeholder('userId'), sql.placeholder('conversationId'))})`,
);

const olderQuery = perDatabase((db) =>
  db
    .select(messageColumns)
    .from(messages)
    .where(and(inConversation, lt(messages.seq, slot('before', 'bigint'))))
    .orderBy(desc(messages.seq))
    .limit(sql.placeholder('limit'))
    .prepare('older messages'),
);

const knownRev = slot('since', 'bigint');

// Whether the message that a device names, if it names one, has the revision that the device knows,
// or has a later one and no other message has taken that revision.
const anchorHolds = sql<boolean>`(${slot('anchor', 'uuid')} is null or (
  select anchor.conversation_id = ${sql.placeholder('conversationId')} and (anchor.rev = ${knownRev}
    or anchor.rev > ${knownRev} and not exists (
      select from ${messages} other where other.conversation_id = anchor.conversation_id and other.rev = ${knownRev} offset 0))
  from ${messages} anchor where anchor.id = ${slot('anchor', 'uuid')}) is true)`;

const changedQuery = perDatabase((db) =>
  db
    .select(messageColumns)
    .from(messages)
    .where(and(inConversation, anchorHolds, gt(messages.rev, slot('after', 'bigint'))))
    .orderBy(messages.rev)
    .limit(sql.placeholder('limit'))
    .prepare('changed messages'),
);

const checkAnchor = statement<{ holds: boolean }>('anchor holds', sql`select ${anchorHolds} as holds`);

export async function readMessages(db: Database, ids: readonly string[]): Promise<Message[]> {
  if (ids.length === 0) return [];
  return showMessages(db, await db.select(messageColumns).from(messages).where(inArray(messages.id, ids)));
}

/** The message, if it is in one of the user's conversations. */
export async function findMessage(db: Database, userId: string, id: string): Promise<Message | undefined> {
  const rows = await db
    .select(messageColumns)
    .from(messages)
    .innerJoin(members, memberRow(userId, messages.conversationId))
    .where(eq(messages.id, id));
  return (await showMessages(db, rows))[0];
}

export async function requireMessage(db: Database, userId: string, id: string): Promise<Message> {
  const message = await findMessage(db, userId, id);
  if (!message) throw notFound('message');
  return message;
}

export async function listMessages(
  { db }: Context,
  userId: string,
  conversationId: string,
  { cursor, limit, before: start }: Paging & { before?: number },
): Promise<Page<Message>> {
  const before = decodeCursor(positionSchema, cursor) ?? start ?? Number.MAX_SAFE_INTEGER;
  const rows = await olderQuery(db).execute({ userId, conversationId, before, limit: limit + 1 });
  if (rows.length === 0) await requireMember(db, userId, conversationId);
  return pageFrom(await showMessages(db, rows), limit, ({ seq }) => seq);
}

/**
 * What a device that knows the revision `since` has missed. Revisions only rise, so a conversation that
 * has not reached `since`, or an `anchor` that does not hold, means that the database has gone back to a backup.
 */
export async function listChangedMessages(
  { db }: Context,
  userId: string,
  conversationId: string,
  { since, anchor, cursor, limit }: Paging & { since: number; anchor?: string },
): Promise<Page<Message> & { reset: boolean }> {
  const after = decodeCursor(positionSchema, cursor) ?? since;
  const known = { conversationId, since, anchor: anchor ?? null };
  const rows = await changedQuery(db).execute({ ...known, userId, after, limit: limit + 1 });
  if (rows.length > 0)
    return { ...pageFrom(await showMessages(db, rows), limit, ({ rev }) => rev), reset: false };
  const conversation = await requireMember(db, userId, conversationId);
  const [checked] = await checkAnchor(db, known);
  return { items: [], nextCursor: null, reset: !checked?.holds || conversation.rev < since };
}
