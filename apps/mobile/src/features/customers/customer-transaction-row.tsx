import { getBusinessDate } from '@phone-shop/domain';
import { router } from 'expo-router';
import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PageItem } from '../../data';
import { joinDetails, useFormat } from '../../i18n';
import { IconCircle, ListRow, RowGroup } from '../../ui';
import { formatDeviceSubtitle } from '../devices/device-text';
import { TransactionIcon } from '../transactions/transaction-row';

export function CustomerTransactionRow({
  transaction,
}: {
  transaction: PageItem<'customers.listTransactions'>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormat();
  const { id, kind, modelText, imei, serial, priceKurus, createdAt, version } = transaction;
  return (
    <ListRow
      leading={<TransactionIcon kind={kind} />}
      title={modelText}
      subtitle={joinDetails(
        t(`transactions.kinds.${kind}`),
        formatDeviceSubtitle({ imei, serial, storageGb: null }),
      )}
      value={priceKurus === null ? null : formatMoney(priceKurus)}
      caption={formatDay(getBusinessDate(createdAt))}
      isPending={version === null}
      onPress={() => router.navigate(`/transactions/${id}`)}
    />
  );
}

export function NoTransactionsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon={HistoryIcon} />}
        title={t('customers.noTransactionsTitle')}
        subtitle={t('customers.noTransactionsMessage')}
      />
    </RowGroup>
  );
}
