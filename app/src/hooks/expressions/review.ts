import { routes, type DueCards } from '@sle/core';
import { useQuery } from '@tanstack/react-query';
import { describeNextDue, withoutCards } from '../../lib/expressions/due';
import { gradedCardIds } from '../../lib/expressions/grades';
import { expressionKeys } from '../../lib/expressions/keys';
import { useOutboxEntries, useSession } from '../account';

// Several rounds are kept on the device, for reviewing without a connection.
const CARDS_HELD = 100;

export interface ReviewQueue extends DueCards {
  nextDueText: string;
}

interface ReviewQueueQuery {
  data: ReviewQueue | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** The due cards, apart from those that were graded on this device and have not synced yet. */
export function useReviewQueue(lang?: string): ReviewQueueQuery {
  const session = useSession();
  const graded = gradedCardIds(useOutboxEntries());
  const { data, error, isFetching, refetch } = useQuery<DueCards>({
    queryKey: [...expressionKeys.due, lang ?? 'all'],
    queryFn: ({ signal }) =>
      session.api(routes.expressions.due, { query: { lang, limit: CARDS_HELD }, signal }),
    persister: session.persister.persisterFn,
  });
  const queue = data && {
    ...withoutCards(data, graded),
    nextDueText: describeNextDue(data.nextDueAt, graded.length),
  };
  return { data: queue, error, isFetching, refetch };
}
