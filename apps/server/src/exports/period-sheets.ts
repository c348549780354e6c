import {
  buildCashVisibilityCondition,
  DISPLAY_NAMES,
  getDeviceName,
  hasPermission,
  selectVisiblePrice,
  selectVisibleUnitPrice,
} from '@phone-shop/domain';
import { sql } from 'kysely';
import type { OutputSheet } from '../spreadsheets/write-spreadsheet';
import { buildPeriodCondition, buildSheet, toLocalTime, type ExportContext } from './build-sheet';

/** A return reverses the margin of its sale, so that the column's sum excludes returned sales. */
const MARGIN = sql<number | null>`case "deviceTransaction".kind
  when 'sale' then "deviceTransaction"."priceKurus" - purchase."priceKurus"
  when 'return' then purchase."priceKurus" - "deviceTransaction"."priceKurus" end`;

async function getMemberNames({ database, storeId }: ExportContext): Promise<Map<string, string>> {
  const profiles = await database
    .selectFrom('memberProfile')
    .select(['userId', 'name'])
    .where('storeId', '=', storeId)
    .execute();
  return new Map(profiles.map(({ userId, name }) => [userId, name]));
}

export async function buildTransactionSheet(context: ExportContext): Promise<OutputSheet> {
  const { transactionKinds, deviceStatuses } = DISPLAY_NAMES[context.language];
  const memberNames = await getMemberNames(context);
  const canViewMargin = hasPermission(context.membership, 'viewFinance');
  const transactions = await context.database
    .selectFrom('deviceTransaction')
    .innerJoin('device', 'device.id', 'deviceTransaction.deviceId')
    .leftJoin('customer', 'customer.id', 'deviceTransaction.customerId')
    .leftJoin('deviceTransaction as purchase', 'purchase.id', 'deviceTransaction.purchaseId')
    .select(['brand', 'modelText', 'imei', 'serial', 'status', 'fullName'])
    .select([
      'deviceTransaction.kind',
      'deviceTransaction.note',
      'deviceTransaction.createdAt',
      'deviceTransaction.createdBy',
      selectVisiblePrice(context.membership).as('priceKurus'),
      MARGIN.as('marginKurus'),
    ])
    .where('deviceTransaction.storeId', '=', context.storeId)
    .where('deviceTransaction.deletedAt', 'is', null)
    .where(buildPeriodCondition(context, 'deviceTransaction'))
    .orderBy('deviceTransaction.createdAt')
    .execute();

  return buildSheet(context, 'deviceTransactions', transactions, [
    ['time', 'localTime', (row) => toLocalTime(row.createdAt)],
    ['transaction', 'text', (row) => transactionKinds[row.kind]],
    ['device', 'text', getDeviceName],
    ['identifier', 'text', (row) => row.imei ?? row.serial],
    ['amount', 'money', (row) => row.priceKurus],
    ['margin', 'money', (row) => (canViewMargin ? row.marginKurus : null)],
    ['customer', 'text', (row) => row.fullName],
    ['status', 'text', (row) => deviceStatuses[row.status]],
    ['member', 'text', (row) => memberNames.get(row.createdBy) ?? null],
    ['note', 'text', (row) => row.note],
  ]);
}

export async function buildMovementSheet(context: ExportContext): Promise<OutputSheet> {
  const { accessoryMovementKinds } = DISPLAY_NAMES[context.language];
  const memberNames = await getMemberNames(context);
  const movements = await context.database
    .selectFrom('accessoryMovement')
    .innerJoin('accessory', 'accessory.id', 'accessoryMovement.accessoryId')
    .select(['kind', 'name', 'sku', 'quantityDelta', 'note'])
    .select(['accessoryMovement.createdAt', 'accessoryMovement.createdBy'])
    .select(selectVisibleUnitPrice(context.membership).as('priceKurus'))
    .where('accessoryMovement.storeId', '=', context.storeId)
    .where('accessoryMovement.deletedAt', 'is', null)
    .where(buildPeriodCondition(context, 'accessoryMovement'))
    .orderBy('accessoryMovement.createdAt')
    .execute();

  return buildSheet(context, 'accessoryMovements', movements, [
    ['time', 'localTime', (row) => toLocalTime(row.createdAt)],
    ['transaction', 'text', (row) => accessoryMovementKinds[row.kind]],
    ['product', 'text', (row) => row.name],
    ['sku', 'text', (row) => row.sku],
    ['quantityChange', 'integer', (row) => row.quantityDelta],
    ['unitPrice', 'money', (row) => row.priceKurus],
    ['amount', 'money', (row) => row.priceKurus && row.priceKurus * Math.abs(row.quantityDelta)],
    ['member', 'text', (row) => memberNames.get(row.createdBy) ?? null],
    ['note', 'text', (row) => row.note],
  ]);
}

/** Omits reversed movements, so that the sum of each amount column equals the app's total. */
export async function buildCashSheet(context: ExportContext): Promise<OutputSheet> {
  const { cashCategories, paymentMethods } = DISPLAY_NAMES[context.language];
  const memberNames = await getMemberNames(context);
  const movements = await context.database
    .selectFrom('cashMovement')
    .leftJoin('device', 'device.id', 'cashMovement.deviceId')
    .select(['direction', 'category', 'amountKurus', 'paymentMethod', 'note', 'brand', 'modelText'])
    .select(['cashMovement.createdAt', 'cashMovement.createdBy'])
    .where('cashMovement.storeId', '=', context.storeId)
    .where('reversedAt', 'is', null)
    .where(buildCashVisibilityCondition(context.membership))
    .where(buildPeriodCondition(context, 'cashMovement'))
    .orderBy('cashMovement.createdAt')
    .execute();

  return buildSheet(context, 'cash', movements, [
    ['time', 'localTime', (row) => toLocalTime(row.createdAt)],
    ['category', 'text', (row) => cashCategories[row.category]],
    ['moneyIn', 'money', (row) => (row.direction === 'in' ? row.amountKurus : null)],
    ['moneyOut', 'money', (row) => (row.direction === 'out' ? row.amountKurus : null)],
    ['paymentMethod', 'text', (row) => paymentMethods[row.paymentMethod]],
    ['device', 'text', ({ brand, modelText }) => modelText && getDeviceName({ brand, modelText })],
    ['member', 'text', (row) => memberNames.get(row.createdBy) ?? null],
    ['note', 'text', (row) => row.note],
  ]);
}
