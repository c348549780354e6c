import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LANGUAGES } from './language';
import { formatAmount, formatMoney, MAX_PRICE_KURUS, parseMoney } from './money';

it.each([
  ['12000', 1_200_000],
  ['12.000', 1_200_000],
  ['12,000', 1_200_000],
  ['12 000', 1_200_000],
  ['12\u00a0000', 1_200_000],
  ['12.000,00 TL', 1_200_000],
  ['₺12,000.5', 1_200_050],
  ['12,5', 1250],
  ['0,07', 7],
  ['1.234.567,89', 123_456_789],
  [' 19.99 try ', 1999],
])('parses %j as %d kuruş', (text, expectedKurus) => {
  expect(parseMoney(text)).toBe(expectedKurus);
});

it.each(['', 'TL', '12.34.5', '0,125', '-5', '1e3', '12.000.00', '1234.567', '1.000,000', '$12'])(
  'rejects %j',
  (text) => {
    expect(parseMoney(text)).toBeNull();
  },
);

it.each([
  [1_200_000, 'tr', '₺12.000'],
  [1_234_567, 'tr', '₺12.345,67'],
  [-900_050, 'en', '−₺9,000.50'],
  [0, 'en', '₺0'],
] as const)('formats %d kuruş in %s as %s', (amountKurus, language, expectedText) => {
  expect(formatMoney(amountKurus, language)).toBe(expectedText);
});

it('parses every formatted price back to the same amount', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: MAX_PRICE_KURUS }),
    fc.constantFrom(...LANGUAGES),
    (amountKurus, language) => {
      expect(parseMoney(formatAmount(amountKurus, language))).toBe(amountKurus);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
