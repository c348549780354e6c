import { assertPermission, DomainError, transferDevice, type Transfer } from '@phone-shop/domain';
import type { ServerDatabase } from '../database/tables';
import { getActiveMembershipOrThrow } from '../memberships/membership-records';
import type { ServerContext } from '../server-context';
import { createMutationContext, type ServerMutationContext } from '../sync/run-store-mutation';
import { lockStore } from '../sync/store-lock';
import { copyDevicePhotos } from './copy-device-photos';

interface TransferRequest extends Transfer {
  storeId: string;
  destinationStoreId: string;
}

async function lockOwnedStore(
  server: ServerContext,
  transaction: ServerDatabase,
  storeId: string,
  userId: string,
): Promise<ServerMutationContext> {
  const lock = await lockStore(transaction, storeId);
  const membership = await getActiveMembershipOrThrow(transaction, storeId, userId);
  assertPermission(membership, 'owner');
  return createMutationContext(server, lock, membership);
}

/** Returns the device's id in the destination. Repeating a `transferId` returns the same id. */
export function applyTransfer(
  server: ServerContext,
  userId: string,
  { storeId, destinationStoreId, ...transfer }: TransferRequest,
): Promise<string> {
  if (storeId === destinationStoreId) {
    throw new DomainError('INVALID_INPUT', 'destinationStoreId equals storeId');
  }
  return server.database.transaction().execute(async (transaction) => {
    // Locking both rows in id order prevents a deadlock with a transfer in the other direction.
    await transaction
      .selectFrom('store')
      .select('id')
      .where('id', 'in', [storeId, destinationStoreId])
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    const source = await lockOwnedStore(server, transaction, storeId, userId);
    const destination = await lockOwnedStore(server, transaction, destinationStoreId, userId);

    const recordedTransfer = await transaction
      .selectFrom('deviceTransaction')
      .select('relatedDeviceId')
      .where('storeId', '=', storeId)
      .where('id', '=', transfer.transferId)
      .executeTakeFirst();
    if (recordedTransfer?.relatedDeviceId) {
      return recordedTransfer.relatedDeviceId;
    }

    const { sourceDeviceId, destinationDeviceId } = await transferDevice(
      source,
      destination,
      transfer,
    );
    await copyDevicePhotos(
      server,
      { ...source, deviceId: sourceDeviceId },
      { ...destination, deviceId: destinationDeviceId },
    );
    return destinationDeviceId;
  });
}
