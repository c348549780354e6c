import {
  MAX_ACCESSORY_QUANTITY,
  MAX_PRICE_KURUS,
  MAX_SHORT_TEXT_LENGTH,
  MAX_STORAGE_GB,
  normalizeSku,
  parseImei,
  parseMoney,
  parseSerial,
  type RowCause,
} from '@phone-shop/domain';
import { FOREIGN_CURRENCY_PATTERN, type Cell } from '../spreadsheets/read-spreadsheet';

const MAX_ABBREVIATED_LENGTH = 60;
/** A spreadsheet keeps 15 significant digits of a number. */
const MIN_INEXACT_NUMBER = 1e15;
/** A smaller number without a unit could be in terabytes. */
const MIN_UNITLESS_STORAGE_GB = 4;
/** A long number with thousands separators or zero decimals, such as 8.690.000.000.012,00. */
const FORMATTED_CODE_PATTERN = /^(\d{12,}|\d{1,3}(?:[.,\s]\d{3}){4})(?:[.,]00?)?$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d+(?:[.,](\d+))?e\+?(\d+)$/i;

export type CellResult<Value> = { value: Value } | { cause: RowCause };

export function abbreviateCell(cell: Cell = ''): string {
  const text = String(cell);
  return text.length > MAX_ABBREVIATED_LENGTH ? `${text.slice(0, MAX_ABBREVIATED_LENGTH)}…` : text;
}

export function parseTextCell(cell: Cell, maxLength: number): CellResult<string> {
  const text = String(cell).normalize();
  if (/[\p{Cc}\p{Cs}\ufffd]/u.test(text)) {
    return { cause: 'invalid_text' };
  }
  return text.length > maxLength ? { cause: 'text_too_long' } : { value: text };
}

/** Removes the `'…` and `="…"` text notations, and the number format of a barcode or an IMEI. */
function unwrapCode(cell: Cell): string {
  const text = String(cell).replace(/^'|^="(.*)"$/, '$1');
  return FORMATTED_CODE_PATTERN.exec(text)?.[1]?.replace(/\D/g, '') ?? text;
}

function hasLostDigits(cell: Cell): boolean {
  return typeof cell === 'number'
    ? cell >= MIN_INEXACT_NUMBER
    : /^\d([.,]\d+e\+?|e\+)\d+$/i.test(cell);
}

export function parseImeiCell(cell: Cell): CellResult<string> {
  const text = unwrapCode(cell);
  // 3,56938E+14 saved again as a number is 356938000000000, and one in ten of those passes Luhn.
  if (hasLostDigits(cell) || /^[1-9]\d{6}0{8}$/.test(text)) {
    return { cause: 'digits_lost' };
  }
  // A numeric cell drops the zero of an IMEI that starts with 01.
  const imei = parseImei(/^1\d{13}$/.test(text) ? `0${text}` : text);
  return imei ? { value: imei } : { cause: 'invalid_imei' };
}

export function parseSerialCell(cell: Cell): CellResult<string> {
  if (hasLostDigits(cell)) {
    return { cause: 'digits_lost' };
  }
  const serial = parseSerial(unwrapCode(cell));
  return serial ? { value: serial } : { cause: 'invalid_serial' };
}

export function parseSkuCell(cell: Cell): CellResult<string> {
  return hasLostDigits(cell)
    ? { cause: 'digits_lost' }
    : parseTextCell(normalizeSku(unwrapCode(cell)), MAX_SHORT_TEXT_LENGTH);
}

function convertNumberToKurus(lira: number): number | null {
  // An English spreadsheet stores the typed text 12.345 as a fraction, although it means thousands.
  const isAmbiguous = /^\d{1,3}\.\d{3}$/.test(String(lira));
  return isAmbiguous ? null : parseMoney(lira.toFixed(2));
}

/** Requires a digit for every lira, because the scientific format shows 12,549 as `1,25E+04`. */
function convertScientificTextToKurus(text: string): number | null {
  const [, fractionDigits = '', exponent] = SCIENTIFIC_NOTATION_PATTERN.exec(text) ?? [];
  const isAmbiguous = fractionDigits.length < Number(exponent);
  return isAmbiguous ? null : parseMoney(Number(text.replace(',', '.')).toFixed(2));
}

function convertTextToKurus(text: string): number | null {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return convertScientificTextToKurus(text);
  }
  // Windows-1254 has no lira sign, so a spreadsheet program saves a question mark in its place.
  const amountText = text.replace(/^\?|\?$/, '₺');
  // The accounting format shows zero as a dash beside the currency.
  return /^(₺ ?-|- ?(₺|TL))$/.test(amountText) ? 0 : parseMoney(amountText);
}

/** Zero means that the price is unknown. */
export function parsePriceCell(cell: Cell): CellResult<number | null> {
  if (FOREIGN_CURRENCY_PATTERN.test(String(cell))) {
    return { cause: 'foreign_currency' };
  }
  const amountKurus =
    typeof cell === 'number' ? convertNumberToKurus(cell) : convertTextToKurus(cell);
  if (amountKurus === null || amountKurus > MAX_PRICE_KURUS) {
    return { cause: 'invalid_amount' };
  }
  return { value: amountKurus === 0 ? null : amountKurus };
}

/** Refuses `2,000`, which accounting programs also write for two. */
export function parseQuantityCell(cell: Cell): CellResult<number> {
  const match = /^(\d+|[1-9]\d?[.\s]\d{3})(?:[.,]00?)?\s*(?:adet|ad\.?|tane|pcs)?$/i.exec(
    String(cell),
  );
  const quantity = typeof cell === 'number' ? cell : Number(match?.[1]?.replace(/\D/g, ''));
  const isValid = Number.isInteger(quantity) && quantity >= 0 && quantity <= MAX_ACCESSORY_QUANTITY;
  return isValid ? { value: quantity } : { cause: 'invalid_quantity' };
}

/** Reads `128`, `128GB`, `1 TB`, and `8/256`, whose first number is the RAM. */
export function parseStorageCell(cell: Cell): CellResult<number> {
  const text = String(cell).toLowerCase().replace(/\s/g, '');
  const [, ramGb = 0, size, unit] = /^(?:(\d{1,2})(?:gb)?[/+])?(\d+)(gb?|tb)?$/.exec(text) ?? [];
  const storageGb = Number(size) * (unit === 'tb' ? 1024 : 1);
  const hasKnownUnit = unit !== undefined || storageGb >= MIN_UNITLESS_STORAGE_GB;
  const isValid = hasKnownUnit && storageGb > Number(ramGb) && storageGb <= MAX_STORAGE_GB;
  return isValid ? { value: storageGb } : { cause: 'invalid_storage' };
}

/** A cell with a percent format holds a fraction, so 0.87 and 1 are 87% and 100%. */
export function parsePercentCell(cell: Cell): CellResult<number> {
  const percent =
    typeof cell === 'number' && cell <= 1
      ? Math.round(cell * 100)
      : Number(/^%?\s*(\d+)(?:[.,]00?)?\s*%?$/.exec(String(cell))?.[1]);
  return percent >= 1 && percent <= 100 ? { value: percent } : { cause: 'invalid_percentage' };
}
