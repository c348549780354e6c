import type { Period } from '@phone-shop/domain';
import { useQueries } from '@tanstack/react-query';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalQueryOptions, useConnection, useCurrentStore, useSyncState } from '../../data';
import { ErrorState } from '../../feedback';
import { joinDetails, useFormat } from '../../i18n';
import { IconCircle, ListRow, Notice, RowGroup, Section } from '../../ui';
import { useOwnedStores, useSelectStore } from '../stores/store-selection';
import { AllStoresQuickActions } from './quick-actions';
import { sumSummaries } from './sum-summaries';
import { SummaryCards } from './summary-cards';

export function AllStoresDashboard({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormat();
  const { syncClient } = useConnection();
  const currentStoreId = useCurrentStore().id;
  const selectStore = useSelectStore();
  const ownedStores = useOwnedStores();
  const memberships = useSyncState((state) => state.memberships);
  const loadedStores = ownedStores.filter(({ id }) => memberships[id]?.role === 'owner');

  const queries = useQueries({
    queries: loadedStores.map(({ id }) =>
      getLocalQueryOptions(syncClient, id, 'dashboard.summary', { period }),
    ),
  });
  const failedQuery = queries.find(({ error }) => error);
  if (failedQuery) {
    return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
  }
  const summaries = queries.flatMap(({ data }) => data ?? []);
  const total = summaries.length === queries.length ? sumSummaries(summaries) : undefined;

  return (
    <>
      {loadedStores.length < ownedStores.length && (
        <Notice tone="caution" message={t('home.storesMissing')} />
      )}
      <SummaryCards period={period} summary={total} />
      <AllStoresQuickActions />
      <Section title={t('home.netCashByStore')}>
        <RowGroup>
          {loadedStores.map(({ id, name, city }, index) => {
            const summary = queries[index]?.data;
            return (
              <ListRow
                key={id}
                leading={<IconCircle icon={StoreIcon} tone="accent" />}
                title={name}
                subtitle={joinDetails(city, id === currentStoreId && t('stores.current'))}
                value={summary && formatSignedMoney(summary.netKurus)}
                onPress={() => selectStore(id)}
              />
            );
          })}
        </RowGroup>
      </Section>
    </>
  );
}
