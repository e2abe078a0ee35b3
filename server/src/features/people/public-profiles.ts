import { ageGroupAt, localDateAt, shownStreak, type PublicProfile } from '@sle/core';
import { and, eq, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { utcOffsetIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { arrayOf } from '../../platform/db';
import type { Presence } from '../../platform/presence';
import { users } from '../accounts/tables';
import { streaks } from '../practice/tables';
import { withinReach } from './reach';
import { profiles } from './tables';

/** What a public profile is made from, in a query of profiles joined to users and left-joined to streaks. */
export const publicColumns = {
  userId: profiles.userId,
  displayName: profiles.displayName,
  bio: profiles.bio,
  avatarUrl: profiles.avatarUrl,
  interests: profiles.interests,
  languages: profiles.languages,
  correctionStyle: profiles.correctionStyle,
  sample: profiles.sample,
  timezone: profiles.timezone,
  hidesPresence: profiles.hidesPresence,
  lastActiveAt: profiles.lastActiveAt,
  adultYear: users.adultYear,
  streak: { current: streaks.current, longest: streaks.longest, lastGoalDate: streaks.lastGoalDate },
};

type Selected = SelectResultFields<typeof publicColumns>;
export type PublicRow = Omit<Selected, 'streak'> & { streak: Selected['streak'] | null };

/** What someone within reach may see. */
export function publicProfileFrom(row: PublicRow, presence: Presence, now: Date): PublicProfile {
  const { userId, displayName, bio, avatarUrl, interests, languages, correctionStyle, sample } = row;
  const offset = utcOffsetIn(row.timezone, now);
  const showsPresence = !row.hidesPresence;
  return {
    userId,
    displayName,
    bio,
    avatarUrl,
    interests,
    languages,
    correctionStyle,
    sample,
    streak: row.streak ? shownStreak(row.streak, localDateAt(now, offset)) : 0,
    lastActiveAt: showsPresence ? row.lastActiveAt.toISOString() : null,
    online: showsPresence && presence.isOnline(userId),
    utcOffsetMinutes: showsPresence && ageGroupAt(now, row.adultYear ?? Infinity) === 'adult' ? offset : null,
  };
}

/** The profiles among `userIds` that are within the viewer's reach, as the viewer may see them, by id. */
export async function readPublicProfiles(
  { db, clock, presence }: Context,
  viewerId: string,
  userIds: readonly string[],
): Promise<Map<string, PublicProfile>> {
  const now = clock.now();
  const rows = await db
    .select(publicColumns)
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .leftJoin(streaks, eq(streaks.userId, profiles.userId))
    .where(
      and(
        sql`${profiles.userId} = any(${arrayOf('uuid', userIds)})`,
        withinReach(viewerId, profiles.userId, now),
      ),
    );
  return new Map(rows.map((row) => [row.userId, publicProfileFrom(row, presence, now)]));
}
