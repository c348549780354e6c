import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { fetchPage, pageFields } from '../operations/pagination';
import { idSchema } from '../operations/schemas';
import { selectVisiblePrice } from '../transactions/visibility';
import { assertCustomerExists } from './customer-records';

export const listCustomerTransactions = defineQuery({
  permission: 'member',
  input: object({ customerId: idSchema.required(), ...pageFields }).exact(),

  async runQuery(context, { customerId, ...pageRequest }) {
    await assertCustomerExists(context, customerId);
    const query = context.database
      .selectFrom('deviceTransaction')
      .innerJoin('device', 'device.id', 'deviceTransaction.deviceId')
      .select([
        'deviceTransaction.id',
        'deviceTransaction.version',
        'deviceTransaction.kind',
        'deviceTransaction.createdAt',
        'device.modelText',
        'device.imei',
        'device.serial',
        selectVisiblePrice(context.membership).as('priceKurus'),
      ])
      .where('deviceTransaction.storeId', '=', context.storeId)
      .where('deviceTransaction.customerId', '=', customerId)
      .where('deviceTransaction.deletedAt', 'is', null)
      .where('device.deletedAt', 'is', null);
    return fetchPage(
      query,
      { table: 'deviceTransaction', timestampColumn: 'createdAt' },
      pageRequest,
    );
  },
});
