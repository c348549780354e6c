import { router } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages, useLocalQuery } from '../../data';
import { PagedList, PermissionBoundary } from '../../feedback';
import { useFormat } from '../../i18n';
import { EmptyState, IconButton, SectionHeader, SkeletonBlock, TabScreen } from '../../ui';
import { PeriodSelector } from '../periods/period-selector';
import { usePeriod } from '../periods/use-period';
import { SyncBanner } from '../sync/sync-banner';
import { CashMovementRow } from './cash-movement-row';
import { CashTotalsCard } from './cash-totals-card';

function openNewEntry(): void {
  router.navigate('/cash/new');
}

function CashMovementList(): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatSignedMoney } = useFormat();
  const selection = usePeriod('week');
  const pages = useLocalPages('cash.list', { period: selection.period });
  const summary = useLocalQuery(
    'cash.summary',
    { period: selection.period },
    { keepsPreviousData: true },
  ).data;

  return (
    <PagedList
      pages={pages}
      header={
        <>
          <SyncBanner />
          <PeriodSelector selection={selection} />
          {summary ? <CashTotalsCard summary={summary} /> : <SkeletonBlock height={172} />}
        </>
      }
      getSectionKey={(movement) => movement.businessDate}
      renderSectionHeader={(date) => (
        <SectionHeader
          title={formatDay(date)}
          detail={summary?.byDate[date] && formatSignedMoney(summary.byDate[date].netKurus)}
        />
      )}
      renderRow={(movement) => <CashMovementRow movement={movement} />}
      emptyState={
        <EmptyState
          icon={WalletIcon}
          title={t('cash.emptyTitle')}
          message={t('cash.emptyMessage')}
          action={{ label: t('cash.addEntry'), onPress: openNewEntry }}
        />
      }
    />
  );
}

export function CashScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen
      title={t('common.tabs.cash')}
      headerAction={
        <IconButton
          icon={PlusIcon}
          variant="primary"
          label={t('cash.newEntry')}
          onPress={openNewEntry}
        />
      }
    >
      <PermissionBoundary permission="viewFinance">
        <CashMovementList />
      </PermissionBoundary>
    </TabScreen>
  );
}
