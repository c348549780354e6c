import type { PaymentMethod } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useLocalQuery, useRunMutation } from '../../data';
import { QueryBoundary } from '../../feedback';
import {
  AmountSubmitButton,
  FormField,
  FormMoneyField,
  requiredMoneyFieldSchema,
  toAmountText,
  toKurus,
  useAppForm,
  useDiscardGuard,
} from '../../forms';
import { useFormat } from '../../i18n';
import { useServices } from '../../services';
import { Avatar, DetailRow, ListRow, RowGroup, Screen, ScrollBody, useShowToast } from '../../ui';
import { PaymentMethodControl } from '../cash/payment-method-control';
import { DeviceSummaryRow } from '../devices/device-row';
import type { Transaction } from '../transactions/transaction-summary';

const schema = object({ amount: requiredMoneyFieldSchema });

function CollectPaymentForm({ sale }: { sale: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { random } = useServices();
  const runMutation = useRunMutation();
  const showToast = useShowToast();
  const openKurus = sale.receivable?.openKurus ?? 0;
  const form = useAppForm<{ amount: string; paymentMethod: PaymentMethod }>({
    schema,
    defaultValues: { amount: toAmountText(openKurus), paymentMethod: 'cash' },
    errorFields: { PAYMENT_EXCEEDS_BALANCE: 'amount' },
    async onSubmit({ amount, paymentMethod }) {
      await runMutation('payments.add', {
        paymentId: random.createId(),
        saleId: sale.id,
        amountKurus: toKurus(amount),
        paymentMethod,
      });
      showToast({ message: t('receivables.collected') });
      router.back();
    },
  });
  useDiscardGuard(form);

  return (
    <ScrollBody
      footer={
        <AmountSubmitButton
          form={form}
          amountName="amount"
          label={t('receivables.collect')}
          getAmountLabel={(amount) => t('receivables.collectAmount', { amount })}
        />
      }
    >
      <RowGroup>
        {sale.customerName !== null && (
          <ListRow
            leading={<Avatar name={sale.customerName} size={44} />}
            title={sale.customerName}
            hasChevron
            onPress={() => router.navigate(`/customers/${sale.customerId}`)}
          />
        )}
        <DeviceSummaryRow
          device={sale.device}
          onPress={() => router.navigate(`/transactions/${sale.id}`)}
        />
        <DetailRow label={t('receivables.stillOwed')} value={formatMoney(openKurus)} />
      </RowGroup>
      <FormMoneyField
        control={form.control}
        name="amount"
        label={t('cash.amount')}
        variant="display"
      />
      <FormField control={form.control} name="paymentMethod">
        {(field) => <PaymentMethodControl {...field} />}
      </FormField>
    </ScrollBody>
  );
}

export function CollectPaymentScreen(): ReactNode {
  const { t } = useTranslation();
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useLocalQuery('transactions.get', { transactionId });
  return (
    <Screen title={t('receivables.collect')}>
      <QueryBoundary query={query}>{(sale) => <CollectPaymentForm sale={sale} />}</QueryBoundary>
    </Screen>
  );
}
