import {
  countDaysBetween,
  formatColour,
  formatStorage,
  getBusinessDate,
  getIdentifierSuffix,
  type DeviceRow,
  type PlainDate,
} from '@phone-shop/domain';
import { t } from 'i18next';
import { getLanguage, joinDetails } from '../../i18n';

/** Returns a row's subtitle, such as "128 GB · …48213". */
export function formatDeviceSubtitle({
  storageGb,
  imei,
  serial,
}: Pick<DeviceRow, 'storageGb' | 'imei' | 'serial'>): string {
  return joinDetails(
    storageGb !== null && formatStorage(storageGb),
    `…${getIdentifierSuffix({ imei, serial })}`,
  );
}

export function formatSpecifications({
  storageGb,
  colour,
  condition,
}: Pick<DeviceRow, 'storageGb' | 'colour' | 'condition'>): string {
  return joinDetails(
    storageGb !== null && formatStorage(storageGb),
    colour && formatColour(colour, getLanguage()),
    t(`devices.conditions.${condition}`),
  );
}

/** Counts to today for a device in stock, and otherwise to the day on which it left. */
export function countDaysInStock(
  device: Pick<DeviceRow, 'status' | 'stockedAt' | 'statusChangedAt'>,
  today: PlainDate,
): number {
  const lastDate = device.status === 'in_stock' ? today : getBusinessDate(device.statusChangedAt);
  return Math.max(0, countDaysBetween(getBusinessDate(device.stockedAt), lastDate));
}
