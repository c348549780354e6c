import { useEffect } from 'react';
import { useConnection, useIsOffline, useSyncState } from '../../data';
import { useServices } from '../../services';
import { useAppStores } from '../../state/app-stores';
import { useNotifications } from './use-notifications';

/** Copies this phone's read state to the server and to the badge on the app's icon. */
export function useReadStateSync(): void {
  const { api } = useConnection();
  const { push } = useServices();
  const { session } = useAppStores();
  const { data, unreadIds, unsyncedReadIds } = useNotifications();
  const isOffline = useIsOffline();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);

  useEffect(() => {
    if (!isOffline && unsyncedReadIds.length > 0) {
      // A failed request is repeated after the next sync, which changes `lastSyncedAt`.
      api.notifications.markRead
        .mutate({ notificationIds: unsyncedReadIds })
        .catch(() => undefined);
    }
  }, [api, unsyncedReadIds, isOffline, lastSyncedAt]);

  useEffect(() => {
    if (data) {
      push.setBadgeCount(unreadIds.length);
    }
  }, [push, data, unreadIds]);

  useEffect(
    () =>
      session.subscribe(({ credentials }) => {
        if (!credentials) {
          push.setBadgeCount(0);
        }
      }),
    [push, session],
  );
}
