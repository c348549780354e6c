import { object } from 'yup';
import { groupCashTotals, sumCashTotals } from '../cash/cash-totals';
import { defineQuery } from '../operations/define-operation';
import { periodSchema } from '../operations/schemas';

const EMPTY_GROUP = { transactionCount: 0, totalKurus: 0 };

export const getDashboardSummary = defineQuery({
  permission: 'viewFinance',
  input: object({ period: periodSchema.required() }).exact(),

  async runQuery(context, { period }) {
    const cashByDate = await groupCashTotals(context, period, 'businessDate');
    const groups = await context.database
      .selectFrom('deviceTransaction')
      .select(({ fn }) => [
        'kind',
        fn.countAll<number>().as('transactionCount'),
        fn.sum<number>('priceKurus').as('totalKurus'),
      ])
      .where('storeId', '=', context.storeId)
      .where('kind', 'in', ['purchase', 'sale', 'return'])
      .where('businessDate', '>=', period.startDate)
      .where('businessDate', '<', period.endDate)
      .where('deletedAt', 'is', null)
      .groupBy('kind')
      .execute();

    const purchases = groups.find(({ kind }) => kind === 'purchase') ?? EMPTY_GROUP;
    const sales = groups.find(({ kind }) => kind === 'sale') ?? EMPTY_GROUP;
    const returns = groups.find(({ kind }) => kind === 'return') ?? EMPTY_GROUP;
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
