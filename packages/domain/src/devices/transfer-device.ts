import { insertAlias } from '../aliases/aliases';
import type { MutationContext } from '../operations/context';
import { updateRow } from '../operations/rows';
import { deriveId } from '../operations/synced-row';
import { appendTransaction } from '../transactions/device-state';
import { getTransactionOrThrow, insertTransaction } from '../transactions/transaction-records';
import { getStockedDeviceOrThrow } from './device-records';
import { deviceFieldsSchema } from './device-schemas';
import { stockDevice } from './stock-device';

export interface Transfer {
  transferId: string;
  deviceId: string;
  expectedPurchaseId: string;
}

/** A label printed for one of the device's aliases must also resolve in the destination store. */
async function copyLabelAliases(
  source: MutationContext,
  destination: MutationContext,
  deviceId: string,
  targetId: string,
): Promise<void> {
  const aliases = await source.database
    .selectFrom('alias')
    .select(['id', 'labelCode'])
    .where('storeId', '=', source.storeId)
    .where('targetId', '=', deviceId)
    .execute();
  for (const { id, labelCode } of aliases) {
    await insertAlias(destination, {
      id: deriveId(destination.mutationId, id),
      targetId,
      labelCode,
    });
  }
}

/**
 * Moves a device with its label and cost, and without cash. Only the server can run it, with both
 * stores locked. Returns the device's id in each store, because `transfer.deviceId` can be an alias.
 */
export async function transferDevice(
  source: MutationContext,
  destination: MutationContext,
  transfer: Transfer,
): Promise<{ sourceDeviceId: string; destinationDeviceId: string }> {
  const device = await getStockedDeviceOrThrow(
    source,
    transfer.deviceId,
    transfer.expectedPurchaseId,
  );
  const { priceKurus } = await getTransactionOrThrow(source, device.purchaseId);
  const { labelCode, registryStatus, registryModelText, registryCheckedAt } = device;
  const purchaseId = deriveId(transfer.transferId, 'arrival');

  await appendTransaction(source, device, {
    id: transfer.transferId,
    kind: 'transfer_out',
    relatedStoreId: destination.storeId,
  });
  const deviceId = await stockDevice(destination, {
    deviceId: deriveId(transfer.transferId, 'device'),
    labelCode,
    purchaseId,
    device: deviceFieldsSchema.cast(device, { stripUnknown: true }),
  });
  await insertTransaction(destination, {
    id: purchaseId,
    deviceId,
    kind: 'transfer_in',
    priceKurus,
    relatedStoreId: source.storeId,
    relatedDeviceId: device.id,
  });
  await updateRow(destination, 'device', deviceId, {
    registryStatus,
    registryModelText,
    registryCheckedAt,
  });
  await updateRow(source, 'deviceTransaction', transfer.transferId, { relatedDeviceId: deviceId });
  await copyLabelAliases(source, destination, device.id, deviceId);
  return { sourceDeviceId: device.id, destinationDeviceId: deviceId };
}
