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
    function isAffected(query: Query): boolean {
      return syncClient.isQueryAffected(query.queryKey[2] as QueryName, change);
    }

    const queryKey = ['replica', change.storeId];
    // An outdated result is removed so that no form ever takes its initial values from one.
    // A hidden list keeps its pages, and so its scroll position.
    queryClient.removeQueries({
      queryKey,
      predicate: (query) => isAffected(query) && query.getObserversCount() === 0,
    });
    void queryClient.invalidateQueries({ queryKey, predicate: isAffected });
  });
  return queryClient;
}
