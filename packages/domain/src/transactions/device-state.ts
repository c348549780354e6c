import type { DeviceRow, DeviceStatus } from '../devices/tables';
import type { MutationContext } from '../operations/context';
import { updateRow } from '../operations/rows';
import type { DeviceTransactionRow, TransactionHeader, TransactionKind } from './tables';
import { insertTransaction } from './transaction-records';

export const STATUS_AFTER_TRANSACTION: Record<TransactionKind, DeviceStatus> = {
  purchase: 'in_stock',
  opening_stock: 'in_stock',
  transfer_in: 'in_stock',
  return: 'in_stock',
  sale: 'sold',
  transfer_out: 'transferred',
  write_off: 'written_off',
};

/** Returns the state of a device whose latest transaction is `transaction`. */
export function getStatusColumns({
  id,
  kind,
  createdAt,
}: TransactionHeader): Pick<DeviceRow, 'status' | 'statusChangedAt' | 'saleId'> {
  return {
    status: STATUS_AFTER_TRANSACTION[kind],
    statusChangedAt: createdAt,
    saleId: kind === 'sale' ? id : null,
  };
}

/** Adds a transaction to the device's current cycle, and updates the device's status. */
export async function appendTransaction(
  context: MutationContext,
  device: DeviceRow,
  fields: Pick<DeviceTransactionRow, 'id' | 'kind'> & Partial<DeviceTransactionRow>,
): Promise<TransactionHeader> {
  const transaction = await insertTransaction(context, {
    priceKurus: null,
    ...fields,
    deviceId: device.id,
    purchaseId: device.purchaseId,
  });
  await updateRow(context, 'device', device.id, getStatusColumns(transaction));
  return transaction;
}
