import type { ReactElement } from 'react';
import { GradeSyncBanner } from '../../components/expressions/GradeSyncBanner';
import { ReviewRound } from '../../components/expressions/ReviewRound';
import { ErrorBanner, Loaded, Page } from '../../components/ui';
import { useReviewQueue } from '../../hooks/expressions/review';
import type { ScreenProps } from '../../navigation/routes';

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>): ReactElement {
  const query = useReviewQueue(route.params?.langCode);
  const reload = (): void => void query.refetch();
  const ranOutOfCards = query.data?.items.length === 0 && query.data.dueCount > 0;
  return (
    <Page>
      <GradeSyncBanner />
      {ranOutOfCards && <ErrorBanner error={query.error} onRetry={reload} />}
      <Loaded query={query}>
        {(queue) => <ReviewRound queue={queue} onLoadMore={reload} onLeave={() => navigation.goBack()} />}
      </Loaded>
    </Page>
  );
}
