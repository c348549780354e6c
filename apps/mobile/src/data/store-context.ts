import {
  hasPermission,
  type AccountStore,
  type Membership,
  type RequiredPermission,
} from '@phone-shop/domain';
import { createContext } from 'react';
import { useRequiredContext } from '../state/required-context';

export interface CurrentStore extends AccountStore {
  membership: Membership;
}

export const CurrentStoreContext = createContext<CurrentStore | null>(null);

export function useCurrentStore(): CurrentStore {
  return useRequiredContext(CurrentStoreContext, 'CurrentStoreContext');
}

export function useHasPermission(permission: RequiredPermission): boolean {
  return hasPermission(useCurrentStore().membership, permission);
}
