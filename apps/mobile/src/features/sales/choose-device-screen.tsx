import { parseImei } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages } from '../../data';
import { PagedList } from '../../feedback';
import { useToday } from '../../state/use-today';
import { NoResultsState, Screen, Toolbar } from '../../ui';
import { DeviceRow } from '../devices/device-row';
import { DeviceSearchField } from '../devices/device-search-field';
import { EmptyStockState } from '../devices/devices-screen';

export function ChooseDeviceScreen(): ReactNode {
  const { t } = useTranslation();
  const { rejectedMutationId } = useLocalSearchParams<{ rejectedMutationId?: string }>();
  const today = useToday();
  const [search, setSearch] = useState('');
  const pages = useLocalPages('devices.list', { search, status: 'in_stock' });
  const openSale = useCallback(
    (deviceId: string) =>
      router.navigate({ pathname: `/devices/${deviceId}/sell`, params: { rejectedMutationId } }),
    [rejectedMutationId],
  );

  const identifyAction = {
    label: t('identify.title'),
    onPress: () => router.navigate({ pathname: '/devices/identify', params: { code: search } }),
  };

  return (
    <Screen title={t('sales.chooseDevice')}>
      <Toolbar>
        <DeviceSearchField value={search} onChangeText={setSearch} onDeviceScanned={openSale} />
      </Toolbar>
      <PagedList
        pages={pages}
        renderRow={(device) => <DeviceRow device={device} today={today} onSelect={openSale} />}
        emptyState={
          search ? (
            <NoResultsState
              search={search}
              onClear={() => setSearch('')}
              secondaryAction={parseImei(search) ? identifyAction : undefined}
            />
          ) : (
            <EmptyStockState />
          )
        }
      />
    </Screen>
  );
}
