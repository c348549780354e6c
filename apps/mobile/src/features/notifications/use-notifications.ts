import { readCacheEntry, writeCacheEntry } from '@phone-shop/sync';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ApiClient } from '../../api';
import { useConnection, useServerQuery, type ServerQueryResult } from '../../data';

const READ_IDS_CACHE_KEY = 'notifications.readIds';
// Twice the length of the server's list, so a dropped id is no longer listed.
const MAX_READ_ID_COUNT = 200;

export type AppNotification = Awaited<
  ReturnType<ApiClient['notifications']['list']['query']>
>[number];

interface LocalReadState {
  readIds: string[] | undefined;
  markRead: (notificationIds: string[]) => Promise<void>;
}

interface NotificationList extends ServerQueryResult<AppNotification[]> {
  unreadIds: string[];
  /** Notifications that were read on this phone, and that the server still lists as unread. */
  unsyncedReadIds: string[];
  /** Takes effect at once, also offline. `useReadStateSync` updates the server. */
  markRead: LocalReadState['markRead'];
}

function useLocalReadState(): LocalReadState {
  const { database } = useConnection().syncClient;
  const queryClient = useQueryClient();
  const options = queryOptions({
    queryKey: [READ_IDS_CACHE_KEY],
    queryFn: async () => (await readCacheEntry<string[]>(database, READ_IDS_CACHE_KEY)) ?? [],
  });

  async function markRead(notificationIds: string[]): Promise<void> {
    const previousIds = await queryClient.ensureQueryData(options);
    const readIds = [...new Set([...notificationIds, ...previousIds])].slice(0, MAX_READ_ID_COUNT);
    queryClient.setQueryData(options.queryKey, readIds);
    await writeCacheEntry(database, READ_IDS_CACHE_KEY, readIds);
  }

  return { readIds: useQuery(options).data, markRead };
}

/** Returns the server's cached list, merged with what was read on this phone. */
export function useNotifications(): NotificationList {
  const { data, error, refetch } = useServerQuery('notifications.list', (api) =>
    api.notifications.list.query(),
  );
  const { readIds, markRead } = useLocalReadState();

  const mergedList = useMemo(() => {
    const readIdSet = new Set(readIds);
    const serverUnreadIds = data?.filter(({ isRead }) => !isRead).map(({ id }) => id) ?? [];
    return {
      data: data?.map((item) => (readIdSet.has(item.id) ? { ...item, isRead: true } : item)),
      unreadIds: serverUnreadIds.filter((id) => !readIdSet.has(id)),
      unsyncedReadIds: serverUnreadIds.filter((id) => readIdSet.has(id)),
    };
  }, [data, readIds]);

  return { ...mergedList, error, refetch, markRead };
}
