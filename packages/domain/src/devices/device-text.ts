import { normalizeSearchText } from '../values/search-text';
import type { DeviceFields } from './device-schemas';
import type { DeviceRow } from './tables';

const IDENTIFIER_SUFFIX_LENGTH = 5;

export type DeviceIdentifiers = Pick<DeviceFields, 'imei' | 'imei2' | 'serial'>;
type DeviceModel = Pick<DeviceFields, 'brand' | 'modelText'>;

export function listIdentifiers({ imei, imei2, serial }: DeviceIdentifiers): string[] {
  return [imei, imei2, serial].filter((identifier) => typeof identifier === 'string');
}

export function getIdentifierSuffix({ imei, serial }: DeviceIdentifiers): string {
  return (imei ?? serial ?? '').slice(-IDENTIFIER_SUFFIX_LENGTH);
}

/** Returns the brand and model, without repeating a brand that the model text starts with. */
export function getDeviceName({ brand, modelText }: DeviceModel): string {
  if (!brand || normalizeSearchText(modelText).startsWith(normalizeSearchText(brand))) {
    return modelText;
  }
  return `${brand} ${modelText}`;
}

export function formatStorage(storageGb: number): string {
  return storageGb % 1024 === 0 ? `${storageGb / 1024} TB` : `${storageGb} GB`;
}

export function getSearchColumns(
  device: DeviceModel & DeviceIdentifiers,
): Pick<DeviceRow, 'searchText' | 'identifierText'> {
  return {
    searchText: normalizeSearchText(getDeviceName(device)),
    identifierText: listIdentifiers(device).join(' ').toLowerCase(),
  };
}
