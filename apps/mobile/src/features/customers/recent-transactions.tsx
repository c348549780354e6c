import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { ErrorState } from '../../feedback';
import { ListSkeleton, RowGroup, Section } from '../../ui';
import { CustomerTransactionRow, NoTransactionsCard } from './customer-transaction-row';

const RECENT_TRANSACTION_COUNT = 5;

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
