import type { QueryOutput } from '@phone-shop/domain';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RowGroup } from '../../ui';
import { DeviceSummaryRow, openDevice } from '../devices/device-row';
import { DeviceStatusBadge } from '../devices/device-status-badge';
import { RegistryRow } from '../registry/registry-row';

interface IdentifyResultProps {
  result: QueryOutput<'devices.identify'>;
  isTradeIn: boolean;
}

export function IdentifyResult({
  result: { device, nextFlow },
  isTradeIn,
}: IdentifyResultProps): ReactNode {
  const { t } = useTranslation();
  if (!device) {
    return <Notice icon={SparklesIcon} message={t('identify.results.purchase')} />;
  }
  const isInStock = nextFlow === 'sale';
  return (
    <>
      <RowGroup>
        <DeviceSummaryRow
          device={device}
          trailing={<DeviceStatusBadge status={device.status} />}
          onPress={isTradeIn ? undefined : () => openDevice(device.id)}
        />
        {isInStock && <RegistryRow device={device} />}
      </RowGroup>
      {isTradeIn && isInStock ? (
        <Notice tone="danger" message={t('errors.DEVICE_ALREADY_IN_STOCK')} />
      ) : (
        <Notice message={t(`identify.results.${nextFlow}`)} />
      )}
    </>
  );
}
