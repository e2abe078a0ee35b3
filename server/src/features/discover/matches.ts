import {
  idField,
  interestField,
  languageField,
  matchReasons,
  matchTermsOf,
  profileLimits,
  timeField,
  type DiscoverQuery,
  type Match,
  type MatchTerms,
  type Page,
} from '@sle/core';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { decodeCursor, pageFrom } from '../../platform/cursor';
import { notFound } from '../../platform/failures';
import { conversationMembers, conversations } from '../chat/tables';
import { readOwnProfile } from '../people/own-profile';
import { readPublicProfiles } from '../people/public-profiles';
import { rankPeople } from './ranking';

const languageList = z.array(languageField).max(profileLimits.languagesOfAKind);
const utcTime = timeField.transform((time) => new Date(time).toISOString());

/**
 * The cursor keeps the time and the viewer's terms from the first page. With those fixed, only
 * their own edit moves someone down the order, so nobody is listed twice in one scroll.
 */
const cursorSchema = z.object({
  asOf: utcTime,
  terms: z.object({
    speaks: languageList,
    learning: languageList,
    interests: z.array(interestField).max(profileLimits.interests),
  }),
  after: z.object({ score: z.int32(), activeAt: utcTime, userId: idField }),
});

async function readTerms(context: Context, userId: string): Promise<MatchTerms> {
  const profile = await readOwnProfile(context, userId);
  if (!profile) throw notFound('profile');
  return matchTermsOf(profile);
}

async function chatPartnersAmong({ db }: Context, viewerId: string, userIds: string[]): Promise<Set<string>> {
  const rows = await db
    .select({ partnerId: conversationMembers.partnerId })
    .from(conversationMembers)
    .innerJoin(conversations, eq(conversations.id, conversationMembers.conversationId))
    .where(
      and(
        eq(conversationMembers.userId, viewerId),
        inArray(conversationMembers.partnerId, userIds),
        gt(conversations.lastSeq, 0),
      ),
    );
  return new Set(rows.map(({ partnerId }) => partnerId));
}

export async function listMatches(
  context: Context,
  viewerId: string,
  { cursor, limit, online, ...filters }: DiscoverQuery,
): Promise<Page<Match>> {
  const now = context.clock.now();
  const scroll = decodeCursor(cursorSchema, cursor);
  const asOf = scroll ? new Date(scroll.asOf) : now;
  const terms = scroll?.terms ?? (await readTerms(context, viewerId));

  const ranks = await rankPeople(context.db, {
    viewerId,
    terms,
    asOf,
    now,
    filters,
    online: online === 'true' ? [...context.presence.everyoneOnline()] : undefined,
    after: scroll?.after,
    limit: limit + 1,
  });
  const { items, nextCursor } = pageFrom(ranks, limit, (after) => ({ asOf, terms, after }));

  const userIds = items.map(({ userId }) => userId);
  const shown = await readPublicProfiles(context, viewerId, userIds);
  const partners = await chatPartnersAmong(context, viewerId, userIds);
  return {
    nextCursor,
    items: items.flatMap(({ userId, score }) => {
      const profile = shown.get(userId);
      return profile
        ? [{ profile, score, reasons: matchReasons(terms, profile, asOf), chatting: partners.has(userId) }]
        : [];
    }),
  };
}
