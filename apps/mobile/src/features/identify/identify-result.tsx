import type { QueryOutput } from '@phone-shop/domain';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RowGroup } from '../../ui';
import { DeviceSummaryRow, openDevice } from '../devices/device-row';
import { DeviceStatusBadge } from '../devices/device-status-badge';

export function IdentifyResult({
  result: { device, nextFlow },
}: {
  result: QueryOutput<'devices.identify'>;
}): ReactNode {
  const { t } = useTranslation();
  if (!device) {
    return <Notice icon={SparklesIcon} message={t('identify.results.purchase')} />;
  }
  return (
    <>
      <RowGroup>
        <DeviceSummaryRow
          device={device}
          trailing={<DeviceStatusBadge status={device.status} />}
          onPress={() => openDevice(device.id)}
        />
      </RowGroup>
      <Notice message={t(`identify.results.${nextFlow}`)} />
    </>
  );
}
