import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../forms';
import { Screen } from '../../ui';
import { NewCustomerForm, useNewCustomerForm } from './new-customer-form';

function showCustomer(customerId: string): void {
  router.replace(`/customers/${customerId}`);
}

export function NewCustomerScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useNewCustomerForm(showCustomer);
  useDiscardGuard(form);
  return (
    <Screen title={t('customers.new')}>
      <NewCustomerForm form={form} onSelectDuplicate={showCustomer} />
    </Screen>
  );
}
