import { useMemo, type ReactNode } from 'react';
import { AccountContext, CurrentStoreContext, useAccount, useSyncState } from '../../data';
import { usePreference } from '../../state/app-stores';
import { OnboardingScreen } from '../stores/onboarding-screen';
import { InitialSyncScreen } from './initial-sync-screen';

function CurrentStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const { stores } = useAccount();
  const [selectedStoreId] = usePreference('selectedStoreId');
  const store = stores.find(({ id }) => id === selectedStoreId) ?? stores[0];
  const membership = useSyncState((state) => store && state.memberships[store.id]);
  const currentStore = useMemo(
    () => store && membership && { ...store, membership },
    [store, membership],
  );

  if (!store) {
    return <OnboardingScreen />;
  }
  if (!currentStore) {
    return <InitialSyncScreen store={store} />;
  }
  return <CurrentStoreContext value={currentStore}>{children}</CurrentStoreContext>;
}

/** Renders its children once the account and the selected store are in the replica. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useSyncState((state) => state.account);
  if (!account) {
    return <InitialSyncScreen />;
  }
  return (
    <AccountContext value={account}>
      <CurrentStoreProvider>{children}</CurrentStoreProvider>
    </AccountContext>
  );
}
