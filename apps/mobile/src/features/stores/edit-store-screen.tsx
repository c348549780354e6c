import type { AccountStore } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../data';
import { NoPermissionState } from '../../feedback';
import { OnlineSubmitButton, useCloseSavedForm, useDiscardGuard } from '../../forms';
import { Screen, ScrollBody } from '../../ui';
import { StoreFormFields, toStoreFields, useStoreForm } from './store-form';
import { useRouteStore } from './store-selection';

function EditStoreForm({ store }: { store: AccountStore }): ReactNode {
  const { t } = useTranslation();
  const { api } = useConnection();
  const closeSavedForm = useCloseSavedForm();
  const form = useStoreForm(store, async (values) => {
    await api.stores.update.mutate({ storeId: store.id, ...toStoreFields(values) });
    closeSavedForm(t('common.saved'));
  });
  useDiscardGuard(form);
  return (
    <ScrollBody footer={<OnlineSubmitButton form={form} label={t('common.saveChanges')} />}>
      <StoreFormFields form={form} />
    </ScrollBody>
  );
}

export function EditStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useRouteStore();
  return (
    <Screen title={t('stores.editTitle')}>
      {store?.role === 'owner' ? (
        <EditStoreForm store={store} />
      ) : (
        <ScrollBody>
          <NoPermissionState />
        </ScrollBody>
      )}
    </Screen>
  );
}
