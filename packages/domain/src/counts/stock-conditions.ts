import { expressionBuilder, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { QueryContext } from '../operations/context';
import type { StoreTables } from '../tables';
import { STATUS_AFTER_TRANSACTION } from '../transactions/device-state';
import type { TransactionKind } from '../transactions/tables';
import type { Timestamp } from '../values/period';

const STOCKING_KINDS = (Object.keys(STATUS_AFTER_TRANSACTION) as TransactionKind[]).filter(
  (kind) => STATUS_AFTER_TRANSACTION[kind] === 'in_stock',
);

const builder = expressionBuilder<StoreTables, 'device'>();

/** Selects the kind of the device's last transaction at or before `timestamp`. */
export function selectTransactionKindAt(
  context: QueryContext,
  deviceId: string | Expression<string>,
  timestamp: Timestamp,
): SelectQueryBuilder<StoreTables, 'deviceTransaction', { kind: TransactionKind }> {
  return context.database
    .selectFrom('deviceTransaction')
    .select('deviceTransaction.kind')
    .where('deviceTransaction.deviceId', '=', deviceId)
    .where('deviceTransaction.createdAt', '<=', timestamp)
    .where('deviceTransaction.deletedAt', 'is', null)
    .orderBy('deviceTransaction.sequenceNumber', 'desc')
    .limit(1);
}

export function buildInStockAtCondition(
  context: QueryContext,
  timestamp: Timestamp,
): Expression<SqlBool> {
  const earlierKind = selectTransactionKindAt(context, builder.ref('device.id'), timestamp);
  return builder
    .case()
    .when('device.statusChangedAt', '<=', timestamp)
    .then(builder('device.status', '=', 'in_stock'))
    .else(builder(earlierKind.$asScalar(), 'in', STOCKING_KINDS))
    .end();
}

export function buildNotCountedCondition(countId: string): Expression<SqlBool> {
  const countedScans = builder
    .selectFrom('countScan')
    .select('countScan.id')
    .whereRef('countScan.deviceId', '=', 'device.id')
    .where('countScan.countId', '=', countId)
    .where('countScan.result', '=', 'counted')
    .where('countScan.deletedAt', 'is', null);
  return builder.not(builder.exists(countedScans));
}
