import { calculateBalanceKurus } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../i18n';
import { DetailRow } from '../../ui';
import { openDevice } from '../devices/device-row';
import type { Transaction } from '../transactions/transaction-summary';

/** The accessories, trade-in, payments and credit of a saved sale. */
export function SaleRows({ sale }: { sale: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { accessories, tradeIn, payments, receivable } = sale;
  const balanceKurus = calculateBalanceKurus({
    priceKurus: sale.priceKurus ?? 0,
    accessories,
    tradeInKurus: tradeIn?.priceKurus ?? 0,
  });
  return (
    <>
      {accessories.map(({ name, quantity, unitPriceKurus }, index) => (
        <DetailRow
          key={index}
          label={`${quantity} × ${name}`}
          value={unitPriceKurus === null ? t('sales.gift') : formatMoney(quantity * unitPriceKurus)}
        />
      ))}
      {tradeIn && (
        <DetailRow
          label={joinDetails(t('sales.tradeIn'), tradeIn.modelText)}
          value={tradeIn.priceKurus === null ? undefined : formatMoney(tradeIn.priceKurus)}
          hasChevron
          onPress={() => openDevice(tradeIn.deviceId)}
        />
      )}
      {payments.map(({ paymentMethod, amountKurus }, index) => (
        <DetailRow
          key={index}
          label={t(`cash.methods.${paymentMethod}`)}
          value={formatMoney(amountKurus)}
        />
      ))}
      {balanceKurus < 0 && (
        <DetailRow label={t('sales.paidToCustomer')} value={formatMoney(-balanceKurus)} />
      )}
      {receivable && (
        <DetailRow label={t('receivables.title')} value={formatMoney(receivable.amountKurus)} />
      )}
    </>
  );
}
