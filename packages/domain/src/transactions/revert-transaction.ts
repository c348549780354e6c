import { revertSaleAccessories } from '../accessories/sale-accessories';
import { recordDeletion } from '../audit/record-change';
import { reverseCashMovements } from '../cash/cash-records';
import { getDeviceOrThrow } from '../devices/device-records';
import type { DeviceRow } from '../devices/tables';
import { DomainError } from '../errors';
import type { MutationContext } from '../operations/context';
import { updateRow } from '../operations/rows';
import { findReceivable } from '../receivables/receivable-records';
import { getStatusColumns } from './device-state';
import type { DeviceTransactionRow } from './tables';
import {
  findLinkedTransaction,
  isTradeIn,
  listDeviceTransactions,
  toAuditedRecord,
} from './transaction-records';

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
  return { ...getStatusColumns(latest), purchaseId: purchase.id, stockedAt: purchase.createdAt };
}

async function removeLatestTransaction(
  context: MutationContext,
  transaction: DeviceTransactionRow,
): Promise<void> {
  const device = await getDeviceOrThrow(context, transaction.deviceId);
  const [latest, ...earlierHistory] = await listDeviceTransactions(context, device.id);
  if (latest?.id !== transaction.id) {
    const code = isTradeIn(transaction) ? 'TRADE_IN_NOT_LATEST' : 'TRANSACTION_NOT_LATEST';
    throw new DomainError(
      code,
      `transactionId=${transaction.id} is not the latest of deviceId=${device.id}`,
    );
  }

  await updateRow(context, 'deviceTransaction', transaction.id, { deletedAt: context.occurredAt });
  await reverseCashMovements(context, transaction.id);
  await updateRow(context, 'device', device.id, getStateColumns(context, earlierHistory));
  await recordDeletion(context, toAuditedRecord(transaction, device), transaction.priceKurus);
}

async function revertSaleParts(context: MutationContext, saleId: string): Promise<void> {
  await revertSaleAccessories(context, saleId);
  const tradeIn = await findLinkedTransaction(context, saleId, 'purchase');
  if (tradeIn) {
    await removeLatestTransaction(context, tradeIn);
  }
  const receivable = await findReceivable(context, saleId);
  if (receivable) {
    await reverseCashMovements(context, receivable.id);
    await updateRow(context, 'receivable', receivable.id, {
      amountKurus: 0,
      collectedKurus: 0,
      openKurus: 0,
    });
  }
}

async function reopenReceivable(context: MutationContext, saleId: string): Promise<void> {
  const receivable = await findReceivable(context, saleId);
  if (receivable) {
    await updateRow(context, 'receivable', receivable.id, {
      openKurus: receivable.amountKurus - receivable.collectedKurus,
    });
  }
}

/** Returns why the transaction can never be deleted by itself, or null. */
export function getDeletionRefusal(
  transaction: Pick<DeviceTransactionRow, 'kind' | 'saleId'>,
): 'PART_OF_SALE' | 'PART_OF_TRANSFER' | null {
  if (isTradeIn(transaction)) {
    return 'PART_OF_SALE';
  }
  return transaction.kind === 'transfer_in' || transaction.kind === 'transfer_out'
    ? 'PART_OF_TRANSFER'
    : null;
}

/** Deletes the device's latest transaction with all its effects, and restores the earlier state. */
export async function revertLatestTransaction(
  context: MutationContext,
  transaction: DeviceTransactionRow,
): Promise<void> {
  const refusal = getDeletionRefusal(transaction);
  if (refusal) {
    throw new DomainError(refusal, `transactionId=${transaction.id} cannot be deleted by itself`);
  }

  await removeLatestTransaction(context, transaction);
  if (transaction.kind === 'sale') {
    await revertSaleParts(context, transaction.id);
  }
  if (transaction.kind === 'return' && transaction.saleId) {
    await reopenReceivable(context, transaction.saleId);
  }
}
