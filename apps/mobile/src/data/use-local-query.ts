import type { Page, PageCursor, QueryInput, QueryName, QueryOutput } from '@phone-shop/domain';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useConnection } from './account-context';
import { getReplicaQueryKey } from './query-client';
import { useCurrentStore } from './store-context';

/**
 * Runs a shared query on the current store's replica, and again whenever its tables change.
 * A null `input` disables it. `keepsPreviousData` avoids a skeleton when a filter changes.
 */
export function useLocalQuery<Name extends QueryName>(
  name: Name,
  input: QueryInput<Name> | null,
  { keepsPreviousData = false } = {},
): UseQueryResult<QueryOutput<Name>> {
  const { syncClient } = useConnection();
  const storeId = useCurrentStore().id;
  return useQuery<QueryOutput<Name>>({
    queryKey: getReplicaQueryKey(storeId, name, input),
    queryFn: input === null ? skipToken : () => syncClient.runQuery(storeId, name, input),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

type PagedQueryName = {
  [Name in QueryName]: QueryOutput<Name> extends Page<unknown> ? Name : never;
}[QueryName];

export type PageItem<Name extends PagedQueryName> = QueryOutput<Name>['items'][number];

export interface PagedResult<Item> {
  items: Item[];
  isPending: boolean;
  error: Error | null;
  loadNextPage: () => void;
  refetch: () => unknown;
}

/**
 * Like `useLocalQuery`, for a query that returns a `Page`. A change reruns every loaded page, so a
 * hidden screen defers that until it is focused.
 */
export function useLocalPages<Name extends PagedQueryName>(
  name: Name,
  input: QueryInput<Name>,
): PagedResult<PageItem<Name>> {
  const { syncClient } = useConnection();
  const storeId = useCurrentStore().id;
  const isFocused = useIsFocused();
  const { data, isPending, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [...getReplicaQueryKey(storeId, name, input), 'pages'],
    queryFn: async ({ pageParam }): Promise<Page<PageItem<Name>>> =>
      syncClient.runQuery(storeId, name, { ...input, cursor: pageParam }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: isFocused,
  });
  const items = useMemo(
    () => (error ? [] : (data?.pages.flatMap((page) => page.items) ?? [])),
    [data, error],
  );

  function loadNextPage(): void {
    if (hasNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }
  return { items, isPending, error, loadNextPage, refetch };
}
