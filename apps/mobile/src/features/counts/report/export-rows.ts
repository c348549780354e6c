import {
  formatStorage,
  getDeviceName,
  type ReportRow,
  type ReportSection,
} from '@phone-shop/domain';
import { joinDetails } from '../../../i18n';

/** An export lists the differences before the devices that were counted. */
export const EXPORT_SECTIONS: ReportSection[] = ['not_counted', 'sold_found', 'unknown', 'counted'];

export function formatRowDevice({ device }: ReportRow): string | null {
  return (
    device &&
    joinDetails(getDeviceName(device), device.storageGb !== null && formatStorage(device.storageGb))
  );
}

export function getRowIdentifier({ device, code }: ReportRow): string | null {
  return device?.imei ?? device?.serial ?? code;
}
