import { firstAdultYear, type AgeGroup } from '@sle/core';
import { sql } from 'drizzle-orm';
import type { Database } from '../../platform/db';
import { users } from '../accounts/tables';
import { profiles } from '../people/tables';
import { sampleProfile } from './sample-profile';

const BATCH = 5000;

/** Adds profiles that are marked as samples. They have no address, so nobody can sign in to one. */
export async function addSampleProfiles(
  db: Database,
  { count, ageGroup }: { count: number; ageGroup: AgeGroup },
  now: Date,
): Promise<void> {
  for (let added = 0; added < count; added += BATCH) {
    const batch = Array.from({ length: Math.min(BATCH, count - added) }, () => {
      const profile = sampleProfile(Math.random, ageGroup, now);
      return { ...profile, adultYear: firstAdultYear(profile, now.getUTCFullYear()) };
    });
    // One JSON parameter, since building a statement with one for each value takes longer than running it.
    await db.execute(sql`
      with batch as (
        select * from json_to_recordset(${JSON.stringify(batch)}::text::json) as sample(
          "userId" uuid, "adultYear" int, "displayName" text, "birthYear" int, bio text,
          interests jsonb, languages jsonb, timezone text, sample boolean, "lastActiveAt" timestamptz)
      ), accounts as (
        insert into ${users} (id, adult_year, created_at) select "userId", "adultYear", "lastActiveAt" from batch
      )
      insert into ${profiles}
        (user_id, display_name, birth_year, bio, interests, languages, timezone, sample, last_active_at)
      select "userId", "displayName", "birthYear", bio, interests, languages, timezone, batch.sample, "lastActiveAt"
      from batch`);
  }
}
