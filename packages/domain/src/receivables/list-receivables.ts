import { sql } from 'kysely';
import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { idSchema } from '../operations/schemas';

/** Lists the open receivables, earliest due date first, so the overdue ones lead. */
export const listReceivables = defineQuery({
  permission: 'member',
  input: object({ customerId: idSchema }).exact(),

  runQuery(context, { customerId }) {
    const query = context.database
      .selectFrom('receivable')
      .innerJoin('customer', 'customer.id', 'receivable.customerId')
      .innerJoin('device', 'device.id', 'receivable.deviceId')
      .select([
        'receivable.id',
        'receivable.version',
        'receivable.saleId',
        'receivable.createdAt',
        'customerId',
        'openKurus',
        'dueDate',
        'customer.fullName as customerName',
        'device.modelText',
      ])
      .where('receivable.storeId', '=', context.storeId)
      // A literal, unlike a parameter, matches the condition of the partial index.
      .where('openKurus', '>', sql.lit(0))
      .orderBy('dueDate', (order) => order.asc().nullsLast())
      .orderBy('receivable.createdAt');
    return (customerId ? query.where('customerId', '=', customerId) : query).execute();
  },
});
