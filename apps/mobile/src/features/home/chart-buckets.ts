import {
  addToDate,
  countDaysBetween,
  type CashTotals,
  type Period,
  type PlainDate,
} from '@phone-shop/domain';

const MAX_BUCKET_COUNT = 31;

export interface ChartBucket {
  startDate: PlainDate;
  incomeKurus: number;
  expenseKurus: number;
}

/** Sums the daily totals into days or, for a period longer than a month, into whole weeks. */
export function getChartBuckets(
  period: Period,
  cashByDate: Record<PlainDate, CashTotals>,
): ChartBucket[] {
  const dayCount = countDaysBetween(period.startDate, period.endDate);
  const daysPerBucket =
    dayCount <= MAX_BUCKET_COUNT ? 1 : 7 * Math.ceil(dayCount / 7 / MAX_BUCKET_COUNT);
  const buckets = Array.from({ length: Math.ceil(dayCount / daysPerBucket) }, (_, index) => ({
    startDate: addToDate(period.startDate, index * daysPerBucket, 'day'),
    incomeKurus: 0,
    expenseKurus: 0,
  }));

  for (const [date, totals] of Object.entries(cashByDate)) {
    const bucket = buckets[Math.floor(countDaysBetween(period.startDate, date) / daysPerBucket)];
    if (bucket) {
      bucket.incomeKurus += totals.incomeKurus;
      bucket.expenseKurus += totals.expenseKurus;
    }
  }
  return buckets;
}
