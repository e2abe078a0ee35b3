import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { collectionOf } from '../../lib/expressions/collection';
import { expressionKeys } from '../../lib/expressions/keys';
import type { CollectionView } from '../../lib/expressions/view';
import { useSession } from '../account';

/** What `Loaded` takes. `error` is the last sync's, so there can be one beside the data. */
export interface Synced<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** The expressions on the device, shown at once and synced when a screen opens or the app or network returns. */
export function useCollection(syncEveryMs?: number): Synced<CollectionView> {
  const collection = collectionOf(useSession());
  const view = useSyncExternalStore(collection.subscribe, collection.view);
  const { error, isFetching, refetch } = useQuery({
    queryKey: expressionKeys.due,
    queryFn: () => collection.sync().then(() => null),
    refetchInterval: syncEveryMs,
  });
  const hasSomething = view && (view.synced || view.expressions.length > 0);
  return { data: hasSomething ? view : undefined, error, isFetching, refetch };
}
