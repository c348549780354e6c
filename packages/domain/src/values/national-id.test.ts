import { expect, it } from 'vitest';
import { isValidNationalId, isValidTaxNumber } from './national-id';

it.each([
  ['10000000146', true],
  ['10000000147', false],
  ['01000000146', false],
  ['U12345678', false],
])('validates the national id %j as %s', (text, isValid) => {
  expect(isValidNationalId(text)).toBe(isValid);
});

it.each([
  ['1234567890', true],
  ['1234567891', false],
  ['10000000146', true],
])('validates the tax number %j as %s', (text, isValid) => {
  expect(isValidTaxNumber(text)).toBe(isValid);
});
