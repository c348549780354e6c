import { expect, it } from 'vitest';
import { isRegistryUrl } from './registry-url';

it.each(['https://www.turkiye.gov.tr/imei-sorgulama?asama=1', 'https://giris.turkiye.gov.tr'])(
  'allows %s',
  (url) => {
    expect(isRegistryUrl(url)).toBe(true);
  },
);

it.each([
  'http://www.turkiye.gov.tr/',
  'https://turkiye.gov.tr.example.com/',
  'https://turkiye.gov.tr@example.com/',
  'https://example.com/turkiye.gov.tr',
])('refuses %s', (url) => {
  expect(isRegistryUrl(url)).toBe(false);
});
