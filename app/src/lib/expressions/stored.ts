import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';
import type { Session } from '../session';

type StoredAnswer<Data> = UseQueryOptions<Data>['persister'];

// The persister is typed against its own copy of query-core, whose classes differ only in private fields.

/** The `persister` option of a query whose last answer shows offline. */
export function storedAnswer<Data>({ persister }: Session): StoredAnswer<Data> {
  return persister.persisterFn as unknown as StoredAnswer<Data>;
}

/** Stores a query's data after it was changed by hand. */
export function storeAnswer({ persister, queries }: Session, key: QueryKey): Promise<void> {
  return persister.persistQueryByKey(
    key,
    queries as unknown as Parameters<typeof persister.persistQueryByKey>[1],
  );
}
