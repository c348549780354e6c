import { formatStorage, getDeviceName, type DeviceRow } from '@phone-shop/domain';

// One segment holds 160 characters, of which a Turkish gateway uses 5 for its operator code.
const MAX_TEXT_LENGTH = 155;

type DeviceDescription = Pick<DeviceRow, 'imei' | 'serial' | 'brand' | 'modelText' | 'storageGb'>;

/** Keeps ASCII characters that cost one GSM 03.38 septet. Gateways turn ğ, ı and ş into "?". */
function transliterateText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/ı/g, 'i')
    .replace(/[^\w\s!"#%&'()*+,./:;=?-]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Shortens the device and store names to fit one segment, but never the code or the identifier. */
export function createConfirmationText(
  code: string,
  device: DeviceDescription,
  storeName: string,
): string {
  const identifierText = device.imei ? `IMEI ${device.imei}` : `Seri no ${device.serial}`;
  const prefix = `${code} kodunu vererek cihazinizin satisini onaylarsiniz. ${identifierText}, `;
  const separator = '. Magaza: ';
  const storageText = device.storageGb === null ? '' : formatStorage(device.storageGb);
  const fullDeviceText = transliterateText(`${getDeviceName(device)} ${storageText}`);
  const fullStoreText = transliterateText(storeName);

  const availableLength = MAX_TEXT_LENGTH - prefix.length - separator.length;
  const reservedStoreLength = Math.min(fullStoreText.length, Math.floor(availableLength / 2));
  const deviceText = fullDeviceText.slice(0, availableLength - reservedStoreLength).trimEnd();
  const storeText = fullStoreText.slice(0, availableLength - deviceText.length).trimEnd();
  return prefix + deviceText + separator + storeText;
}
