import type { AccountStore } from '@phone-shop/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../data';
import { NoPermissionState } from '../../feedback';
import { useDiscardGuard } from '../../forms';
import { Screen, ScrollBody, useShowToast } from '../../ui';
import { OnlineSubmitButton } from '../settings/online-actions';
import { StoreFormFields, toStoreFields, useStoreForm } from './store-form';
import { useRouteStore } from './store-selection';

function EditStoreForm({ store }: { store: AccountStore }): ReactNode {
  const { t } = useTranslation();
  const { api } = useConnection();
  const showToast = useShowToast();
  const form = useStoreForm(store, async (values) => {
    await api.stores.update.mutate({ storeId: store.id, ...toStoreFields(values) });
    showToast({ message: t('common.saved') });
    router.back();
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
