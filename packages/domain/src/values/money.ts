import type { Language } from './language';

export const MAX_PRICE_KURUS = 1_000_000_000;

const SEPARATORS = {
  tr: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
} as const;

const CURRENCY_PATTERN = /^(?:₺|try|tl)\s*|\s*(?:₺|try|tl\.?)$/gi;
const GROUPED_AMOUNT_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
const PLAIN_AMOUNT_PATTERN = /^(\d+)(?:([.,])(\d{1,2}))?$/;

/**
 * Returns the amount in kuruş, or null if `text` is malformed. A separator before exactly three
 * digits groups thousands; a final separator before one or two digits is the decimal separator.
 */
export function parseMoney(text: string): number | null {
  const amountText = text.trim().replace(CURRENCY_PATTERN, '').replace(/\s/g, ' ');
  const match = GROUPED_AMOUNT_PATTERN.exec(amountText) ?? PLAIN_AMOUNT_PATTERN.exec(amountText);
  if (!match) {
    return null;
  }
  const [, liraText = '', , kurusText = ''] = match;
  const amountKurus = Number(liraText.replace(/\D/g, '') + kurusText.padEnd(2, '0'));
  return Number.isSafeInteger(amountKurus) ? amountKurus : null;
}

/** Formats the absolute amount in two parts, such as `12.500` and `,00`. */
export function formatAmountParts(
  amountKurus: number,
  language: Language,
): { integer: string; fraction: string } {
  const digits = String(Math.abs(amountKurus)).padStart(3, '0');
  const { group, decimal } = SEPARATORS[language];
  return {
    integer: digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, group),
    fraction: decimal + digits.slice(-2),
  };
}

/** Formats the absolute amount without a currency symbol. `parseMoney` is its inverse. */
export function formatAmount(amountKurus: number, language: Language): string {
  const { integer, fraction } = formatAmountParts(amountKurus, language);
  return amountKurus % 100 === 0 ? integer : integer + fraction;
}

export function formatMoney(amountKurus: number, language: Language): string {
  const sign = amountKurus < 0 ? '−' : '';
  return `${sign}₺${formatAmount(amountKurus, language)}`;
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}
