import type { SyncClient } from '@phone-shop/sync';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '../../state/app-stores';

/** Erases the synced data and returns to sign-in when the session ends. Unsynced work stays. */
export function useSessionExpiry(syncClient: SyncClient): void {
  const { session } = useAppStores();
  const connectionStatus = useStore(syncClient.state, (state) => state.connectionStatus);
  const renewedExpiry = useStore(
    syncClient.state,
    (state) => state.account?.sessionExpiresAt ?? '',
  );

  useEffect(() => {
    const { credentials } = session.getState();
    if (!credentials) {
      return;
    }
    // The phone's clock may be wrong, so it decides only while the server cannot.
    const now = new Date().toISOString();
    const isExpiredOffline =
      connectionStatus === 'offline' && credentials.expiresAt < now && renewedExpiry < now;
    if (connectionStatus === 'unauthorized' || isExpiredOffline) {
      // The credentials are cleared last, so the next launch repeats an interrupted erasure.
      syncClient
        .eraseServerData()
        .finally(() => session.setState({ credentials: null, expiredEmail: credentials.email }))
        .catch(console.error);
    }
  }, [session, syncClient, connectionStatus, renewedExpiry]);
}
