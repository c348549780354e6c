import { sql, type RawBuilder } from 'kysely';
import { includeDerivedTables } from '../derived-tables';
import type { QueryContext } from '../operations/context';
import { prepareQuery, type PreparedQuery } from '../operations/prepare-query';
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

export interface StorePeriod extends Period {
  storeId: string;
}

type GroupColumn = 'businessDate' | 'paymentMethod';
type CashGroup = Omit<CashTotals, 'netKurus'> & { groupKey: string };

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

function prepareGroupQuery(groupColumn: GroupColumn): PreparedQuery<StorePeriod, CashGroup> {
  return prepareQuery((database, { storeId, startDate, endDate }) =>
    includeDerivedTables(database)
      .selectFrom('cashTotal')
      .select([
        `${groupColumn} as groupKey`,
        selectDirectionTotal('in').as('incomeKurus'),
        selectDirectionTotal('out').as('expenseKurus'),
      ])
      .where('storeId', '=', storeId)
      .where('businessDate', '>=', startDate)
      .where('businessDate', '<', endDate)
      .where('amountKurus', '>', 0)
      .groupBy(groupColumn),
  );
}

const GROUP_QUERIES = {
  businessDate: prepareGroupQuery('businessDate'),
  paymentMethod: prepareGroupQuery('paymentMethod'),
};

/** Returns the period's totals for each value of `groupColumn` that has a movement. */
export async function groupCashTotals(
  { database, storeId }: QueryContext,
  period: Period,
  groupColumn: GroupColumn,
): Promise<Record<string, CashTotals>> {
  const groups = await GROUP_QUERIES[groupColumn](database, { ...period, storeId });
  return Object.fromEntries(
    groups.map(({ groupKey, incomeKurus, expenseKurus }) => [
      groupKey,
      createCashTotals(incomeKurus, expenseKurus),
    ]),
  );
}
