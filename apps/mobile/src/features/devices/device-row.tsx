import { getDeviceName, type DeviceRow as Device, type PlainDate } from '@phone-shop/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { arePropsDeepEqual, type PageItem } from '../../data';
import { joinDetails, useFormat } from '../../i18n';
import { DeviceIllustration, ListRow } from '../../ui';
import { countDaysInStock, formatDeviceSubtitle } from './device-text';

const AGED_STOCK_DAY_COUNT = 60;

export function openDevice(deviceId: string): void {
  router.navigate(`/devices/${deviceId}`);
}

interface DeviceRowProps {
  device: PageItem<'devices.list'>;
  today: PlainDate;
  onSelect?: (deviceId: string) => void;
}

export const DeviceRow = memo(function DeviceRow({
  device,
  today,
  onSelect = openDevice,
}: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const priceKurus = device.status === 'in_stock' ? device.listPriceKurus : device.salePriceKurus;
  const dayCount = countDaysInStock(device, today);
  const isAged = device.status === 'in_stock' && dayCount >= AGED_STOCK_DAY_COUNT;
  return (
    <ListRow
      leading={<DeviceIllustration type={device.type} colour={device.colour} />}
      title={device.modelText}
      subtitle={formatDeviceSubtitle(device)}
      value={priceKurus === null ? null : formatMoney(priceKurus)}
      caption={joinDetails(
        t(`devices.statuses.${device.status}`),
        t('common.days', { count: dayCount }),
      )}
      captionColor={isAged ? 'warning' : 'textMuted'}
      isPending={device.version === null}
      onPress={() => onSelect(device.id)}
    />
  );
}, arePropsDeepEqual);

interface DeviceSummaryRowProps {
  device: Pick<Device, 'type' | 'colour' | 'brand' | 'modelText' | 'storageGb' | 'imei' | 'serial'>;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Names the device that a form or a record is about. */
export function DeviceSummaryRow({ device, trailing, onPress }: DeviceSummaryRowProps): ReactNode {
  return (
    <ListRow
      leading={<DeviceIllustration type={device.type} colour={device.colour} />}
      title={getDeviceName(device)}
      subtitle={formatDeviceSubtitle(device)}
      trailing={trailing}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
