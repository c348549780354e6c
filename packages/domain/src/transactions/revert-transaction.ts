import { recordDeletion } from '../audit/record-change';
import { reverseCashMovements } from '../cash/cash-records';
import { getDeviceOrThrow } from '../devices/device-records';
import type { DeviceRow, DeviceStatus } from '../devices/tables';
import { DomainError } from '../errors';
import type { MutationContext } from '../operations/context';
import { updateRow } from '../operations/rows';
import type { DeviceTransactionRow, TransactionKind } from './tables';
import { listDeviceTransactions, toAuditedRecord } from './transaction-records';

export const STATUS_AFTER_TRANSACTION: Record<TransactionKind, DeviceStatus> = {
  purchase: 'in_stock',
  opening_stock: 'in_stock',
  transfer_in: 'in_stock',
  return: 'in_stock',
  sale: 'sold',
  transfer_out: 'transferred',
  write_off: 'written_off',
};

/** Returns the device's state after `history`, newest first. An empty history deletes the device. */
function getStateColumns(
  context: MutationContext,
  history: DeviceTransactionRow[],
): Partial<DeviceRow> {
  const [latest] = history;
  if (!latest) {
    return { deletedAt: context.occurredAt };
  }
  const purchase = history.find(({ id }) => id === latest.purchaseId) ?? latest;
  return {
    status: STATUS_AFTER_TRANSACTION[latest.kind],
    statusChangedAt: latest.createdAt,
    purchaseId: purchase.id,
    stockedAt: purchase.createdAt,
    saleId: latest.kind === 'sale' ? latest.id : null,
  };
}

/** Deletes the transaction, reverses its cash and restores the device's previous state. */
export async function revertLatestTransaction(
  context: MutationContext,
  transaction: DeviceTransactionRow,
): Promise<void> {
  const device = await getDeviceOrThrow(context, transaction.deviceId);
  const [latest, ...earlierHistory] = await listDeviceTransactions(context, device.id);
  if (latest?.id !== transaction.id) {
    throw new DomainError(
      'TRANSACTION_NOT_LATEST',
      `transactionId=${transaction.id} is not the latest of deviceId=${device.id}`,
    );
  }

  await updateRow(context, 'deviceTransaction', transaction.id, { deletedAt: context.occurredAt });
  await reverseCashMovements(context, transaction.id);
  await updateRow(context, 'device', device.id, getStateColumns(context, earlierHistory));
  await recordDeletion(context, toAuditedRecord(transaction, device), transaction.priceKurus);
}
