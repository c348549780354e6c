import { useState } from 'react';
import { useConnection } from '../../data';
import { useServices } from '../../services';
import { toStoreFields, type StoreFormValues } from './store-form';
import { useSelectStore } from './store-selection';

/** Returns a function that creates the store on the server, downloads it and selects it. */
export function useCreateStore(): (values: StoreFormValues) => Promise<void> {
  const { api, syncClient } = useConnection();
  const selectStore = useSelectStore();
  // One id for every attempt, so a retry after a lost response creates no second store.
  const [storeId] = useState(useServices().random.createId);

  return async (values) => {
    await api.stores.create.mutate({ storeId, ...toStoreFields(values) });
    await syncClient.loop.syncAccount();
    selectStore(storeId);
  };
}
