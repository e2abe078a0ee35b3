import { sql } from 'drizzle-orm';
import { addSampleProfiles } from '../features/discover/samples';
import { systemClock } from '../platform/clock';
import { readConfig } from '../platform/config';
import { openStore } from '../platform/db';
import { createLog } from '../platform/log';
import { countSetting, StartupError, type Environment } from '../platform/settings';

// How often progress is printed.
const STEP = 50_000;

/** Migrates the configured database and adds that many adult sample profiles. */
export async function seed(env: Environment, profiles: string | undefined): Promise<void> {
  if (env.NODE_ENV?.trim() === 'production') {
    throw new StartupError('NODE_ENV: Sample profiles cannot be added in production');
  }
  const { data: total } = countSetting.safeParse(profiles);
  if (!total) throw new StartupError('--profiles: Give a whole number from 1 up, such as --profiles 200');

  const config = readConfig(env);
  const store = await openStore(config, createLog(config));
  try {
    for (let added = 0; added < total; added += STEP) {
      const count = Math.min(STEP, total - added);
      await addSampleProfiles(store.db, { count, ageGroup: 'adult' }, systemClock.now());
      console.log(`Added ${added + count} of ${total} sample profiles`);
    }
    // Otherwise the server's first read of every row would also have to mark it as committed.
    await store.db.execute(sql`vacuum (analyze) users, profiles`);
  } finally {
    await store.close();
  }
}
