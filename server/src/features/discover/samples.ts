import { firstAdultYear, type AgeGroup } from '@sle/core';
import type { Database } from '../../platform/db';
import { users } from '../accounts/tables';
import { profiles } from '../people/tables';
import { sampleProfile } from './sample-profile';

// Keeps a statement under the 32,767 parameters that the embedded database takes.
const BATCH = 2000;

/** Adds profiles that are marked as samples. They have no address, so nobody can sign in to one. */
export async function addSampleProfiles(
  db: Database,
  { count, ageGroup }: { count: number; ageGroup: AgeGroup },
  now: Date,
): Promise<void> {
  for (let added = 0; added < count; added += BATCH) {
    const batch = Array.from({ length: Math.min(BATCH, count - added) }, () =>
      sampleProfile(Math.random, ageGroup, now),
    );
    const accounts = batch.map((profile) => ({
      id: profile.userId,
      adultYear: firstAdultYear(profile, now.getUTCFullYear()),
      createdAt: profile.lastActiveAt,
    }));
    await db.transaction(async (tx) => {
      await tx.insert(users).values(accounts);
      await tx.insert(profiles).values(batch);
    });
  }
}
