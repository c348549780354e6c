import { isTradeIn, type QueryOutput } from '@phone-shop/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { DetailRow, RowGroup } from '../../ui';
import { DeviceSummaryRow, openDevice } from '../devices/device-row';
import { SaleRows } from '../sales/sale-rows';
import { SmsStatusRow } from '../sms/sms-status-row';
import { RelatedStoreRow } from '../transfers/related-store-row';

export type Transaction = QueryOutput<'transactions.get'>;

function CustomerRow({
  transaction: { kind, customerId, customerName },
}: {
  transaction: Transaction;
}): ReactNode {
  const { t } = useTranslation();
  const label =
    kind === 'sale' || kind === 'return'
      ? t('customers.parties.buyer')
      : t('customers.parties.seller');
  if (customerName === null) {
    return kind === 'sale' && <DetailRow label={label} value={t('sales.walkIn')} />;
  }
  return (
    <DetailRow
      label={label}
      value={customerName}
      hasChevron
      onPress={() => router.navigate(`/customers/${customerId}`)}
    />
  );
}

/** The device, the other party, the payments and the margin of a transaction. */
export function TransactionSummary({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { device, kind, saleId, paymentMethod, marginKurus, writeOffReason } = transaction;
  return (
    <RowGroup>
      <DeviceSummaryRow device={device} onPress={() => openDevice(device.id)} />
      <CustomerRow transaction={transaction} />
      <RelatedStoreRow transaction={transaction} />
      {kind === 'purchase' && <SmsStatusRow purchaseId={transaction.id} />}
      {kind === 'sale' && <SaleRows sale={transaction} />}
      {kind === 'return' && (
        <DetailRow label={t('sales.refund')} value={formatMoney(transaction.refundKurus)} />
      )}
      {paymentMethod !== null && (
        <DetailRow label={t('cash.paymentMethod')} value={t(`cash.methods.${paymentMethod}`)} />
      )}
      {writeOffReason !== null && (
        <DetailRow label={t('stock.reason')} value={t(`stock.reasons.${writeOffReason}`)} />
      )}
      {saleId !== null && (
        <DetailRow
          label={t(isTradeIn(transaction) ? 'sales.tradeInSale' : 'sales.returnedSale')}
          hasChevron
          onPress={() => router.push(`/transactions/${saleId}`)}
        />
      )}
      {marginKurus !== null && (
        <DetailRow
          label={t('devices.margin')}
          value={formatMoney(marginKurus)}
          valueColor={marginKurus < 0 ? 'danger' : 'success'}
        />
      )}
    </RowGroup>
  );
}
