import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewQueue } from '../../hooks/expressions/review';
import { useRound } from '../../hooks/expressions/round';
import { useShortcuts } from '../../hooks/expressions/shortcuts';
import { useTypingChoice } from '../../hooks/expressions/typing';
import { Banner, Button, EmptyState } from '../ui';
import { GradeButtons } from './GradeButtons';
import { OutlookCard } from './OutlookCard';
import { ReviewStep } from './ReviewStep';
import { RoundBar } from './RoundBar';
import { RoundSummary } from './RoundSummary';

interface ReviewRoundProps {
  queue: ReviewQueue;
  /** Shown until the round's first grade. */
  languageChoice: ReactNode;
  onSync: () => Promise<unknown>;
  onLeave: () => void;
}

export function ReviewRound({ queue, languageChoice, onSync, onLeave }: ReviewRoundProps): ReactElement {
  const { t } = useTranslation();
  const round = useRound(queue);
  const [typing, setTyping] = useTypingChoice();
  const { current, secondLook, given, stillDue } = round;
  const isOver = !current && given.length > 0;
  useEffect(() => {
    if (isOver) void onSync();
  }, [isOver, onSync]);

  const top = (
    <>
      {given.length === 0 && languageChoice}
      {round.total > 0 && <RoundBar round={round} typing={typing} onTyping={setTyping} />}
    </>
  );
  // A card's id changes when its save syncs, which must not turn it face down again.
  if (current)
    return (
      <>
        {top}
        <ReviewStep key={`${given.length} ${current.text}`} expression={current} typing={typing}>
          <GradeButtons card={current.card} onGrade={(chosen) => round.grade(current, chosen)} />
        </ReviewStep>
      </>
    );

  if (secondLook)
    return (
      <>
        {top}
        <Banner icon="refresh" message={t('expressions.review.secondLook')} />
        <ReviewStep key={`again ${secondLook.id}`} expression={secondLook} typing={typing}>
          <SecondLookButton onPress={round.finishSecondLook} />
        </ReviewStep>
      </>
    );

  return (
    <>
      {top}
      {stillDue === 0 ? (
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title={t('expressions.review.caughtUp')}
          message={queue.nextDueText}
          action={{ label: t('common.done'), onPress: onLeave }}
        />
      ) : given.length > 0 ? (
        <EmptyState
          icon="trophy-outline"
          title={t('expressions.review.roundDone')}
          message={t('expressions.review.stillDue', { count: stillDue })}
          action={{ label: t('expressions.review.keepGoing'), onPress: round.startNext }}
        />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title={t('expressions.review.ranOut')}
          message={t('expressions.review.ranOutMessage', { count: stillDue })}
          action={{ label: t('common.retry'), onPress: () => void onSync() }}
        />
      )}
      {given.length > 0 && <RoundSummary given={given} />}
      {queue.total > 0 && <OutlookCard queue={queue} />}
    </>
  );
}

/** Any grade's key goes on too, so that a round can be finished without leaving the keyboard. */
function SecondLookButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  useShortcuts({ 1: onPress, 2: onPress, 3: onPress, 4: onPress });
  return <Button size="pill" label={t('common.next')} onPress={onPress} />;
}
