import type { Account } from '@phone-shop/domain';
import { withTimeout, type SyncClient, type SyncState } from '@phone-shop/sync';
import { createContext } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from '../api';
import { useRequiredContext } from '../state/required-context';

const REFRESH_TIMEOUT_MS = 5000;

export interface Connection {
  api: ApiClient;
  syncClient: SyncClient;
  /** The session's bearer token, for HTTP routes outside tRPC. */
  token: string;
}

export const ConnectionContext = createContext<Connection | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext, 'ConnectionContext');
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useConnection().syncClient.state, selectValue);
}

export function useIsOffline(): boolean {
  return useSyncState((state) => state.connectionStatus === 'offline');
}

/** Returns the pull-to-refresh action. It never rejects: the sync banner reports a failure. */
export function useRefresh(): () => Promise<unknown> {
  const { syncClient } = useConnection();
  return () => withTimeout(syncClient.loop.syncAll(), REFRESH_TIMEOUT_MS).catch(() => undefined);
}
