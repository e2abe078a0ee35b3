import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../hooks/paged';
import { space } from '../../lib/theme';
import { ErrorBanner, ListCell, Loaded, Skeleton, useBottomPadding, usePullToRefresh } from '../ui';

interface PagedCardsProps<Item> {
  query: PagedQuery<Item>;
  keyOf: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  empty: ReactElement;
  /** For cards with no control on them, which a keyboard could otherwise not scroll. */
  focusable?: boolean;
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

function NextPage({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  if (!query.hasNextPage) return null;
  const failed = query.isFetchNextPageError && !query.isFetching;
  return (
    <View style={styles.below}>
      {failed ? (
        <ErrorBanner error={query.error} onRetry={() => void query.fetchNextPage()} />
      ) : (
        <Skeleton cards={1} />
      )}
    </View>
  );
}

/** An endless column of cards with pull to refresh. What has loaded stays when a later request fails. */
export function PagedCards<Item>({
  query,
  keyOf,
  renderCard,
  empty,
  focusable,
}: PagedCardsProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();
  const pull = usePullToRefresh(query.refetch);
  return (
    <>
      {query.isRefetchError && (
        <View style={styles.above}>
          <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />
        </View>
      )}
      <FlashList
        {...pull}
        focusable={focusable}
        data={query.data}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderCard(item)}
        // Otherwise a refresh would put a new best match out of sight, above the first card.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={1}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Gap}
        ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
        ListFooterComponent={<NextPage query={query} />}
        contentContainerStyle={{ padding: space.md, paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gap: { height: 12 },
  above: { paddingHorizontal: space.md, paddingTop: space.sm },
  below: { paddingTop: 12 },
});
