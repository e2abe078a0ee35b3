import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewQueue } from '../../hooks/expressions/review';
import { useRound } from '../../hooks/expressions/round';
import { AppText, Banner, Button, Column, EmptyState, ProgressBar, Row } from '../ui';
import { GradeButtons } from './GradeButtons';
import { ReviewStep } from './ReviewStep';
import { RoundSummary } from './RoundSummary';

interface ReviewRoundProps {
  queue: ReviewQueue;
  onLoadMore: () => void;
  onLeave: () => void;
}

export function ReviewRound({ queue, onLoadMore, onLeave }: ReviewRoundProps): ReactElement {
  const { t } = useTranslation();
  const { current, secondLook, given, total, busy, grade, finishSecondLook, startNext } = useRound(
    queue.items,
  );

  if (current)
    return (
      <>
        <Row gap="md">
          <Column grow>
            <ProgressBar fraction={given.length / total} label={t('expressions.review.progress')} />
          </Column>
          <AppText bold variant="small" tone="soft">
            {t('expressions.review.position', { position: given.length + 1, total })}
          </AppText>
        </Row>
        <ReviewStep key={current.id} expression={current}>
          <GradeButtons card={current.card} disabled={busy} onGrade={(chosen) => grade(current, chosen)} />
        </ReviewStep>
      </>
    );

  if (secondLook)
    return (
      <>
        <Banner icon="refresh" message={t('expressions.review.secondLook')} />
        <ReviewStep key={`again ${secondLook.id}`} expression={secondLook}>
          <Button size="pill" label={t('common.next')} onPress={finishSecondLook} />
        </ReviewStep>
      </>
    );

  const keepGoing = (): void => {
    startNext();
    onLoadMore();
  };
  return (
    <>
      {queue.dueCount === 0 ? (
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title={t('expressions.review.caughtUp')}
          message={queue.nextDueText}
          action={{ label: t('common.done'), onPress: onLeave }}
        />
      ) : (
        <EmptyState
          icon="trophy-outline"
          title={t('expressions.review.roundDone')}
          message={t('expressions.review.stillDue', { count: queue.dueCount })}
          action={{ label: t('expressions.review.keepGoing'), onPress: keepGoing }}
        />
      )}
      {given.length > 0 && <RoundSummary given={given} />}
    </>
  );
}
