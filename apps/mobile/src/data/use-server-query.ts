import { readCacheEntry, writeCacheEntry } from '@phone-shop/sync';
import { useQuery } from '@tanstack/react-query';
import { getErrorCode, type ApiClient } from '../api';
import { useAccount, useConnection, useIsOffline } from './account-context';

export interface ServerQueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/**
 * Shows the stored response of a server-only query at once, and fetches it on mount, on reconnect
 * and when the account's version changes. `cacheKey` must identify the query and its input.
 */
export function useServerQuery<Data>(
  cacheKey: string,
  fetchData: (api: ApiClient) => Promise<Data>,
): ServerQueryResult<Data> {
  const { api, syncClient } = useConnection();
  const accountVersion = useAccount().version;
  const isOffline = useIsOffline();

  const stored = useQuery({
    queryKey: ['stored', cacheKey],
    queryFn: () => readCacheEntry<Data>(syncClient.database, cacheKey),
    gcTime: 0,
  });
  const request = useQuery({
    queryKey: ['server', cacheKey, accountVersion, isOffline],
    staleTime: 0,
    async queryFn() {
      await writeCacheEntry(syncClient.database, cacheKey, await fetchData(api));
      await stored.refetch();
      return null;
    },
  });

  const data = stored.data ?? undefined;
  const isStoredDataUsable = data !== undefined && getErrorCode(request.error) !== 'FORBIDDEN';
  return { data, error: isStoredDataUsable ? null : request.error, refetch: request.refetch };
}
