import {
  addToDate,
  getBusinessDate,
  isPlainDate,
  normalizeSearchText,
  type PlainDate,
} from '@phone-shop/domain';
import type { Cell } from '../spreadsheets/read-spreadsheet';
import type { CellResult } from './cell-values';

const MIN_DATE = '2000-01-01';
const SERIAL_DATE_EPOCH = '1899-12-30';
const MONTH_NAMES = [
  'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik',
  'january february march april may june july august september october november december',
].flatMap((names) => names.split(' '));

const ZONED_TIME_PATTERN = /^\d{4}-\d\d-\d\d[t ][\d:.]+(z|[+-]\d\d:\d\d)$/;
const TIME_SUFFIX_PATTERN = /,?[t ]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/;
const DATE_PATTERNS = [
  /^(?<year>\d{4})[./-](?<month>\d\d?)[./-](?<day>\d\d?)$/,
  /^(?<day>\d\d?)[./ -]+(?<month>\d\d?|[a-z]{3,})[./ -]+(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,})\.? (?<day>\d\d?),? (?<year>\d{4})$/,
];
/** No locale writes the month first with dots. */
const MONTH_FIRST_PATTERN = /^(0?[1-9]|1[0-2])[/-](\d\d?)[/-](?:20)?\d\d(?: |$)/;

/** Returns true for a date such as 3/25/2026, which has no day-first reading. */
export function isMonthFirstDate(cell: Cell): boolean {
  const day = Number(MONTH_FIRST_PATTERN.exec(String(cell))?.[2]);
  return day > 12 && day <= 31;
}

function dependsOnFieldOrder(text: string): boolean {
  const match = MONTH_FIRST_PATTERN.exec(text);
  return match !== null && Number(match[1]) !== Number(match[2]);
}

/** Returns 0 for an unknown name. */
function parseMonth(text: string): number {
  return Number(text) || (MONTH_NAMES.findIndex((name) => name.startsWith(text)) % 12) + 1;
}

/** The result is not validated: it can be a date that does not exist. */
function convertToIsoDate(text: string): string {
  // A date cell that lost its format holds a day count.
  if (/^[345]\d{4}(\.\d+)?$/.test(text)) {
    return addToDate(SERIAL_DATE_EPOCH, Math.floor(Number(text)), 'day');
  }
  if (ZONED_TIME_PATTERN.test(text)) {
    return getBusinessDate(new Date(text.toUpperCase()));
  }
  const dateText = text.replace(TIME_SUFFIX_PATTERN, '');
  const match = DATE_PATTERNS.map((pattern) => pattern.exec(dateText)).find(Boolean);
  const { year = '', month = '', day = '' } = match?.groups ?? {};
  const monthNumber = String(parseMonth(month));
  return `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export function parseDateCell(cell: Cell, hasMonthFirstDates: boolean): CellResult<PlainDate> {
  const text = normalizeSearchText(String(cell));
  if (hasMonthFirstDates && dependsOnFieldOrder(text)) {
    return { cause: 'ambiguous_date' };
  }
  const date = convertToIsoDate(text);
  return isPlainDate(date) && date >= MIN_DATE ? { value: date } : { cause: 'invalid_date' };
}
