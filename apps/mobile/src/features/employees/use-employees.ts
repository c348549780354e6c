import type { Employee } from '@phone-shop/domain';
import { useCurrentStore, useServerQuery, type ServerQueryResult } from '../../data';

export function useEmployees(): ServerQueryResult<Employee[]> {
  const storeId = useCurrentStore().id;
  return useServerQuery(`memberships.list:${storeId}`, (api) =>
    api.memberships.list.query({ storeId }),
  );
}
