import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { AuditedRecord } from '../audit/record-change';
import type { AuditRecordType } from '../audit/tables';
import { hasLaterErasure } from '../customers/customer-records';
import { getDeviceName } from '../devices/device-text';
import type { DeviceRow } from '../devices/tables';
import { DomainError } from '../errors';
import { getCreationColumns, type MutationContext, type QueryContext } from '../operations/context';
import { prepareQuery } from '../operations/prepare-query';
import { requireRow } from '../operations/rows';
import type { StoreTables } from '../tables';
import { getBusinessDate } from '../values/period';
import type { DeviceTransactionRow, TransactionHeader, TransactionKind } from './tables';

type NewTransaction = Pick<DeviceTransactionRow, 'id' | 'deviceId' | 'kind' | 'priceKurus'> &
  Partial<DeviceTransactionRow>;

const AUDIT_RECORD_TYPES: Partial<Record<TransactionKind, AuditRecordType>> = {
  sale: 'sale',
  return: 'return',
  write_off: 'write_off',
};

const insertNextTransaction = prepareQuery<
  Omit<Insertable<DeviceTransactionRow>, 'sequenceNumber'>
>((database, columns) => {
  const sequenceNumber = database
    .selectFrom('deviceTransaction')
    .select(sql<number>`count(*) + 1`.as('sequenceNumber'))
    .where('deviceId', '=', columns.deviceId);
  return database.insertInto('deviceTransaction').values({ ...columns, sequenceNumber });
});

export async function insertTransaction(
  context: MutationContext,
  transaction: NewTransaction,
): Promise<TransactionHeader> {
  const { customerId = null, note } = transaction;
  const columns = {
    ...getCreationColumns(context),
    priceEnteredBy: context.membership.userId,
    businessDate: getBusinessDate(context.occurredAt),
    ...transaction,
    customerId,
    note: note && (await hasLaterErasure(context, customerId)) ? null : note,
  };
  await insertNextTransaction(context.database, columns);
  return columns;
}

// These rows are not redacted. They serve mutations, and no query may return them.
function selectTransactions(
  context: QueryContext,
): SelectQueryBuilder<StoreTables, 'deviceTransaction', DeviceTransactionRow> {
  return context.database
    .selectFrom('deviceTransaction')
    .selectAll()
    .where('storeId', '=', context.storeId)
    .where('deletedAt', 'is', null);
}

export async function getTransactionOrThrow(
  context: QueryContext,
  transactionId: string,
): Promise<DeviceTransactionRow> {
  const transaction = await selectTransactions(context)
    .where('id', '=', transactionId)
    .executeTakeFirst();
  return requireRow(transaction, `transactionId=${transactionId}`);
}

/** Returns the device's transactions, newest first. */
export function listDeviceTransactions(
  context: QueryContext,
  deviceId: string,
): Promise<DeviceTransactionRow[]> {
  return selectTransactions(context)
    .where('deviceId', '=', deviceId)
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

/** Returns the sale's trade-in purchase or its return. */
export function findLinkedTransaction(
  context: QueryContext,
  saleId: string,
  kind: 'purchase' | 'return',
): Promise<DeviceTransactionRow | undefined> {
  return selectTransactions(context)
    .where('saleId', '=', saleId)
    .where('kind', '=', kind)
    .executeTakeFirst();
}

export async function assertSaleNotReturned(context: QueryContext, saleId: string): Promise<void> {
  if (await findLinkedTransaction(context, saleId, 'return')) {
    throw new DomainError('SALE_RETURNED', `saleId=${saleId} has a return`);
  }
}

export function isTradeIn({
  kind,
  saleId,
}: Pick<DeviceTransactionRow, 'kind' | 'saleId'>): boolean {
  return kind === 'purchase' && saleId !== null;
}

export function toAuditedRecord(
  transaction: DeviceTransactionRow,
  device: DeviceRow,
): AuditedRecord {
  return {
    recordType: AUDIT_RECORD_TYPES[transaction.kind] ?? 'purchase',
    recordId: transaction.id,
    recordName: getDeviceName(device),
    deviceId: device.id,
  };
}
