import { calculateRefundKurus, type PaymentMethod } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useLocalQuery, useRunMutation } from '../../data';
import { QueryBoundary } from '../../feedback';
import {
  FormField,
  FormNoteField,
  noteFieldSchema,
  SubmitButton,
  toNullableText,
  useAppForm,
  useDiscardGuard,
} from '../../forms';
import { useFormat } from '../../i18n';
import { useServices } from '../../services';
import { Card, DetailRow, Notice, RowGroup, Screen, ScrollBody, useShowToast } from '../../ui';
import { HeadlineAmount } from '../cash/headline-amount';
import { PaymentMethodControl } from '../cash/payment-method-control';
import { DeviceSummaryRow } from '../devices/device-row';
import type { Transaction } from '../transactions/transaction-summary';

const schema = object({ note: noteFieldSchema });

function ReturnForm({ initialSale }: { initialSale: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { random } = useServices();
  const runMutation = useRunMutation();
  const showToast = useShowToast();
  const [sale] = useState(initialSale);
  const priceKurus = sale.priceKurus ?? 0;
  const refundKurus = calculateRefundKurus(priceKurus, sale.receivable?.openKurus ?? 0);
  const form = useAppForm<{ paymentMethod: PaymentMethod; note: string }>({
    schema,
    defaultValues: { paymentMethod: sale.payments[0]?.paymentMethod ?? 'cash', note: '' },
    async onSubmit({ paymentMethod, note }) {
      await runMutation('devices.return', {
        returnId: random.createId(),
        deviceId: sale.deviceId,
        expectedSaleId: sale.id,
        expectedRefundKurus: refundKurus,
        paymentMethod,
        note: toNullableText(note),
      });
      showToast({ message: t('sales.returnSaved') });
      router.back();
    },
  });
  useDiscardGuard(form);

  return (
    <ScrollBody
      footer={
        <SubmitButton
          form={form}
          label={
            refundKurus > 0
              ? t('sales.refundAmount', { amount: formatMoney(refundKurus) })
              : t('sales.takeReturn')
          }
        />
      }
    >
      <RowGroup>
        <DeviceSummaryRow device={sale.device} />
        <DetailRow label={t('sales.price')} value={formatMoney(priceKurus)} />
        {refundKurus < priceKurus && (
          <DetailRow
            label={t('sales.cancelledCredit')}
            value={formatMoney(refundKurus - priceKurus)}
          />
        )}
      </RowGroup>
      <Card>
        <HeadlineAmount label={t('sales.refund')} amountKurus={refundKurus} />
      </Card>
      {refundKurus > 0 && (
        <FormField control={form.control} name="paymentMethod">
          {(field) => <PaymentMethodControl {...field} />}
        </FormField>
      )}
      <FormNoteField
        control={form.control}
        name="note"
        placeholder={t('sales.returnNotePlaceholder')}
      />
      <Notice tone="neutral" message={t('sales.returnNotice')} />
      {sale.tradeIn && (
        <Notice
          tone="caution"
          message={t('sales.returnTradeInNotice', { modelText: sale.tradeIn.modelText })}
        />
      )}
    </ScrollBody>
  );
}

export function ReturnScreen(): ReactNode {
  const { t } = useTranslation();
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useLocalQuery('transactions.get', { transactionId });
  return (
    <Screen title={t('transactions.kinds.return')}>
      <QueryBoundary query={query}>{(sale) => <ReturnForm initialSale={sale} />}</QueryBoundary>
    </Screen>
  );
}
