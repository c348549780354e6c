import type { QueryContext } from '../operations/context';
import type { Period, PlainDate } from '../values/period';
import type { CashDirection, PaymentMethod } from './tables';

export interface CashTotals {
  incomeKurus: number;
  expenseKurus: number;
  netKurus: number;
}

export interface CashSummary extends CashTotals {
  byPaymentMethod: Record<PaymentMethod, CashTotals>;
  /** Holds only the dates that have a movement. */
  byDate: Record<PlainDate, CashTotals>;
}

function createEmptyTotals(): CashTotals {
  return { incomeKurus: 0, expenseKurus: 0, netKurus: 0 };
}

function addAmount(totals: CashTotals, direction: CashDirection, amountKurus: number): void {
  totals[direction === 'in' ? 'incomeKurus' : 'expenseKurus'] += amountKurus;
  totals.netKurus = totals.incomeKurus - totals.expenseKurus;
}

export async function calculateCashSummary(
  context: QueryContext,
  period: Period,
): Promise<CashSummary> {
  const groups = await context.database
    .selectFrom('cashMovement')
    .select(({ fn }) => [
      'businessDate',
      'direction',
      'paymentMethod',
      fn.sum<number>('amountKurus').as('amountKurus'),
    ])
    .where('storeId', '=', context.storeId)
    .where('businessDate', '>=', period.startDate)
    .where('businessDate', '<', period.endDate)
    .where('reversedAt', 'is', null)
    .groupBy(['businessDate', 'direction', 'paymentMethod'])
    .execute();

  const summary: CashSummary = {
    ...createEmptyTotals(),
    byPaymentMethod: {
      cash: createEmptyTotals(),
      card: createEmptyTotals(),
      transfer: createEmptyTotals(),
    },
    byDate: {},
  };
  for (const { businessDate, direction, paymentMethod, amountKurus } of groups) {
    summary.byDate[businessDate] ??= createEmptyTotals();
    addAmount(summary, direction, amountKurus);
    addAmount(summary.byPaymentMethod[paymentMethod], direction, amountKurus);
    addAmount(summary.byDate[businessDate], direction, amountKurus);
  }
  return summary;
}
