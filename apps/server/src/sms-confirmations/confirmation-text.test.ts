import { expect, it } from 'vitest';
import { createConfirmationText } from './confirmation-text';

const DEVICE = {
  imei: '350000007390418',
  serial: null,
  brand: 'Apple',
  modelText: 'iPhone 13',
  storageGb: 128,
};

it('starts with the code and names the IMEI, the device and the store', () => {
  expect(createConfirmationText('482913', DEVICE, 'Merkez')).toBe(
    '482913 kodunu vererek cihazinizin satisini onaylarsiniz. IMEI 350000007390418, Apple iPhone 13 128 GB. Magaza: Merkez',
  );
});

it.each([
  ['Çağrı İletişim ÖŞÜĞ', 'Cagri Iletisim OSUG'],
  ['Cep 📱\n[Merkez]', 'Cep Merkez'],
])('writes the store name %j in the GSM alphabet', (storeName, expectedName) => {
  expect(createConfirmationText('482913', DEVICE, storeName)).toContain(`Magaza: ${expectedName}`);
});

it('fits the longest names into 155 characters and keeps the whole serial number', () => {
  const device = {
    ...DEVICE,
    imei: null,
    serial: 'ABCDEFGHIJ0123456789KLMNOPQRST',
    modelText: 'M'.repeat(100),
  };

  const text = createConfirmationText('482913', device, 'S'.repeat(100));

  expect(text).toHaveLength(155);
  expect(text).toMatch(/Seri no ABCDEFGHIJ0123456789KLMNOPQRST, Apple M+\. Magaza: S+$/);
});
