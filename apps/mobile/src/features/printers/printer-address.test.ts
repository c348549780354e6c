import { expect, it } from 'vitest';
import { isValidPort, parseIpAddress } from './printer-address';

it.each(['192.0.2.50', ' 192.0.2.50 ', '192,0,2,50', '192.000.002.050'])(
  'reads "%s" as 192.0.2.50',
  (text) => {
    expect(parseIpAddress(text)).toBe('192.0.2.50');
  },
);

it.each(['', '192.0.2', '192.0.2.', '192.0.2.256', '192.0.2.5.1', 'printer'])(
  'rejects the address "%s"',
  (text) => {
    expect(parseIpAddress(text)).toBeNull();
  },
);

it.each(['1', '9100', '65535'])('accepts the port %s', (text) => {
  expect(isValidPort(text)).toBe(true);
});

it.each(['', '0', '65536', '91.5', '1e3'])('rejects the port "%s"', (text) => {
  expect(isValidPort(text)).toBe(false);
});
