import { expect, it } from 'vitest';
import { parseDeviceCode } from './device-code';
import { parseImei, parseSerial } from './identifiers';

it.each([
  '350000007390418',
  '35 000000 739041 8',
  '35-000000-739041-8',
  '350000007390418/01',
  '350000007390418 / 01',
  '\u202d350000007390418\u202c',
])('accepts the IMEI %j', (text) => {
  expect(parseImei(text)).toBe('350000007390418');
});

it.each([
  '350000007390412',
  '35000000739041',
  '3500000073904180',
  '000000000000000',
  '35000000739041A',
])('rejects the IMEI %j', (text) => {
  expect(parseImei(text)).toBeNull();
});

it('converts a serial number to upper case', () => {
  expect(parseSerial('f2lıx-93k')).toBe('F2LIX93K');
});

it.each(['ABC', 'A'.repeat(31), 'AB#12', '350000007390412', '35000000739041'])(
  'rejects the serial number %j',
  (text) => {
    expect(parseSerial(text)).toBeNull();
  },
);

it.each([
  ['https://any.example/d/ABCDEFGH23', { type: 'label', labelCode: 'ABCDEFGH23' }],
  [
    'IMEI1:350000007390418;IMEI2:490154203237518',
    { type: 'imei', imei: '350000007390418', imei2: '490154203237518' },
  ],
  ['SF2LX93K', { type: 'serial', serial: 'SF2LX93K' }],
  ['89049032000001000000012345678901', null],
  ['https://example.com/menu', null],
])('classifies the scanned code %j', (text, expectedCode) => {
  expect(parseDeviceCode(text)).toEqual(expectedCode);
});
