import { formatPhoneNumber, type Customer } from '@phone-shop/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery, useRunMutation } from '../../data';
import { QueryBoundary } from '../../feedback';
import {
  getChangedFields,
  SubmitButton,
  useAppForm,
  useCloseSavedForm,
  useDiscardGuard,
} from '../../forms';
import { Screen, ScrollBody } from '../../ui';
import {
  CustomerFormFields,
  customerFormSchema,
  toCustomerFields,
  type CustomerFormValues,
} from './customer-form';
import { useConfirmDuplicate } from './use-confirm-duplicate';

function toFormValues({ fullName, phone, nationalId, note }: Customer): CustomerFormValues {
  return {
    fullName,
    phone: formatPhoneNumber(phone ?? ''),
    nationalId: nationalId ?? '',
    note: note ?? '',
  };
}

function EditCustomerForm({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const confirmDuplicate = useConfirmDuplicate();
  const closeSavedForm = useCloseSavedForm();
  // Kept from the first render, so that a change synced from another phone is not overwritten.
  const [initialValues] = useState(toFormValues(customer));
  const form = useAppForm({
    schema: customerFormSchema,
    defaultValues: initialValues,
    async onSubmit(values) {
      const changes = getChangedFields(toCustomerFields(initialValues), toCustomerFields(values));
      const { phone, nationalId } = changes;
      if (!(await confirmDuplicate({ phone, nationalId, excludedCustomerId: customer.id }))) {
        return false;
      }
      if (Object.keys(changes).length > 0) {
        await runMutation('customers.update', { customerId: customer.id, changes });
      }
      closeSavedForm(t('common.saved'));
      return true;
    },
  });
  useDiscardGuard(form);

  return (
    <ScrollBody footer={<SubmitButton form={form} label={t('common.saveChanges')} />}>
      <CustomerFormFields
        form={form}
        maskedNationalId={customer.nationalId === null ? customer.maskedNationalId : null}
      />
    </ScrollBody>
  );
}

export function EditCustomerScreen(): ReactNode {
  const { t } = useTranslation();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const query = useLocalQuery('customers.get', { customerId });
  return (
    <Screen title={t('customers.edit')}>
      <QueryBoundary query={query}>
        {(customer) =>
          customer.isErased ? (
            <Redirect href={`/customers/${customerId}`} />
          ) : (
            <EditCustomerForm customer={customer} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
