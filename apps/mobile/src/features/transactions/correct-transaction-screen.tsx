import type { PaymentMethod } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useLocalQuery, useRunMutation } from '../../data';
import { PermissionBoundary, QueryBoundary } from '../../feedback';
import {
  FormField,
  FormMoneyField,
  FormNoteField,
  getChangedFields,
  moneyFieldSchema,
  noteFieldSchema,
  requiredMoneyFieldSchema,
  SubmitButton,
  toKurus,
  toNullableText,
  useAppForm,
  useDiscardGuard,
} from '../../forms';
import { useFormat } from '../../i18n';
import { Notice, RowGroup, Screen, ScrollBody, useShowToast } from '../../ui';
import { PaymentMethodControl } from '../cash/payment-method-control';
import { CustomerField } from '../customers/customer-field';
import { DeviceSummaryRow } from '../devices/device-row';
import type { Transaction } from './transaction-summary';

interface FormValues {
  price: string;
  paymentMethod: PaymentMethod;
  customerId: string | null;
  note: string;
}

function toFields({ price, note, ...values }: FormValues): {
  priceKurus: number;
  paymentMethod: PaymentMethod;
  customerId: string | null;
  note: string | null;
} {
  return { ...values, priceKurus: toKurus(price), note: toNullableText(note) };
}

function CorrectionForm({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const runMutation = useRunMutation();
  const showToast = useShowToast();
  const isSale = transaction.kind === 'sale';
  const [initialValues] = useState<FormValues>({
    price: formatAmount(transaction.priceKurus),
    paymentMethod: transaction.paymentMethod ?? transaction.payments[0]?.paymentMethod ?? 'cash',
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
    async onSubmit(values) {
      const changes = getChangedFields(toFields(initialValues), toFields(values));
      const payments = [
        { paymentMethod: values.paymentMethod, amountKurus: toKurus(values.price) },
      ];
      await runMutation('transactions.update', {
        transactionId: transaction.id,
        changes: isSale ? { ...changes, paymentMethod: undefined, payments } : changes,
      });
      showToast({ message: t('common.saved') });
      router.back();
    },
  });
  useDiscardGuard(form);

  const { control } = form;
  return (
    <ScrollBody footer={<SubmitButton form={form} label={t('common.saveChanges')} />}>
      <RowGroup>
        <DeviceSummaryRow device={transaction.device} />
      </RowGroup>
      <FormMoneyField
        control={control}
        name="price"
        label={isSale ? t('sales.price') : t('purchases.price')}
        variant="display"
      />
      <FormField control={control} name="paymentMethod">
        {(field) => <PaymentMethodControl {...field} />}
      </FormField>
      <FormField control={control} name="customerId">
        {(field) => <CustomerField party={isSale ? 'buyer' : 'seller'} hint="" {...field} />}
      </FormField>
      <FormNoteField control={control} name="note" />
      <Notice tone="neutral" message={t('transactions.correctionNotice')} />
    </ScrollBody>
  );
}

export function CorrectTransactionScreen(): ReactNode {
  const { t } = useTranslation();
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useLocalQuery('transactions.get', { transactionId });
  return (
    <Screen title={t('transactions.correct')}>
      <PermissionBoundary permission="editPrices">
        <QueryBoundary query={query}>
          {(transaction) => <CorrectionForm transaction={transaction} />}
        </QueryBoundary>
      </PermissionBoundary>
    </Screen>
  );
}
