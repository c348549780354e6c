import { router } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import PrinterIcon from 'lucide-react-native/icons/printer';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import TagIcon from 'lucide-react-native/icons/tag';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages, useLocalQuery } from '../../data';
import { PagedList } from '../../feedback';
import { useFormat } from '../../i18n';
import { useToday } from '../../state/use-today';
import {
  ChipGroup,
  EmptyState,
  IconButton,
  NoResultsState,
  TabScreen,
  Toolbar,
  type Option,
} from '../../ui';
import { SyncBanner } from '../sync/sync-banner';
import { DeviceRow, openDevice } from './device-row';
import { DeviceSearchField } from './device-search-field';

type Filter = 'in_stock' | 'sold' | 'all';

function openIdentify(): void {
  router.navigate('/devices/identify');
}

const StatusFilter = memo(function StatusFilter(binding: {
  value: Filter;
  onChange: (filter: Filter) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const counts = useLocalQuery('devices.count', {}).data;

  function createOption(value: Filter, count: number | undefined): Option<Filter> {
    const name = t(`devices.filters.${value}`);
    return { value, label: count === undefined ? name : `${name} ${formatCount(count)}` };
  }

  const options = [
    createOption('in_stock', counts?.inStockCount),
    createOption('sold', counts?.soldCount),
    createOption('all', counts?.totalCount),
  ];
  return <ChipGroup label={t('devices.status')} options={options} {...binding} />;
});

export function EmptyStockState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SmartphoneIcon}
      title={t('devices.emptyStockTitle')}
      message={t('devices.emptyStockMessage')}
      action={{ label: t('devices.buyDevice'), onPress: openIdentify }}
    />
  );
}

function EmptyFilterState({ filter }: { filter: Filter }): ReactNode {
  const { t } = useTranslation();
  if (filter !== 'sold') {
    return <EmptyStockState />;
  }
  return (
    <EmptyState
      icon={TagIcon}
      title={t('devices.emptySoldTitle')}
      message={t('devices.emptySoldMessage')}
      action={{ label: t('devices.sellDevice'), onPress: () => router.navigate('/devices/sell') }}
    />
  );
}

function SearchableDeviceList(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('in_stock');
  const pages = useLocalPages('devices.list', {
    search,
    status: filter === 'all' ? undefined : filter,
  });
  const searchAllAction =
    filter === 'all'
      ? undefined
      : { label: t('devices.searchAll'), onPress: () => setFilter('all') };

  return (
    <>
      <Toolbar>
        <DeviceSearchField value={search} onChangeText={setSearch} onDeviceScanned={openDevice} />
        <StatusFilter value={filter} onChange={setFilter} />
        <SyncBanner />
      </Toolbar>
      <PagedList
        key={filter}
        pages={pages}
        renderRow={(device) => <DeviceRow device={device} today={today} />}
        emptyState={
          search ? (
            <NoResultsState
              search={search}
              onClear={() => setSearch('')}
              secondaryAction={searchAllAction}
            />
          ) : (
            <EmptyFilterState filter={filter} />
          )
        }
      />
    </>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen
      title={t('common.tabs.devices')}
      headerAction={
        <>
          <IconButton
            icon={PrinterIcon}
            label={t('devices.printLabels')}
            onPress={() => router.navigate('/labels')}
          />
          <IconButton
            icon={PlusIcon}
            variant="primary"
            label={t('devices.add')}
            onPress={openIdentify}
          />
        </>
      }
    >
      <SearchableDeviceList />
    </TabScreen>
  );
}
