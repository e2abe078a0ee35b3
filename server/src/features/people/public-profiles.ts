import { ageGroupAt, localDateAt, shownStreak, type PublicProfile } from '@sle/core';
import { and, eq, sql } from 'drizzle-orm';
import { utcOffsetIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { arrayOf } from '../../platform/db';
import { users } from '../accounts/tables';
import { streaks } from '../practice/tables';
import { withinReach } from './reach';
import { profiles } from './tables';

/** The profiles among `userIds` that are within the viewer's reach, as the viewer may see them, by id. */
export async function readPublicProfiles(
  { db, clock, presence }: Context,
  viewerId: string,
  userIds: readonly string[],
): Promise<Map<string, PublicProfile>> {
  const now = clock.now();
  const rows = await db
    .select({ profile: profiles, adultYear: users.adultYear, streak: streaks })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .leftJoin(streaks, eq(streaks.userId, profiles.userId))
    .where(
      and(
        sql`${profiles.userId} = any(${arrayOf('uuid', userIds)})`,
        withinReach(viewerId, profiles.userId, now),
      ),
    );

  return new Map(
    rows.map(({ profile, adultYear, streak }) => {
      const { userId, displayName, bio, avatarUrl, interests, languages, correctionStyle, sample } = profile;
      const offset = utcOffsetIn(profile.timezone, now);
      const showsPresence = !profile.hidesPresence;
      const shown: PublicProfile = {
        ...{ userId, displayName, bio, avatarUrl, interests, languages, correctionStyle, sample },
        streak: streak ? shownStreak(streak, localDateAt(now, offset)) : 0,
        lastActiveAt: showsPresence ? profile.lastActiveAt.toISOString() : null,
        online: showsPresence && presence.isOnline(userId),
        utcOffsetMinutes: showsPresence && ageGroupAt(now, adultYear ?? Infinity) === 'adult' ? offset : null,
      };
      return [userId, shown];
    }),
  );
}
