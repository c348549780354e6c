import type { QueryInput, QueryName, QueryOutput } from '@phone-shop/domain';
import type { SyncClient } from '@phone-shop/sync';
import { QueryClient, type Query } from '@tanstack/react-query';

const UNUSED_RESULT_LIFETIME_MS = 60_000;

export function getReplicaQueryKey(storeId: string, name: QueryName, input: unknown): unknown[] {
  return ['replica', storeId, name, input];
}

export function getLocalQueryOptions<Name extends QueryName>(
  syncClient: SyncClient,
  storeId: string,
  name: Name,
  input: QueryInput<Name>,
): { queryKey: unknown[]; queryFn: () => Promise<QueryOutput<Name>> } {
  return {
    queryKey: getReplicaQueryKey(storeId, name, input),
    queryFn: () => syncClient.runQuery(storeId, name, input),
  };
}

/** Creates a cache whose results stay fresh until the replica tables that they read change. */
export function createQueryClient(syncClient: SyncClient): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: UNUSED_RESULT_LIFETIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  syncClient.subscribeToChanges((change) => {
    const filters = {
      queryKey: ['replica', change.storeId],
      predicate: ({ queryKey }: Query) =>
        syncClient.isQueryAffected(queryKey[2] as QueryName, change),
    };
    // An outdated result is removed so that no form ever takes its initial values from one.
    queryClient.removeQueries({ ...filters, type: 'inactive' });
    void queryClient.invalidateQueries(filters);
  });
  return queryClient;
}
