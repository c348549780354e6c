import type { Period } from '@phone-shop/domain';
import { useState, type ReactNode } from 'react';
import { useCurrentStore, useHasPermission, useLocalQuery, useRefresh } from '../../data';
import { ErrorState } from '../../feedback';
import { RowGroup, ScrollBody, TabScreen } from '../../ui';
import { InvitationNotice } from '../employees/invitation-notice';
import { InsightsLink } from '../insights/insights-link';
import { NotificationBell } from '../notifications/notification-bell';
import { PeriodSelector } from '../periods/period-selector';
import { usePeriod } from '../periods/use-period';
import { ReceivablesLink } from '../receivables/receivables-link';
import { useShowsAllStores } from '../stores/store-selection';
import { StoreSwitcher } from '../stores/store-switcher';
import { SyncBanner } from '../sync/sync-banner';
import { AllStoresDashboard } from './all-stores-dashboard';
import { FirstDeviceCard } from './first-device-card';
import { QuickActions } from './quick-actions';
import { RecentCash, RecentStock } from './recent-activity';
import { SummaryCards } from './summary-cards';

function StoreSummary({ period }: { period: Period }): ReactNode {
  const summary = useLocalQuery('dashboard.summary', { period }, { keepsPreviousData: true });
  // While `period` loads, the previous amounts stay labelled with their own period.
  const [loadedPeriod, setLoadedPeriod] = useState(period);
  if (!summary.isPlaceholderData && loadedPeriod !== period) {
    setLoadedPeriod(period);
  }
  if (summary.error) {
    return <ErrorState error={summary.error} onRetry={summary.refetch} />;
  }
  return <SummaryCards period={loadedPeriod} summary={summary.data} />;
}

function Dashboard(): ReactNode {
  const storeId = useCurrentStore().id;
  const canViewFinance = useHasPermission('viewFinance');
  const showsAllStores = useShowsAllStores();
  const selection = usePeriod('month');

  if (showsAllStores) {
    return (
      <>
        <PeriodSelector selection={selection} />
        <AllStoresDashboard period={selection.period} />
      </>
    );
  }
  return (
    <>
      <FirstDeviceCard />
      {canViewFinance && (
        <>
          <PeriodSelector selection={selection} />
          <StoreSummary key={storeId} period={selection.period} />
        </>
      )}
      <QuickActions />
      {canViewFinance && (
        <RowGroup>
          <InsightsLink key={storeId} period={selection.period} />
          <ReceivablesLink />
        </RowGroup>
      )}
      {canViewFinance ? <RecentCash /> : <RecentStock />}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const refresh = useRefresh();
  return (
    <TabScreen title={<StoreSwitcher />} headerAction={<NotificationBell />}>
      <ScrollBody onRefresh={refresh}>
        <SyncBanner />
        <InvitationNotice />
        <Dashboard />
      </ScrollBody>
    </TabScreen>
  );
}
