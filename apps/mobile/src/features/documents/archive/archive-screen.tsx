import { getBusinessDate } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages } from '../../../data';
import { PagedList } from '../../../feedback';
import { joinDetails, useFormat } from '../../../i18n';
import { EmptyState, Screen, SectionHeader, Toolbar } from '../../../ui';
import { SyncBanner } from '../../sync/sync-banner';
import { DocumentRow } from '../document-row';
import { ArchiveFilters, type ArchiveFilter } from './archive-filters';

export function ArchiveScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { customerId, deviceId } = useLocalSearchParams<{
    customerId?: string;
    deviceId?: string;
  }>();
  const [filter, setFilter] = useState<ArchiveFilter>({ customerId, deviceId });
  const pages = useLocalPages('documents.list', filter);

  const emptyState = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon={SearchXIcon}
      tone="neutral"
      title={t('common.noResultsTitle')}
      message={t('documents.noResultsMessage')}
      action={{
        label: t('documents.clearFilters'),
        variant: 'secondary',
        onPress: () => setFilter({}),
      }}
    />
  ) : (
    <EmptyState
      icon={ArchiveIcon}
      title={t('documents.emptyTitle')}
      message={t('documents.emptyMessage')}
      action={{ label: t('documents.goToDevices'), onPress: () => router.dismissTo('/devices') }}
    />
  );
  return (
    <Screen title={t('documents.archiveTitle')}>
      <Toolbar>
        <ArchiveFilters value={filter} onChange={setFilter} />
        <SyncBanner />
      </Toolbar>
      <PagedList
        key={JSON.stringify(filter)}
        pages={pages}
        getSectionKey={(document) => getBusinessDate(document.createdAt)}
        renderSectionHeader={(date) => <SectionHeader title={formatDay(date)} />}
        renderRow={(document) => (
          <DocumentRow
            document={document}
            subtitle={joinDetails(document.customerName, document.deviceModelText)}
          />
        )}
        emptyState={emptyState}
      />
    </Screen>
  );
}
