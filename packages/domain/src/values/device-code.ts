import { parseImei, parseSerial } from './identifiers';
import { parseLabelUrl } from './label-code';

export type DeviceCode =
  | { type: 'label'; labelCode: string }
  | { type: 'imei'; imei: string; imei2: string | null }
  | { type: 'serial'; serial: string };

/** Classifies typed or scanned text. Returns null for text that cannot identify a device. */
export function parseDeviceCode(text: string): DeviceCode | null {
  const labelCode = parseLabelUrl(text);
  if (labelCode) {
    return { type: 'label', labelCode };
  }

  // The DataMatrix or QR code on a box holds several delimited fields.
  const fields = [text, ...text.split(/[^A-Za-z0-9]+/)];
  const [imei, imei2] = new Set(fields.map(parseImei).filter((value) => value !== null));
  if (imei) {
    return { type: 'imei', imei, imei2: imei2 ?? null };
  }

  const serial = parseSerial(text);
  return serial ? { type: 'serial', serial } : null;
}

/** An EAN-13 or UPC-A barcode identifies a product, not one device. */
export function isProductBarcode(text: string): boolean {
  return /^\d{12,13}$/.test(text);
}
