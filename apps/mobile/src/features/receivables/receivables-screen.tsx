import { router } from 'expo-router';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useLocalQuery, useRefresh } from '../../data';
import { QueryBoundary } from '../../feedback';
import { useToday } from '../../state/use-today';
import { CardList, EmptyState, ListSkeleton, Screen } from '../../ui';
import { ReceivableRow } from './receivable-row';
import { ReceivableTotals } from './receivable-totals';

export function ReceivablesScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const refresh = useRefresh();
  const canViewFinance = useHasPermission('viewFinance');
  const query = useLocalQuery('receivables.list', {});
  const emptyState = (
    <EmptyState
      icon={HandCoinsIcon}
      title={t('receivables.emptyTitle')}
      message={t('receivables.emptyMessage')}
      action={{
        label: t('devices.sellDevice'),
        variant: 'secondary',
        onPress: () => router.navigate('/devices/sell'),
      }}
    />
  );
  return (
    <Screen title={t('receivables.title')}>
      <QueryBoundary query={query} skeleton={<ListSkeleton />}>
        {(receivables) => (
          <CardList
            items={receivables}
            header={
              canViewFinance &&
              receivables.length > 0 && <ReceivableTotals receivables={receivables} today={today} />
            }
            renderRow={(receivable) => (
              <ReceivableRow receivable={receivable} today={today} showsCustomer />
            )}
            emptyState={emptyState}
            onRefresh={refresh}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
