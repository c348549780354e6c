import { addToDate, countDaysBetween, type Period, type PlainDate } from '@phone-shop/domain';

const MAX_BUCKET_COUNT = 31;

interface Bucket<Value> {
  startDate: PlainDate;
  values: Value[];
}

/** Groups daily values into days or, for a period longer than a month, into whole weeks. */
export function groupIntoBuckets<Value>(
  period: Period,
  valuesByDate: Record<PlainDate, Value>,
): Bucket<Value>[] {
  const dayCount = countDaysBetween(period.startDate, period.endDate);
  const daysPerBucket =
    dayCount <= MAX_BUCKET_COUNT ? 1 : 7 * Math.ceil(dayCount / 7 / MAX_BUCKET_COUNT);
  const buckets = Array.from(
    { length: Math.ceil(dayCount / daysPerBucket) },
    (_, index): Bucket<Value> => ({
      startDate: addToDate(period.startDate, index * daysPerBucket, 'day'),
      values: [],
    }),
  );

  for (const [date, value] of Object.entries(valuesByDate)) {
    buckets[Math.floor(countDaysBetween(period.startDate, date) / daysPerBucket)]?.values.push(
      value,
    );
  }
  return buckets;
}
