import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { periodSchema } from '../operations/schemas';
import { createCashTotals, groupCashTotals, sumCashTotals, type CashSummary } from './cash-totals';

export const getCashSummary = defineQuery({
  permission: 'viewFinance',
  input: object({ period: periodSchema.required() }).exact(),

  async runQuery(context, { period }): Promise<CashSummary> {
    const byDate = await groupCashTotals(context, period, 'businessDate');
    const byPaymentMethod = await groupCashTotals(context, period, 'paymentMethod');
    const zeroTotals = createCashTotals(0, 0);
    return {
      ...sumCashTotals(Object.values(byDate)),
      byDate,
      byPaymentMethod: {
        cash: zeroTotals,
        card: zeroTotals,
        transfer: zeroTotals,
        ...byPaymentMethod,
      },
    };
  },
});
