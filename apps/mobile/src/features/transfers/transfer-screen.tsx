import type { AccountStore, DeviceRow } from '@phone-shop/domain';
import { router } from 'expo-router';
import CheckIcon from 'lucide-react-native/icons/check';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useConnection, useCurrentStore, useIsOffline, useRefresh } from '../../data';
import { PermissionBoundary, useRunAction } from '../../feedback';
import { useServices } from '../../services';
import {
  Button,
  EmptyState,
  Icon,
  IconCircle,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../ui';
import { DeviceSummaryRow } from '../devices/device-row';
import { StockedDeviceBoundary } from '../devices/stocked-device-boundary';

export function useTransferDestinations(): AccountStore[] {
  const currentStoreId = useCurrentStore().id;
  return useAccount().stores.filter(({ id, role }) => role === 'owner' && id !== currentStoreId);
}

function TransferForm({ device }: { device: DeviceRow }): ReactNode {
  const { t } = useTranslation();
  const { api, syncClient } = useConnection();
  const isOffline = useIsOffline();
  const refresh = useRefresh();
  const runAction = useRunAction();
  const destinations = useTransferDestinations();
  const [destination, setDestination] = useState(destinations[0]);
  // One id for every attempt, so a retry after a lost response transfers nothing twice.
  const [transferId] = useState(useServices().random.createId);

  async function transferDevice(destinationStoreId: string): Promise<void> {
    await syncClient.waitForStoreSync(device.storeId);
    await api.devices.transfer.mutate({
      storeId: device.storeId,
      destinationStoreId,
      transferId,
      deviceId: device.id,
      expectedPurchaseId: device.purchaseId,
    });
    await refresh();
    router.back();
  }

  if (!destination) {
    return (
      <ScrollBody>
        <EmptyState
          icon={StoreIcon}
          title={t('stock.noDestinationTitle')}
          message={t('stock.noDestinationMessage')}
          action={{ label: t('stock.openStores'), onPress: () => router.replace('/stores') }}
        />
      </ScrollBody>
    );
  }
  const footer = (
    <>
      {isOffline && <Notice icon={CloudOffIcon} message={t('stock.transferOffline')} />}
      <Button
        label={t('stock.transferDevice')}
        isDisabled={isOffline}
        onPress={() =>
          runAction(() => transferDevice(destination.id), {
            successMessage: t('stock.transferred'),
          })
        }
      />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <RowGroup>
        <DeviceSummaryRow device={device} />
      </RowGroup>
      <Section title={t('stock.destination')}>
        <RowGroup>
          {destinations.map((store) => (
            <ListRow
              key={store.id}
              role="radio"
              aria-checked={store.id === destination.id}
              leading={<IconCircle icon={StoreIcon} tone="accent" />}
              title={store.name}
              subtitle={store.city}
              trailing={store.id === destination.id && <Icon icon={CheckIcon} color="accent" />}
              onPress={() => setDestination(store)}
            />
          ))}
        </RowGroup>
      </Section>
      <Notice tone="neutral" message={t('stock.transferNotice')} />
    </ScrollBody>
  );
}

export function TransferScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('stock.transfer')}>
      <PermissionBoundary permission="owner">
        <StockedDeviceBoundary>
          {(device) => <TransferForm device={device} />}
        </StockedDeviceBoundary>
      </PermissionBoundary>
    </Screen>
  );
}
