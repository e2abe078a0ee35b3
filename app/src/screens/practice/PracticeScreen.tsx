import type { ReactElement } from 'react';
import { GradeSyncBanner } from '../../components/expressions/GradeSyncBanner';
import { GoalCard } from '../../components/practice/GoalCard';
import { GreetingCard } from '../../components/practice/GreetingCard';
import { UpNextCard } from '../../components/practice/UpNextCard';
import { ErrorBanner, Loaded, Page } from '../../components/ui';
import { useReviewQueue } from '../../hooks/expressions/review';
import { useRefetchOnReturn } from '../../hooks/practice/refetch-on-return';
import { usePracticeSummary } from '../../hooks/practice/summary';
import { expressionKeys } from '../../lib/expressions/keys';

export function PracticeScreen(): ReactElement {
  const summary = usePracticeSummary();
  const queue = useReviewQueue();
  useRefetchOnReturn(expressionKeys.due);
  const refresh = (): Promise<unknown> => Promise.all([summary.refetch(), queue.refetch()]);
  return (
    <Page onRefresh={refresh}>
      <GradeSyncBanner />
      <Loaded query={summary}>
        {(today) => {
          const dueCount = queue.data?.dueCount ?? today.dueCount;
          return (
            <>
              <ErrorBanner error={summary.error} onRetry={refresh} />
              <GreetingCard streak={today.streak} dueCount={dueCount} />
              <UpNextCard dueCount={dueCount} nextDueText={queue.data?.nextDueText} />
              <GoalCard today={today} />
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
