import type { Period } from '@phone-shop/domain';
import { router } from 'expo-router';
import ChartIcon from 'lucide-react-native/icons/chart-no-axes-combined';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery, useRefresh } from '../../data';
import { ErrorState, PermissionBoundary } from '../../feedback';
import { useToday } from '../../state/use-today';
import { EmptyState, ListSkeleton, Screen, ScrollBody, SkeletonBlock } from '../../ui';
import { PeriodSelector } from '../periods/period-selector';
import { SyncBanner } from '../sync/sync-banner';
import { BestModels } from './best-models';
import { ProfitBreakdown } from './profit-breakdown';
import { ProfitCard } from './profit-card';
import { StockAge, StockValue } from './stock-sections';
import { useRoutePeriod } from './use-route-period';

function InsightSections({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const summary = useLocalQuery('insights.getSummary', { period }, { keepsPreviousData: true });
  const models = useLocalQuery('insights.getBestModels', { period }, { keepsPreviousData: true });
  const stock = useLocalQuery('insights.getStock', { today }, { keepsPreviousData: true });

  const failedQuery = [summary, models, stock].find(({ error }) => error);
  if (failedQuery?.error) {
    return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
  }
  if (!summary.data || !models.data || !stock.data) {
    return (
      <>
        <SkeletonBlock height={290} />
        <ListSkeleton rowCount={4} />
      </>
    );
  }

  const hasRecords = Object.keys(summary.data.profitByDate).length > 0;
  const hasStock = stock.data.deviceCount > 0;
  if (!hasRecords && !hasStock) {
    return (
      <EmptyState
        icon={ChartIcon}
        title={t('insights.emptyTitle')}
        message={t('insights.emptyMessage')}
        action={{
          label: t('devices.buyDevice'),
          onPress: () => router.navigate('/devices/identify'),
        }}
      />
    );
  }
  return (
    <>
      <ProfitCard summary={summary.data} />
      {summary.data.lines.length > 0 && <ProfitBreakdown summary={summary.data} />}
      {models.data.byDaysToSell.length > 0 && <BestModels rankings={models.data} />}
      {hasStock && <StockValue stock={stock.data} />}
      {hasStock && <StockAge stock={stock.data} />}
    </>
  );
}

function InsightsBody(): ReactNode {
  const refresh = useRefresh();
  const selection = useRoutePeriod();
  return (
    <ScrollBody onRefresh={refresh}>
      <SyncBanner />
      <PeriodSelector selection={selection} />
      <InsightSections period={selection.period} />
    </ScrollBody>
  );
}

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('insights.title')}>
      <PermissionBoundary permission="viewFinance">
        <InsightsBody />
      </PermissionBoundary>
    </Screen>
  );
}
