import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages } from '../../data';
import { PagedList } from '../../feedback';
import { Screen } from '../../ui';
import { CustomerTransactionRow, NoTransactionsCard } from './customer-transaction-row';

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
