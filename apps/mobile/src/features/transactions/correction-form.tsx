import { getEditableFields, type MutationInput, type PaymentMethod } from '@phone-shop/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  FormField,
  FormMoneyField,
  FormNoteField,
  getChangedFields,
  moneyFieldSchema,
  noteFieldSchema,
  requiredMoneyFieldSchema,
  SubmitButton,
  toAmountText,
  toKurus,
  toNullableText,
  useAppForm,
  useDiscardGuard,
} from '../../forms';
import { Notice, RowGroup, ScrollBody } from '../../ui';
import { PaymentMethodControl } from '../cash/payment-method-control';
import { CustomerField } from '../customers/customer-field';
import { DeviceSummaryRow } from '../devices/device-row';
import type { Transaction } from './transaction-summary';

export type TransactionChanges = MutationInput<'transactions.update'>['changes'];

export interface CorrectionFormProps {
  transaction: Transaction;
  onSave: (changes: TransactionChanges) => Promise<void>;
}

interface FormValues {
  price: string;
  paymentMethod: PaymentMethod;
  customerId: string | null;
  note: string;
}

function toFields({ price, note, ...values }: FormValues): TransactionChanges {
  return { ...values, priceKurus: toKurus(price), note: toNullableText(note) };
}

/** Corrects any transaction except a sale. */
export function CorrectionForm({ transaction, onSave }: CorrectionFormProps): ReactNode {
  const { t } = useTranslation();
  const editableFields = getEditableFields(transaction);
  const [initialValues] = useState<FormValues>({
    price: toAmountText(transaction.priceKurus),
    paymentMethod: transaction.paymentMethod ?? 'cash',
    customerId: transaction.customerId,
    note: transaction.note ?? '',
  });
  const form = useAppForm({
    schema: object({
      price: transaction.priceKurus === null ? moneyFieldSchema : requiredMoneyFieldSchema,
      note: noteFieldSchema,
    }),
    defaultValues: initialValues,
    errorFields: { SELLER_REQUIRED: 'customerId' },
    onSubmit: (values) => onSave(getChangedFields(toFields(initialValues), toFields(values))),
  });
  useDiscardGuard(form);

  const { control } = form;
  return (
    <ScrollBody footer={<SubmitButton form={form} label={t('common.saveChanges')} />}>
      <RowGroup>
        <DeviceSummaryRow device={transaction.device} />
      </RowGroup>
      {editableFields.includes('priceKurus') && (
        <FormMoneyField
          control={control}
          name="price"
          label={t('purchases.price')}
          variant="display"
        />
      )}
      {editableFields.includes('paymentMethod') && (
        <FormField control={control} name="paymentMethod">
          {(field) => <PaymentMethodControl {...field} />}
        </FormField>
      )}
      {editableFields.includes('customerId') && (
        <FormField control={control} name="customerId">
          {(field) => <CustomerField party="seller" hint="" {...field} />}
        </FormField>
      )}
      <FormNoteField control={control} name="note" />
      <Notice tone="neutral" message={t('transactions.correctionNotice')} />
    </ScrollBody>
  );
}
