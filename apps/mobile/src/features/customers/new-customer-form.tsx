import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocalQuery, useRunMutation } from '../../data';
import { SubmitButton, useAppForm, type AppForm } from '../../forms';
import { useServices } from '../../services';
import { Notice, RowGroup, ScrollBody, Text } from '../../ui';
import {
  CustomerFormFields,
  customerFormSchema,
  toCustomerFields,
  type CustomerFormValues,
} from './customer-form';
import { CustomerRow } from './customer-row';
import { useConfirmDuplicate } from './use-confirm-duplicate';

export function useNewCustomerForm(
  onCreated: (customerId: string) => void,
): AppForm<CustomerFormValues> {
  const { random } = useServices();
  const runMutation = useRunMutation();
  const confirmDuplicate = useConfirmDuplicate();
  return useAppForm({
    schema: customerFormSchema,
    defaultValues: { fullName: '', phone: '', nationalId: '', note: '' },
    async onSubmit(values) {
      if (!(await confirmDuplicate({ phone: values.phone, nationalId: values.nationalId }))) {
        return false;
      }
      const { customerId } = await runMutation('customers.create', {
        customerId: random.createId(),
        ...toCustomerFields(values),
      });
      onCreated(customerId);
      return true;
    },
  });
}

interface NewCustomerFormProps {
  form: AppForm<CustomerFormValues>;
  onSelectDuplicate: (customerId: string) => void;
}

function DuplicateSuggestion({ form, onSelectDuplicate }: NewCustomerFormProps): ReactNode {
  const { t } = useTranslation();
  const [phone, nationalId] = useWatch({ control: form.control, name: ['phone', 'nationalId'] });
  const duplicate = useLocalQuery(
    'customers.findDuplicate',
    { phone, nationalId },
    { keepsPreviousData: true },
  ).data;
  const { isSubmitting } = useFormState({ control: form.control });
  // Once the form is saved, the match is the new customer itself.
  if (!duplicate || isSubmitting || form.isSaved()) {
    return null;
  }
  return (
    <>
      <Notice
        tone="caution"
        icon={TriangleAlertIcon}
        message={t(`customers.duplicateTitles.${duplicate.matchedField}`)}
      />
      <RowGroup>
        <CustomerRow
          customer={duplicate}
          trailing={
            <Text variant="bodyStrong" color="accent">
              {t('common.choose')}
            </Text>
          }
          onPress={() => onSelectDuplicate(duplicate.id)}
        />
      </RowGroup>
    </>
  );
}

export function NewCustomerForm({ form, onSelectDuplicate }: NewCustomerFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody footer={<SubmitButton form={form} label={t('customers.save')} />}>
      <CustomerFormFields
        form={form}
        duplicateSuggestion={
          <DuplicateSuggestion form={form} onSelectDuplicate={onSelectDuplicate} />
        }
      />
    </ScrollBody>
  );
}
