import { object, string } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { fetchPage, pageFields } from '../operations/pagination';
import { searchSchema, timestampSchema } from '../operations/schemas';
import { buildDeviceSearchCondition } from './search-condition';
import { DEVICE_STATUSES } from './tables';

export const listDevices = defineQuery({
  permission: 'member',
  input: object({
    status: string().oneOf(DEVICE_STATUSES),
    search: searchSchema,
    stockedSince: timestampSchema,
    stockedBefore: timestampSchema,
    ...pageFields,
  }).exact(),

  runQuery(context, { status, search, stockedSince, stockedBefore, ...pageRequest }) {
    let query = context.database
      .selectFrom('device')
      .select([
        'id',
        'version',
        'type',
        'brand',
        'modelText',
        'colour',
        'storageGb',
        'imei',
        'serial',
        'status',
        'statusChangedAt',
        'stockedAt',
        'listPriceKurus',
      ])
      .select((builder) =>
        builder
          .selectFrom('deviceTransaction as sale')
          .select('sale.priceKurus')
          .whereRef('sale.id', '=', 'device.saleId')
          .as('salePriceKurus'),
      )
      .where('storeId', '=', context.storeId)
      .where('deletedAt', 'is', null);
    if (status) {
      query = query.where('status', '=', status);
    }
    if (search) {
      query = query.where(buildDeviceSearchCondition(search));
    }
    if (stockedSince) {
      query = query.where('stockedAt', '>=', stockedSince);
    }
    if (stockedBefore) {
      query = query.where('stockedAt', '<', stockedBefore);
    }
    return fetchPage(query, { table: 'device', timestampColumn: 'statusChangedAt' }, pageRequest);
  },
});
