import { routes, type DueCards, type Expression, type Grade } from '@sle/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeNextDue, withoutCards } from '../../lib/expressions/due';
import { gradedCardIds, queueGrade } from '../../lib/expressions/grades';
import { expressionKeys } from '../../lib/expressions/keys';
import { storedAnswer } from '../../lib/expressions/stored';
import { toast } from '../../stores/overlays';
import { useOutboxEntries, useSession } from '../account';

const ROUND_SIZE = 20;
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
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [...expressionKeys.due, lang ?? 'all'],
    queryFn: ({ signal }) =>
      session.api(routes.expressions.due, { query: { lang, limit: CARDS_HELD }, signal }),
    persister: storedAnswer<DueCards>(session),
  });
  const queue = data && {
    ...withoutCards(data, graded),
    nextDueText: describeNextDue(data.nextDueAt, graded.length),
  };
  return { data: queue, error, isFetching, refetch };
}

interface Round {
  /** Missing once the round is over. */
  current: Expression | undefined;
  done: number;
  total: number;
  busy: boolean;
  grade: (cardId: string, grade: Grade) => void;
  startNext: () => void;
}

export function useRound({ items }: ReviewQueue): Round {
  const { t } = useTranslation();
  const session = useSession();
  const [done, setDone] = useState(0);
  const { mutate, isPending } = useMutation({
    mutationFn: ({ cardId, grade }: { cardId: string; grade: Grade }) => queueGrade(session, cardId, grade),
    onSuccess: () => setDone((count) => count + 1),
    onError: () => toast(t('common.notStored')),
  });
  return {
    current: done < ROUND_SIZE ? items[0] : undefined,
    done,
    total: Math.min(ROUND_SIZE, done + items.length),
    busy: isPending,
    grade(cardId, grade) {
      // Not every device can vibrate.
      selectionAsync().catch(() => undefined);
      mutate({ cardId, grade });
    },
    startNext: () => setDone(0),
  };
}
