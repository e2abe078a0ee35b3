import { routes } from '@sle/core';
import type { Context } from '../../platform/context';
import { markChanged } from '../people/own-profile';
import { matchLister } from './matches';
import { LiveIndex } from './ranking/live-index';

export const INDEX_JOB = 'follow profiles';
const CATCH_UP_EVERY_MS = 1000;

export async function startDiscover(context: Context): Promise<void> {
  const { db, bus, jobs, router } = context;
  const index = new LiveIndex(context);
  await index.catchUp();

  // Notices make a change show at once, and the job makes it show without them.
  jobs.onEveryNode(INDEX_JOB, CATCH_UP_EVERY_MS, () => index.catchUp());
  bus.subscribe('user:changed', async ({ userId }, { local }) => {
    // A suspension or deletion writes only the account, which the job would not see.
    if (local) await markChanged(db, userId);
    await index.refresh([userId]);
  });
  context.onClose(() => index.settled());

  const listMatches = matchLister(context, index);
  router.serve(routes.discover.matches, ({ caller, query }) => listMatches(caller, query));
}
