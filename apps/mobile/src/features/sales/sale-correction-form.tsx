import type { Settlement } from '@phone-shop/domain';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormMoneyField,
  getChangedFields,
  requiredMoneyFieldSchema,
  SubmitButton,
  toKurus,
  toNullableText,
  useAppForm,
  useDiscardGuard,
} from '../../forms';
import { Notice, RowGroup, ScrollBody } from '../../ui';
import { DeviceSummaryRow } from '../devices/device-row';
import type { CorrectionFormProps } from '../transactions/correction-form';
import type { Transaction } from '../transactions/transaction-summary';
import { BuyerFields, PaymentFields } from './settlement-fields';
import {
  settlementFormSchema,
  toSettlement,
  toSettlementValues,
  type SettlementValues,
} from './settlement-values';

function toInitialValues(sale: Transaction): SettlementValues {
  const values = toSettlementValues({
    ...sale,
    priceKurus: sale.priceKurus ?? undefined,
    tradeInKurus: sale.tradeIn?.priceKurus ?? undefined,
  });
  return { ...values, paymentMethod: sale.tradeIn?.paymentMethod ?? values.paymentMethod };
}

function toSaleFields(values: SettlementValues): {
  settlement: Settlement;
  customerId: string | null;
  note: string | null;
} {
  return {
    settlement: {
      ...toSettlement(values),
      tradeInKurus: toKurus(values.tradeInPrice) || undefined,
    },
    customerId: values.customerId,
    note: toNullableText(values.note),
  };
}

export function SaleCorrectionForm({ transaction, onSave }: CorrectionFormProps): ReactNode {
  const { t } = useTranslation();
  const [initialValues] = useState(() => toInitialValues(transaction));
  const form = useAppForm({
    schema: transaction.tradeIn
      ? settlementFormSchema.shape({ tradeInPrice: requiredMoneyFieldSchema })
      : settlementFormSchema,
    defaultValues: initialValues,
    onSubmit: (values) =>
      onSave(getChangedFields(toSaleFields(initialValues), toSaleFields(values))),
  });
  useDiscardGuard(form);

  return (
    <FormProvider {...form}>
      <ScrollBody footer={<SubmitButton form={form} label={t('common.saveChanges')} />}>
        <RowGroup>
          <DeviceSummaryRow device={transaction.device} />
        </RowGroup>
        <FormMoneyField
          control={form.control}
          name="price"
          label={t('sales.price')}
          variant="display"
        />
        {transaction.tradeIn && (
          <FormMoneyField
            control={form.control}
            name="tradeInPrice"
            label={t('sales.tradeInValue')}
            hint={transaction.tradeIn.modelText}
          />
        )}
        <PaymentFields />
        <BuyerFields />
        <Notice tone="neutral" message={t('transactions.correctionNotice')} />
      </ScrollBody>
    </FormProvider>
  );
}
