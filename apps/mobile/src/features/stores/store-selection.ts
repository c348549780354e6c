import type { AccountStore } from '@phone-shop/domain';
import { useLocalSearchParams } from 'expo-router';
import { useAccount } from '../../data';
import { useAppStores, usePreference } from '../../state/app-stores';

/** Returns a function that makes every screen, including Home, show the store. */
export function useSelectStore(): (storeId: string) => void {
  const { preferences } = useAppStores();
  return (storeId) => preferences.setState({ selectedStoreId: storeId, showsAllStores: false });
}

export function useOwnedStores(): AccountStore[] {
  return useAccount().stores.filter(({ role }) => role === 'owner');
}

export function useShowsAllStores(): boolean {
  const [showsAllStores] = usePreference('showsAllStores');
  return useOwnedStores().length > 1 && showsAllStores;
}

/** Returns the account's store that the route's `storeId` names. */
export function useRouteStore(): AccountStore | undefined {
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  return useAccount().stores.find(({ id }) => id === storeId);
}
