import { expressionBuilder } from 'kysely';
import { object, string } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { fetchPage, limitToPage, pageFields } from '../operations/pagination';
import { searchSchema, timestampSchema } from '../operations/schemas';
import type { StoreTables } from '../tables';
import { buildDeviceSearchCondition } from './search-condition';
import { DEVICE_STATUSES } from './tables';

const SORT_KEY = { table: 'device', timestampColumn: 'statusChangedAt' } as const;
const LIST_COLUMNS = [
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
] as const;
const SALE_PRICE = expressionBuilder<StoreTables, 'device'>()
  .selectFrom('deviceTransaction as sale')
  .select('sale.priceKurus')
  .whereRef('sale.id', '=', 'device.saleId')
  .as('salePriceKurus');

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
    const allDevices = context.database.selectFrom('device');
    let devices = allDevices.where('storeId', '=', context.storeId).where('deletedAt', 'is', null);
    if (status) {
      devices = devices.where('status', '=', status);
    }
    if (stockedSince) {
      devices = devices.where('stockedAt', '>=', stockedSince);
    }
    if (stockedBefore) {
      devices = devices.where('stockedAt', '<', stockedBefore);
    }
    if (search) {
      // The ids come from an index alone, so only the rows of the page are read from the table.
      const ids = devices.select('id').where(buildDeviceSearchCondition(context.storeId, search));
      devices = allDevices.where('id', 'in', limitToPage(ids, SORT_KEY, pageRequest));
    }
    return fetchPage(devices.select(LIST_COLUMNS).select(SALE_PRICE), SORT_KEY, pageRequest);
  },
});
