import { sql, type RawBuilder } from 'kysely';
import type { QueryContext } from '../operations/context';
import { sumAmounts } from '../values/money';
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

export function createCashTotals(incomeKurus: number, expenseKurus: number): CashTotals {
  return { incomeKurus, expenseKurus, netKurus: incomeKurus - expenseKurus };
}

export function sumCashTotals(totals: CashTotals[]): CashTotals {
  return createCashTotals(
    sumAmounts(totals.map(({ incomeKurus }) => incomeKurus)),
    sumAmounts(totals.map(({ expenseKurus }) => expenseKurus)),
  );
}

function selectDirectionTotal(direction: CashDirection): RawBuilder<number> {
  return sql`coalesce(sum("amountKurus") filter (where direction = ${sql.lit(direction)}), 0)`;
}

/** Returns the period's totals for each value of `groupColumn` that has a movement. */
export async function groupCashTotals(
  context: QueryContext,
  period: Period,
  groupColumn: 'businessDate' | 'paymentMethod',
): Promise<Record<string, CashTotals>> {
  const groups = await context.database
    .selectFrom('cashMovement')
    .select([
      `${groupColumn} as groupKey`,
      selectDirectionTotal('in').as('incomeKurus'),
      selectDirectionTotal('out').as('expenseKurus'),
    ])
    .where('storeId', '=', context.storeId)
    .where('businessDate', '>=', period.startDate)
    .where('businessDate', '<', period.endDate)
    .where('reversedAt', 'is', null)
    .groupBy(groupColumn)
    .execute();
  return Object.fromEntries(
    groups.map(({ groupKey, incomeKurus, expenseKurus }) => [
      groupKey,
      createCashTotals(incomeKurus, expenseKurus),
    ]),
  );
}
