import { getBusinessDate } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages, useLocalQuery, type PageItem } from '../../data';
import { ErrorState, PagedList } from '../../feedback';
import { joinDetails, useFormat } from '../../i18n';
import { IconCircle, ListRow, ListSkeleton, RowGroup, Screen, Section } from '../../ui';
import { formatDeviceSubtitle } from '../devices/device-text';
import { TransactionIcon } from '../transactions/transaction-row';

const RECENT_TRANSACTION_COUNT = 5;

function CustomerTransactionRow({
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

function NoTransactionsCard(): ReactNode {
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

export function RecentTransactions({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery('customers.listTransactions', {
    customerId,
    limit: RECENT_TRANSACTION_COUNT,
  });
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <ListSkeleton />;
  }

  const { items, nextCursor } = query.data;
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => router.navigate(`/customers/${customerId}/transactions`),
  };
  return (
    <Section title={t('customers.transactions')} action={nextCursor ? seeAllAction : undefined}>
      {items.length === 0 ? (
        <NoTransactionsCard />
      ) : (
        <RowGroup>
          {items.map((transaction) => (
            <CustomerTransactionRow key={transaction.id} transaction={transaction} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function CustomerTransactionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const pages = useLocalPages('customers.listTransactions', { customerId });
  return (
    <Screen title={t('customers.transactions')}>
      <PagedList
        pages={pages}
        renderRow={(transaction) => <CustomerTransactionRow transaction={transaction} />}
        emptyState={<NoTransactionsCard />}
      />
    </Screen>
  );
}
