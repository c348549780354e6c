import {
  DISPLAY_NAMES,
  formatColour,
  formatPhoneNumber,
  formatStorage,
  getBusinessDate,
  selectVisibleCostPrice,
  selectVisibleNationalId,
  selectVisiblePrice,
} from '@phone-shop/domain';
import type { OutputSheet } from '../spreadsheets/write-spreadsheet';
import { buildSheet, type ExportContext } from './build-sheet';

export async function buildDeviceSheet(context: ExportContext): Promise<OutputSheet> {
  const { deviceConditions, deviceStatuses, deviceTypes } = DISPLAY_NAMES[context.language];
  const devices = await context.database
    .selectFrom('device')
    .innerJoin('deviceTransaction', 'deviceTransaction.id', 'device.purchaseId')
    .leftJoin('deviceTransaction as sale', 'sale.id', 'device.saleId')
    .select(['imei', 'imei2', 'serial', 'type', 'brand', 'modelText', 'storageGb', 'colour'])
    .select(['condition', 'batteryHealthPercent', 'replacedParts', 'warrantyEnd'])
    .select([
      'status',
      'listPriceKurus',
      selectVisiblePrice(context.membership).as('costKurus'),
      'deviceTransaction.businessDate as purchaseDate',
      'deviceTransaction.note',
      'sale.priceKurus as salePriceKurus',
      'sale.businessDate as saleDate',
    ])
    .where('device.storeId', '=', context.storeId)
    .where('device.deletedAt', 'is', null)
    .orderBy('stockedAt')
    .orderBy('identifierText')
    .execute();

  return buildSheet(context, 'devices', devices, [
    ['imei', 'text', (row) => row.imei],
    ['imei2', 'text', (row) => row.imei2],
    ['serial', 'text', (row) => row.serial],
    ['brand', 'text', (row) => row.brand],
    ['model', 'text', (row) => row.modelText],
    ['storage', 'text', (row) => row.storageGb && formatStorage(row.storageGb)],
    ['colour', 'text', (row) => row.colour && formatColour(row.colour, context.language)],
    ['condition', 'text', (row) => deviceConditions[row.condition]],
    ['status', 'text', (row) => deviceStatuses[row.status]],
    ['purchaseDate', 'date', (row) => row.purchaseDate],
    ['cost', 'money', (row) => row.costKurus],
    ['listPrice', 'money', (row) => row.listPriceKurus],
    ['saleDate', 'date', (row) => row.saleDate],
    ['soldFor', 'money', (row) => row.salePriceKurus],
    ['type', 'text', (row) => deviceTypes[row.type]],
    ['batteryHealth', 'percent', (row) => row.batteryHealthPercent],
    ['warrantyEnd', 'date', (row) => row.warrantyEnd],
    ['replacedParts', 'text', (row) => row.replacedParts],
    ['note', 'text', (row) => row.note],
  ]);
}

export async function buildAccessorySheet(context: ExportContext): Promise<OutputSheet> {
  const accessories = await context.database
    .selectFrom('accessory')
    .select(['name', 'sku', 'quantity', 'salePriceKurus', 'lowStockThreshold'])
    .select(selectVisibleCostPrice(context.membership).as('costKurus'))
    .where('storeId', '=', context.storeId)
    .where('deletedAt', 'is', null)
    .orderBy('searchText')
    .execute();

  return buildSheet(context, 'accessories', accessories, [
    ['product', 'text', (row) => row.name],
    ['sku', 'text', (row) => row.sku],
    ['quantity', 'integer', (row) => row.quantity],
    ['cost', 'money', (row) => row.costKurus],
    ['listPrice', 'money', (row) => row.salePriceKurus],
    ['lowStockThreshold', 'integer', (row) => row.lowStockThreshold],
  ]);
}

export async function buildCustomerSheet(context: ExportContext): Promise<OutputSheet> {
  const customers = await context.database
    .selectFrom('customer')
    .select(['fullName', 'phone', 'maskedNationalId', 'note', 'createdAt'])
    .select(selectVisibleNationalId(context.membership).as('nationalId'))
    .where('storeId', '=', context.storeId)
    .where('deletedAt', 'is', null)
    // An erased customer has an empty `searchText`.
    .where('searchText', '!=', '')
    .orderBy('searchText')
    .execute();

  return buildSheet(context, 'customers', customers, [
    ['fullName', 'text', (row) => row.fullName],
    ['phone', 'text', (row) => row.phone && formatPhoneNumber(row.phone)],
    ['nationalId', 'text', (row) => row.nationalId ?? row.maskedNationalId],
    ['createdOn', 'date', (row) => getBusinessDate(row.createdAt)],
    ['note', 'text', (row) => row.note],
  ]);
}
