import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { fetchPage, pageFields } from '../operations/pagination';
import { periodSchema } from '../operations/schemas';
import { getStartOfDay } from '../values/period';
import { selectCashMovements } from './select-cash-movements';

export const listCashMovements = defineQuery({
  permission: 'viewFinance',
  input: object({ period: periodSchema.optional().default(undefined), ...pageFields }).exact(),

  runQuery(context, { period, ...pageRequest }) {
    let query = selectCashMovements(context);
    if (period) {
      query = query
        .where('cashMovement.createdAt', '>=', getStartOfDay(period.startDate))
        .where('cashMovement.createdAt', '<', getStartOfDay(period.endDate));
    }
    return fetchPage(query, { table: 'cashMovement', timestampColumn: 'createdAt' }, pageRequest);
  },
});
