import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const ISTANBUL_UTC_OFFSET_MINUTES = 180;
const DATE_FORMAT = 'YYYY-MM-DD';

/** An instant in the format of `Date.prototype.toISOString`, which sorts chronologically as text. */
export type Timestamp = string;

/** A calendar date in `YYYY-MM-DD` format, without a time zone. */
export type PlainDate = string;

/** A half-open range of Istanbul dates: `startDate` is included and `endDate` is excluded. */
export interface Period {
  startDate: PlainDate;
  endDate: PlainDate;
}

export type PeriodUnit = 'day' | 'week' | 'month';

/** Returns a UTC-mode value whose fields are Istanbul's local time, whatever the host's zone. */
export function toIstanbulTime(instant: Timestamp | Date): Dayjs {
  return dayjs.utc(instant).add(ISTANBUL_UTC_OFFSET_MINUTES, 'minute');
}

// Every write and every period calls this, and dayjs takes several times as long.
function formatUtcDate(timeMs: number): PlainDate {
  return new Date(timeMs).toISOString().slice(0, DATE_FORMAT.length);
}

export function getBusinessDate(instant: Timestamp | Date): PlainDate {
  return formatUtcDate(new Date(instant).getTime() + ISTANBUL_UTC_OFFSET_MINUTES * 60_000);
}

export function isPlainDate(text: string): boolean {
  return /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && formatUtcDate(dayjs.utc(text).valueOf()) === text;
}

export function addToDate(date: PlainDate, amount: number, unit: PeriodUnit): PlainDate {
  return dayjs.utc(date).add(amount, unit).format(DATE_FORMAT);
}

export function countDaysBetween(startDate: PlainDate, endDate: PlainDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns the day, week or month that contains `date`. A week starts on Monday. */
export function getPeriod(unit: PeriodUnit, date: PlainDate): Period {
  const day = dayjs.utc(date);
  const daysSinceMonday = (day.day() + 6) % 7;
  const start = unit === 'week' ? day.subtract(daysSinceMonday, 'day') : day.startOf(unit);
  const startDate = start.format(DATE_FORMAT);
  return { startDate, endDate: addToDate(startDate, 1, unit) };
}

/** Returns the instant of midnight in Istanbul at the start of `date`. */
export function getStartOfDay(date: PlainDate): Timestamp {
  return dayjs.utc(date).subtract(ISTANBUL_UTC_OFFSET_MINUTES, 'minute').toISOString();
}
