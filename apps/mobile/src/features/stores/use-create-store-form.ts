import { useState } from 'react';
import { useConnection } from '../../data';
import { useAppForm, type AppForm } from '../../forms';
import { useServices } from '../../services';
import { usePreference } from '../../state/app-stores';
import { storeFormSchema, toStoreFields, type StoreFormValues } from './store-form';

/** Saving creates the store on the server, downloads it and selects it. */
export function useCreateStoreForm(): AppForm<StoreFormValues> {
  const { api, syncClient } = useConnection();
  const [, selectStore] = usePreference('selectedStoreId');
  // One id for every attempt, so a retry after a lost response creates no second store.
  const [storeId] = useState(useServices().random.createId);

  return useAppForm({
    schema: storeFormSchema,
    defaultValues: { name: '', city: '', phone: '', taxNumber: '' },
    async onSubmit(values) {
      await api.stores.create.mutate({ storeId, ...toStoreFields(values) });
      await syncClient.loop.syncAccount();
      selectStore(storeId);
    },
  });
}
