import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradeSyncBanner } from '../../components/expressions/GradeSyncBanner';
import { ReminderOffer } from '../../components/notifications/ReminderOffer';
import { GoalCard } from '../../components/practice/GoalCard';
import { GreetingCard } from '../../components/practice/GreetingCard';
import { ToolsCard } from '../../components/practice/ToolsCard';
import { UpNextCard } from '../../components/practice/UpNextCard';
import { Banner, ErrorBanner, Loaded, Page } from '../../components/ui';
import { useSession } from '../../hooks/account';
import { useReviewQueue } from '../../hooks/expressions/review';
import { useRefetchOnReturn } from '../../hooks/refetch-on-return';
import { usePracticeSummary } from '../../hooks/practice/summary';
import { expressionKeys } from '../../lib/expressions/keys';
import { problemOf } from '../../lib/problems';
import { writingKeys } from '../../lib/writing/keys';

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { queries } = useSession();
  const summary = usePracticeSummary();
  const queue = useReviewQueue();
  useRefetchOnReturn(expressionKeys.practice);
  useRefetchOnReturn(expressionKeys.due);
  const refresh = (): Promise<unknown> =>
    Promise.all([
      summary.refetch(),
      queue.refetch(),
      queries.invalidateQueries({ queryKey: writingKeys.all }),
    ]);
  const dueCount = queue.data?.dueCount ?? summary.data?.dueCount;
  return (
    <Page onRefresh={refresh}>
      <GradeSyncBanner />
      <Loaded query={summary}>
        {(today) => (
          <>
            {problemOf(summary.error).reason === 'offline' ? (
              <Banner tone="amber" icon="cloud-offline-outline" message={t('common.offline')} />
            ) : (
              <ErrorBanner error={summary.error} onRetry={refresh} />
            )}
            <GreetingCard streak={today.streak} dueCount={dueCount ?? today.dueCount} />
            <GoalCard today={today} />
          </>
        )}
      </Loaded>
      <UpNextCard dueCount={dueCount} nextDueText={queue.data?.nextDueText} today={summary.data?.localDate} />
      {summary.data && summary.data.streak.current > 0 && <ReminderOffer />}
      <ToolsCard />
    </Page>
  );
}
