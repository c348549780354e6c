import { readFileSync } from 'node:fs';
import {
  createLabelContent,
  parseLabelFont,
  renderLabel,
  type LabelDevice,
  type LabelFormat,
} from '@phone-shop/labels';

export const fontBytes = new Uint8Array(
  readFileSync('node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
);
export const font = parseLabelFont(fontBytes);

/** By default, a used iPhone 13 for ₺24.500 at https://shop.example/d/7KQ2M9XWPA. */
export function buildLabelContent(overrides: Partial<LabelDevice> = {}) {
  const device: LabelDevice = {
    labelCode: '7KQ2M9XWPA',
    brand: 'Apple',
    modelText: 'iPhone 13',
    storageGb: 128,
    condition: 'used',
    listPriceKurus: 2_450_000,
    imei: '350000007390418',
    serial: null,
    ...overrides,
  };
  return createLabelContent(device, 'https://shop.example', '2027-01-08');
}

export function renderDeviceLabel(
  overrides: Partial<LabelDevice> = {},
  format: LabelFormat = { size: '50x30', dpi: 203 },
) {
  return renderLabel(buildLabelContent(overrides), format, font);
}
