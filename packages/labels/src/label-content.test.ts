import { buildLabelContent } from '@phone-shop/test/labels-fixtures';
import { expect, it } from 'vitest';

it('describes a device in Turkish', () => {
  expect(buildLabelContent()).toEqual({
    qrText: 'https://shop.example/d/7KQ2M9XWPA',
    title: 'Apple iPhone 13',
    details: ['128 GB', 'İkinci el'],
    price: { amount: '₺24.500', note: 'KDV dahil' },
    footer: '08.01.2027 · …90418',
  });
});

it('has no price for a device without a list price', () => {
  expect(buildLabelContent({ listPriceKurus: null }).price).toBeNull();
});

it('omits an unknown storage size', () => {
  expect(buildLabelContent({ storageGb: null }).details).toEqual(['İkinci el']);
});

it('identifies a device without an IMEI by its serial number', () => {
  expect(buildLabelContent({ imei: null, serial: 'F9FXK2LMQ1' }).footer).toBe(
    '08.01.2027 · …2LMQ1',
  );
});
