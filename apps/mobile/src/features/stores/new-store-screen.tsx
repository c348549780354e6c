import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineSubmitButton, useDiscardGuard } from '../../forms';
import { Notice, Screen, ScrollBody } from '../../ui';
import { StoreFormFields, useStoreForm } from './store-form';
import { useCreateStore } from './use-create-store';

export function NewStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const createStore = useCreateStore();
  const form = useStoreForm(null, async (values) => {
    await createStore(values);
    router.dismissTo('/');
  });
  useDiscardGuard(form);
  return (
    <Screen title={t('stores.newTitle')}>
      <ScrollBody footer={<OnlineSubmitButton form={form} label={t('stores.create')} />}>
        <Notice message={t('stores.newMessage')} />
        <StoreFormFields form={form} />
      </ScrollBody>
    </Screen>
  );
}
