import { sumAmounts, type CashTotals, type Period, type PlainDate } from '@phone-shop/domain';
import { groupIntoBuckets } from '../periods/chart-buckets';

export interface ChartBucket {
  startDate: PlainDate;
  incomeKurus: number;
  expenseKurus: number;
}

export function getChartBuckets(
  period: Period,
  cashByDate: Record<PlainDate, CashTotals>,
): ChartBucket[] {
  return groupIntoBuckets(period, cashByDate).map(({ startDate, values }) => ({
    startDate,
    incomeKurus: sumAmounts(values.map(({ incomeKurus }) => incomeKurus)),
    expenseKurus: sumAmounts(values.map(({ expenseKurus }) => expenseKurus)),
  }));
}
