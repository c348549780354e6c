import { expect, it } from 'vitest';
import { normalizePhoneNumber, parseTurkishMobileNumber } from './phone-number';

it.each([
  '0500 000 00 42',
  '5000000042',
  '905000000042',
  '+90 (500) 000-00-42',
  '0090 500 000 00 42',
])('parses the mobile number %j', (text) => {
  expect(parseTurkishMobileNumber(text)).toBe('+905000000042');
});

it.each(['0212 000 00 42', '+49 151 00000042', '0500 000 00 4', ''])(
  'does not treat %j as a Turkish mobile number',
  (text) => {
    expect(parseTurkishMobileNumber(text)).toBeNull();
  },
);

it('keeps a foreign number as typed', () => {
  expect(normalizePhoneNumber('+49 151 00000042')).toBe('+49 151 00000042');
});
