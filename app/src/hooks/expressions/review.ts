import type { Recall } from '@sle/core';
import { describeNextDue, workloadOf, type Workload } from '../../lib/expressions/due';
import { useSession } from '../account';
import { useCollection, type Synced } from './collection';

export interface ReviewQueue extends Workload {
  nextDueText: string;
  /** Of all languages. */
  recall: Recall;
}

/** The cards to review and the figures about them, counting the changes that have not synced yet. */
export function useReviewQueue(lang?: string, syncEveryMs?: number): Synced<ReviewQueue> {
  const { now } = useSession();
  const { data: view, ...sync } = useCollection(syncEveryMs);
  if (!view) return { ...sync, data: undefined };
  const workload = workloadOf(view, now(), lang);
  return {
    ...sync,
    data: { ...workload, nextDueText: describeNextDue(workload.nextDueAt), recall: view.recall },
  };
}
