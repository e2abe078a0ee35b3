import { idField, timeField, type Conversation, type Page, type Partner } from '@sle/core';
import { and, desc, eq, gt, not, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { decodeCursor, pageFrom } from '../../platform/cursor';
import { notFound } from '../../platform/failures';
import { users } from '../accounts/tables';
import { withinReach } from '../people/reach';
import { profiles } from '../people/tables';
import { memberRow } from './membership';
import { conversationMembers as members, conversations, messages } from './tables';
import { blockedPartner, unreadCount } from './unread';
import { withCorrections } from './views';

/** Someone out of reach keeps their name, so that the history makes sense, but shows nothing live. */
function showPartner(
  { presence }: Context,
  profile: typeof profiles.$inferSelect,
  reachable: boolean,
): Partner {
  const { userId, displayName, languages, correctionStyle } = profile;
  const online = reachable && !profile.hidesPresence && presence.isOnline(userId);
  return {
    userId,
    displayName,
    languages,
    correctionStyle,
    avatarUrl: reachable ? profile.avatarUrl : null,
    online,
  };
}

async function select(
  context: Context,
  where: SQL | undefined,
  limit: number,
): Promise<(Conversation & { activeAt: Date })[]> {
  const { db, clock } = context;
  const rows = await db
    .select({
      id: conversations.id,
      rev: conversations.rev,
      activeAt: conversations.activeAt,
      readSeq: members.readSeq,
      unread: unreadCount,
      reachable: withinReach(members.userId, members.partnerId, clock.now()),
      status: users.status,
      profile: profiles,
      last: messages,
    })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversationId))
    .innerJoin(users, eq(users.id, members.partnerId))
    .leftJoin(profiles, eq(profiles.userId, members.partnerId))
    .leftJoin(
      messages,
      and(eq(messages.conversationId, conversations.id), eq(messages.seq, conversations.lastSeq)),
    )
    .where(where)
    .orderBy(desc(conversations.activeAt), desc(conversations.id))
    .limit(limit);

  const show = await withCorrections(
    db,
    rows.flatMap(({ last }) => last ?? []),
  );
  return rows.map(({ reachable, status, profile, last, ...conversation }) => ({
    ...conversation,
    partner: profile && status !== 'deleting' ? showPartner(context, profile, reachable) : null,
    lastMessage: last && show(last),
    readOnly: !reachable,
  }));
}

export async function readConversation(
  context: Context,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const [conversation] = await select(context, memberRow(userId, conversationId), 1);
  if (!conversation) throw notFound('conversation');
  return conversation;
}

export async function listConversations(
  context: Context,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Conversation>> {
  const after = decodeCursor(z.tuple([timeField, idField]), cursor);
  const listed = and(
    eq(members.userId, userId),
    or(eq(members.opened, true), gt(conversations.lastSeq, 0)),
    not(blockedPartner),
    after &&
      sql`(${conversations.activeAt}, ${conversations.id}) < (${new Date(after[0]).toISOString()}::timestamptz, ${after[1]}::uuid)`,
  );
  return pageFrom(await select(context, listed, limit + 1), limit, ({ activeAt, id }) => [activeAt, id]);
}
