import type { QueryOutput } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import PackageXIcon from 'lucide-react-native/icons/package-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { QueryBoundary } from '../../feedback';
import { EmptyState, ScrollBody } from '../../ui';

type Device = QueryOutput<'devices.get'>;

interface BoundaryProps {
  children: (device: Device) => ReactNode;
}

function DeviceSnapshot({
  device: currentDevice,
  children,
}: BoundaryProps & { device: Device }): ReactNode {
  const { t } = useTranslation();
  // The form keeps the device as it was opened, so a sync never replaces what is being typed.
  const [device] = useState(currentDevice);
  if (device.status === 'in_stock') {
    return children(device);
  }
  return (
    <ScrollBody>
      <EmptyState
        icon={PackageXIcon}
        tone="neutral"
        title={t('devices.notInStockTitle')}
        message={t('errors.DEVICE_NOT_IN_STOCK')}
        action={{
          label: t('devices.view'),
          variant: 'secondary',
          onPress: () => router.dismissTo(`/devices/${device.id}`),
        }}
      />
    </ScrollBody>
  );
}

/** Loads the route's device for a form that needs it to be in stock. */
export function StockedDeviceBoundary({ children }: BoundaryProps): ReactNode {
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  const query = useLocalQuery('devices.get', { deviceId });
  return (
    <QueryBoundary query={query}>
      {(device) => <DeviceSnapshot device={device}>{children}</DeviceSnapshot>}
    </QueryBoundary>
  );
}
