import { addToDate, getStartOfDay, type PlainDate, type Timestamp } from '../values/period';

/** An inclusive range of days in stock. The oldest band has no `maxDayCount`. */
export interface AgeBand {
  minDayCount: 0 | 30 | 60 | 90;
  maxDayCount: number | null;
}

export const AGE_BANDS: readonly [AgeBand, ...AgeBand[]] = [
  { minDayCount: 0, maxDayCount: 29 },
  { minDayCount: 30, maxDayCount: 59 },
  { minDayCount: 60, maxDayCount: 89 },
  { minDayCount: 90, maxDayCount: null },
];

/** Returns the `devices.list` filter that selects the band's devices on `today`. */
export function getStockedRange(
  { minDayCount, maxDayCount }: AgeBand,
  today: PlainDate,
): { stockedSince?: Timestamp; stockedBefore?: Timestamp } {
  return {
    stockedSince:
      maxDayCount === null ? undefined : getStartOfDay(addToDate(today, -maxDayCount, 'day')),
    stockedBefore:
      minDayCount === 0 ? undefined : getStartOfDay(addToDate(today, 1 - minDayCount, 'day')),
  };
}
