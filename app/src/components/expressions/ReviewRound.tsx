import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRound, type ReviewQueue } from '../../hooks/expressions/review';
import { AppText, Column, EmptyState, ProgressBar, Row } from '../ui';
import { ReviewStep } from './ReviewStep';

interface ReviewRoundProps {
  queue: ReviewQueue;
  onLoadMore: () => void;
  onLeave: () => void;
}

export function ReviewRound({ queue, onLoadMore, onLeave }: ReviewRoundProps): ReactElement {
  const { t } = useTranslation();
  const { current, done, total, busy, grade, startNext } = useRound(queue);

  if (queue.dueCount === 0)
    return (
      <EmptyState
        icon="checkmark-done"
        tone="green"
        title={t('expressions.review.caughtUp')}
        message={queue.nextDueText}
        action={{ label: t('common.done'), onPress: onLeave }}
      />
    );
  if (!current) {
    const keepGoing = (): void => {
      startNext();
      onLoadMore();
    };
    return (
      <EmptyState
        icon="trophy-outline"
        title={t('expressions.review.roundDone')}
        message={t('expressions.review.stillDue', { count: queue.dueCount })}
        action={{ label: t('expressions.review.keepGoing'), onPress: keepGoing }}
      />
    );
  }
  return (
    <>
      <Row gap="md">
        <Column grow>
          <ProgressBar fraction={done / total} label={t('expressions.review.progress')} />
        </Column>
        <AppText bold variant="small" tone="soft">
          {t('expressions.review.position', { position: done + 1, total })}
        </AppText>
      </Row>
      <ReviewStep
        key={current.id}
        expression={current}
        busy={busy}
        onGrade={(given) => grade(current.card.id, given)}
      />
    </>
  );
}
