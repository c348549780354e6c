import { readCacheEntry, writeCacheEntry } from '@phone-shop/sync';
import { useQuery, useQueryClient } from '@tanstack/react-query';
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
  const queryClient = useQueryClient();

  const stored = useQuery({
    queryKey: ['stored', cacheKey],
    queryFn: () => readCacheEntry<Data>(syncClient.database, cacheKey),
    gcTime: 0,
  });
  const request = useQuery({
    queryKey: ['server', cacheKey, accountVersion, isOffline],
    staleTime: 0,
    async queryFn({ signal }) {
      const response = await fetchData(api);
      // A superseded request may finish last, and must not overwrite the newer response.
      if (!signal.aborted) {
        await writeCacheEntry(syncClient.database, cacheKey, response);
        queryClient.setQueryData(['stored', cacheKey], response);
      }
      return null;
    },
  });

  const data = stored.data ?? undefined;
  const isStoredDataUsable = data !== undefined && getErrorCode(request.error) !== 'FORBIDDEN';
  return { data, error: isStoredDataUsable ? null : request.error, refetch: request.refetch };
}
