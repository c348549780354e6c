import {
  DISPLAY_NAMES,
  formatMoney,
  formatStorage,
  getDeviceName,
  getIdentifierSuffix,
  type DeviceRow,
  type PlainDate,
} from '@phone-shop/domain';

export interface LabelContent {
  qrText: string;
  title: string;
  details: string[];
  price: { amount: string; note: string } | null;
  footer: string;
}

export type LabelDevice = Pick<
  DeviceRow,
  | 'labelCode'
  | 'brand'
  | 'modelText'
  | 'storageGb'
  | 'condition'
  | 'listPriceKurus'
  | 'imei'
  | 'serial'
>;

export function getDeviceUrl(publicUrl: string, labelCode: string): string {
  return `${publicUrl}/d/${labelCode}`;
}

/** The text is for the shop's customers, so it is Turkish in every app language. */
export function createLabelContent(
  device: LabelDevice,
  publicUrl: string,
  printDate: PlainDate,
): LabelContent {
  const { storageGb, listPriceKurus } = device;
  const conditionName = DISPLAY_NAMES.tr.deviceConditions[device.condition];
  const dateText = printDate.split('-').reverse().join('.');
  const identifierSuffix = getIdentifierSuffix(device);
  return {
    qrText: getDeviceUrl(publicUrl, device.labelCode),
    title: getDeviceName(device).normalize('NFC'),
    details: storageGb === null ? [conditionName] : [formatStorage(storageGb), conditionName],
    price:
      listPriceKurus === null
        ? null
        : { amount: formatMoney(listPriceKurus, 'tr'), note: 'KDV dahil' },
    footer: `${dateText} · …${identifierSuffix}`,
  };
}
