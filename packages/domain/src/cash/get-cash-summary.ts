import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { periodSchema } from '../operations/schemas';
import { calculateCashSummary } from './cash-totals';

export const getCashSummary = defineQuery({
  permission: 'viewFinance',
  input: object({ period: periodSchema.required() }).exact(),

  runQuery(context, { period }) {
    return calculateCashSummary(context, period);
  },
});
