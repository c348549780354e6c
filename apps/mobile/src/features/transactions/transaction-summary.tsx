import type { QueryOutput } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { DetailRow, RowGroup } from '../../ui';
import { DeviceSummaryRow, openDevice } from '../devices/device-row';
import { SmsStatusRow } from '../sms/sms-status-row';

export type Transaction = QueryOutput<'transactions.get'>;

/** The device, the other party, the payments and the margin of a transaction. */
export function TransactionSummary({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { device, kind, customerName, paymentMethod, payments, marginKurus } = transaction;
  return (
    <RowGroup>
      <DeviceSummaryRow device={device} onPress={() => openDevice(device.id)} />
      {kind === 'sale' && (
        <DetailRow label={t('customers.parties.buyer')} value={customerName ?? t('sales.walkIn')} />
      )}
      {kind === 'purchase' && customerName !== null && (
        <DetailRow label={t('customers.parties.seller')} value={customerName} />
      )}
      {kind === 'purchase' && <SmsStatusRow purchaseId={transaction.id} />}
      {paymentMethod !== null && (
        <DetailRow label={t('cash.paymentMethod')} value={t(`cash.methods.${paymentMethod}`)} />
      )}
      {payments.map((payment, index) => (
        <DetailRow
          key={index}
          label={t(`cash.methods.${payment.paymentMethod}`)}
          value={formatMoney(payment.amountKurus)}
        />
      ))}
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
