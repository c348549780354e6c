import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages, useLocalQuery } from '../../data';
import { ErrorState, PagedList } from '../../feedback';
import { Card, EmptyState, SectionHeader, TabScreen } from '../../ui';
import { CameraPermissionPrompt } from '../scanner/camera-permission-prompt';
import { usePermissionStatus } from '../scanner/use-permission-status';
import { SyncBanner } from '../sync/sync-banner';
import { ActiveCountCard } from './active-count-card';
import { FinishedCountRow } from './finished-count-row';
import { StartCountCard } from './start-count-card';

function CameraPermissionCard(): ReactNode {
  const { status, requestPermission } = usePermissionStatus('camera');
  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Card style={{ padding: 0 }}>
      <CameraPermissionPrompt status={status} onRequest={requestPermission} />
    </Card>
  );
}

function CurrentCountCard(): ReactNode {
  const { data: count, error, refetch } = useLocalQuery('counts.getActive', {});
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (count === undefined) {
    return null;
  }
  return count ? <ActiveCountCard count={count} /> : <StartCountCard />;
}

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = useLocalPages('counts.list', {});
  return (
    <TabScreen title={t('common.tabs.scan')}>
      <PagedList
        pages={pages}
        header={
          <>
            <SyncBanner />
            <CameraPermissionCard />
            <CurrentCountCard />
          </>
        }
        renderSectionHeader={() => <SectionHeader title={t('counts.earlierCounts')} />}
        renderRow={(count) => <FinishedCountRow count={count} />}
        emptyState={
          <EmptyState
            icon={ClipboardListIcon}
            tone="neutral"
            title={t('counts.noCountsTitle')}
            message={t('counts.noCountsMessage')}
          />
        }
      />
    </TabScreen>
  );
}
