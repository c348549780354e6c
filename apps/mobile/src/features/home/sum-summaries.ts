import { sumCashTotals, type QueryOutput } from '@phone-shop/domain';

export type DashboardSummary = QueryOutput<'dashboard.summary'>;

function sumField<Field extends string>(records: Record<Field, number>[], field: Field): number {
  return records.reduce((sum, record) => sum + record[field], 0);
}

/** Sums the summaries of several stores for one period. */
export function sumSummaries(summaries: DashboardSummary[]): DashboardSummary {
  const dates = new Set(summaries.flatMap((summary) => Object.keys(summary.cashByDate)));
  const cashByDate: DashboardSummary['cashByDate'] = {};
  for (const date of dates) {
    cashByDate[date] = sumCashTotals(
      summaries.flatMap((summary) => summary.cashByDate[date] ?? []),
    );
  }
  return {
    ...sumCashTotals(summaries),
    purchaseCount: sumField(summaries, 'purchaseCount'),
    purchaseTotalKurus: sumField(summaries, 'purchaseTotalKurus'),
    saleCount: sumField(summaries, 'saleCount'),
    saleTotalKurus: sumField(summaries, 'saleTotalKurus'),
    returnCount: sumField(summaries, 'returnCount'),
    cashByDate,
  };
}
