import { object } from 'yup';
import { groupCashTotals, sumCashTotals, type StorePeriod } from '../cash/cash-totals';
import { includeDerivedTables } from '../derived-tables';
import { defineQuery } from '../operations/define-operation';
import { prepareQuery } from '../operations/prepare-query';
import { periodSchema } from '../operations/schemas';
import type { TransactionKind } from '../transactions/tables';

interface TradeTotals {
  kind: TransactionKind;
  transactionCount: number;
  totalKurus: number;
}

const EMPTY_TOTALS = { transactionCount: 0, totalKurus: 0 };

const queryTradeTotals = prepareQuery<StorePeriod, TradeTotals>(
  (database, { storeId, startDate, endDate }) =>
    includeDerivedTables(database)
      .selectFrom('tradeTotal')
      .select(({ fn }) => [
        'kind',
        fn.sum<number>('transactionCount').as('transactionCount'),
        fn.sum<number>('priceKurus').as('totalKurus'),
      ])
      .where('storeId', '=', storeId)
      .where('businessDate', '>=', startDate)
      .where('businessDate', '<', endDate)
      .groupBy('kind'),
);

export const getDashboardSummary = defineQuery({
  permission: 'viewFinance',
  input: object({ period: periodSchema.required() }).exact(),

  async runQuery(context, { period }) {
    const [cashByDate, tradeTotals] = await Promise.all([
      groupCashTotals(context, period, 'businessDate'),
      queryTradeTotals(context.database, { ...period, storeId: context.storeId }),
    ]);

    const purchases = tradeTotals.find(({ kind }) => kind === 'purchase') ?? EMPTY_TOTALS;
    const sales = tradeTotals.find(({ kind }) => kind === 'sale') ?? EMPTY_TOTALS;
    const returns = tradeTotals.find(({ kind }) => kind === 'return') ?? EMPTY_TOTALS;
    return {
      purchaseCount: purchases.transactionCount,
      purchaseTotalKurus: purchases.totalKurus,
      saleCount: sales.transactionCount,
      returnCount: returns.transactionCount,
      saleTotalKurus: sales.totalKurus - returns.totalKurus,
      ...sumCashTotals(Object.values(cashByDate)),
      cashByDate,
    };
  },
});
