import type { ReactNode } from 'react';
import { useHasPermission, useLocalQuery, useRefresh } from '../../data';
import { ErrorState } from '../../feedback';
import { ScrollBody, TabScreen } from '../../ui';
import { NotificationBell } from '../notifications/notification-bell';
import { PeriodSelector } from '../periods/period-selector';
import { usePeriod } from '../periods/use-period';
import { StoreSwitcher } from '../stores/store-switcher';
import { SyncBanner } from '../sync/sync-banner';
import { FirstDeviceCard } from './first-device-card';
import { QuickActions } from './quick-actions';
import { RecentCash, RecentStock } from './recent-activity';
import { SummaryCards } from './summary-cards';

function PeriodSummary(): ReactNode {
  const selection = usePeriod('month');
  const summary = useLocalQuery(
    'dashboard.summary',
    { period: selection.period },
    { keepsPreviousData: true },
  );
  return (
    <>
      <PeriodSelector selection={selection} />
      {summary.error ? (
        <ErrorState error={summary.error} onRetry={summary.refetch} />
      ) : (
        <SummaryCards period={selection.period} summary={summary.data} />
      )}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const canViewFinance = useHasPermission('viewFinance');
  const refresh = useRefresh();
  return (
    <TabScreen title={<StoreSwitcher />} headerAction={<NotificationBell />}>
      <ScrollBody onRefresh={refresh}>
        <SyncBanner />
        <FirstDeviceCard />
        {canViewFinance && <PeriodSummary />}
        <QuickActions />
        {canViewFinance ? <RecentCash /> : <RecentStock />}
      </ScrollBody>
    </TabScreen>
  );
}
