import { expect, it } from 'vitest';
import { getCallUrl, getWhatsAppUrl } from './contact-urls';

it.each([
  ['+905000000077', 'tel:+905000000077'],
  ['444 0 000', 'tel:4440000'],
  ['yok', null],
])('builds the call URL of %j', (phone, expectedUrl) => {
  expect(getCallUrl(phone)).toBe(expectedUrl);
});

it.each([
  ['+905000000077', 'https://wa.me/905000000077'],
  ['0049 (151) 000-0000', 'https://wa.me/491510000000'],
  ['444 0 000', null],
])('builds the WhatsApp URL of %j', (phone, expectedUrl) => {
  expect(getWhatsAppUrl(phone)).toBe(expectedUrl);
});
