import { expect, it } from 'vitest';
import {
  parseImeiCell,
  parsePercentCell,
  parsePriceCell,
  parseQuantityCell,
  parseSkuCell,
  parseStorageCell,
  parseTextCell,
} from './cell-values';
import { parseDateCell } from './date-values';

it.each([
  [356938035643809, '356938035643809'],
  ['35 693803 564380 9', '356938035643809'],
  ["'356938035643809", '356938035643809'],
  ['="356938035643809"', '356938035643809'],
  [13327001234568, '013327001234568'],
])('reads the IMEI %j', (cell, value) => {
  expect(parseImeiCell(cell)).toEqual({ value });
});

it.each(['3,56938E+14', '3.56938e+14', 356938000000000])('detects lost digits in %j', (cell) => {
  expect(parseImeiCell(cell)).toEqual({ cause: 'digits_lost' });
});

it('does not complete an IMEI that lacks its check digit', () => {
  expect(parseImeiCell(35693803564380)).toEqual({ cause: 'invalid_imei' });
});

it.each(['8 690 000 000 012', '8.690.000.000.012,00', '8690000000012.0'])(
  'removes the number format of the barcode %j',
  (cell) => {
    expect(parseSkuCell(cell)).toEqual({ value: '8690000000012' });
  },
);

it('detects lost digits in a barcode', () => {
  expect(parseSkuCell('8,69E+12')).toEqual({ cause: 'digits_lost' });
});

it.each([
  ['12.500,00 TL', 1_250_000],
  ['₺12,500.50', 1_250_050],
  ['12.500', 1_250_000],
  [12345.67, 1_234_567],
  [10416.666666667, 1_041_667],
  ['?12.500,00', 1_250_000],
  [0, null],
  ['₺ -', null],
  ['1,250050E+04', 1_250_050],
  ['1.2345e4', 1_234_500],
  ['7.50E+02', 75_000],
])('reads the price %j', (cell, value) => {
  expect(parsePriceCell(cell)).toEqual({ value });
});

it.each(['$500', '500 EUR', '500usd', '500 dolar'])('detects a foreign currency in %j', (cell) => {
  expect(parsePriceCell(cell)).toEqual({ cause: 'foreign_currency' });
});

it.each(['12.34.5', '-100', -100, 12.345, 356938035643809])('refuses the price %j', (cell) => {
  expect(parsePriceCell(cell)).toEqual({ cause: 'invalid_amount' });
});

it.each(['1,25E+04', '1.235E+04', '1E+04'])(
  'refuses the price %j, which may be rounded',
  (cell) => {
    expect(parsePriceCell(cell)).toEqual({ cause: 'invalid_amount' });
  },
);

it.each([
  ['128GB', 128],
  ['1 TB', 1024],
  [256, 256],
  ['8/256 gb', 256],
])('reads the storage %j', (cell, value) => {
  expect(parseStorageCell(cell)).toEqual({ value });
});

it.each([1, '64/4', '512 MB'])('refuses the storage %j', (cell) => {
  expect(parseStorageCell(cell)).toEqual({ cause: 'invalid_storage' });
});

it.each([
  ['12 adet', 12],
  ['1.200', 1200],
  ['3,00', 3],
  [0, 0],
])('reads the quantity %j', (cell, value) => {
  expect(parseQuantityCell(cell)).toEqual({ value });
});

it.each(['2,000', '1,5', 1.125, -1])('refuses the quantity %j', (cell) => {
  expect(parseQuantityCell(cell)).toEqual({ cause: 'invalid_quantity' });
});

it.each(['%87', '87 %', 87, 0.87])('reads %j as 87 percent', (cell) => {
  expect(parsePercentCell(cell)).toEqual({ value: 87 });
});

it('refuses text that contains NUL', () => {
  expect(parseTextCell('a\0b', 10)).toEqual({ cause: 'invalid_text' });
});

it.each([
  '05.03.2024',
  '5/3/24',
  '05-03-2024 14:30',
  '2024-03-05',
  '2024-03-04T22:30:00Z',
  '5 MART 2024',
  '5-Mar-24',
  'March 5, 2024',
  45356,
])('reads %j as 5 March 2024', (cell) => {
  expect(parseDateCell(cell, false)).toEqual({ value: '2024-03-05' });
});

it.each(['31.02.2024', '05.03', 'Mart 2024', '5 foo 2024', 2024])('refuses the date %j', (cell) => {
  expect(parseDateCell(cell, false)).toEqual({ cause: 'invalid_date' });
});
